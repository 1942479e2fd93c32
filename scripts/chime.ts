// Makes the console's chime: a small bell struck twice, pitched above a room full of talk.
import { writeFileSync } from 'node:fs';
import { sumOf } from '../domain/numbers';

const SAMPLES_PER_SECOND = 22_050;
const SECONDS = 1.4;
const ATTACK_SECONDS = 0.004;
const PEAK = 0.9 * 2 ** 15;

const STRIKES = [
  { at: 0, hertz: 1319 },
  { at: 0.28, hertz: 1047 },
];
/** A bell's overtones are not whole multiples of its note, and the higher ones die away sooner. */
const OVERTONES = [
  { ratio: 1, gain: 1, decay: 3.5 },
  { ratio: 2.76, gain: 0.35, decay: 7 },
  { ratio: 5.4, gain: 0.12, decay: 14 },
];

const bell = (hertz: number, age: number): number =>
  Math.min(1, Math.max(0, age / ATTACK_SECONDS)) *
  sumOf(
    OVERTONES,
    ({ ratio, gain, decay }) => gain * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * ratio * age),
  );

/** One channel of 16-bit PCM, as loud as it can be without clipping. */
function wavOf(wave: number[]): Buffer {
  const loudest = Math.max(...wave.map(Math.abs));
  const file = Buffer.alloc(44 + 2 * wave.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // The length of this description
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  file.writeUInt32LE(2 * SAMPLES_PER_SECOND, 28);
  file.writeUInt16LE(2, 32); // Bytes in a sample
  file.writeUInt16LE(16, 34); // Bits in a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * wave.length, 40);
  wave.forEach((sample, index) => file.writeInt16LE(Math.round((PEAK * sample) / loudest), 44 + 2 * index));
  return file;
}

const wave = Array.from({ length: Math.round(SECONDS * SAMPLES_PER_SECOND) }, (_, index) => {
  const time = index / SAMPLES_PER_SECOND;
  const fade = Math.min(1, 5 * (SECONDS - time));
  return fade * sumOf(STRIKES, ({ at, hertz }) => bell(hertz, time - at));
});
writeFileSync('src/assets/chime.wav', wavOf(wave));
