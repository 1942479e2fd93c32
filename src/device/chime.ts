import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import chime from '../assets/chime.wav';

/** Playing takes effect at once, so it waits for the rest: in the default mode, it would stop the bar's music. */
async function play(player: AudioPlayer): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await player.seekTo(0);
  player.play();
}

/** Keeps the chime loaded, and returns what plays it: over the bar's music, and on a phone set to silent. */
export function useChime(): () => void {
  const player = useAudioPlayer(chime);
  // iOS refuses during a call and in the background. The alert still shows, and chimes again.
  return () => void play(player).catch(() => undefined);
}

/** What turns sound on, for as long as it is off. Only a browser keeps it off. */
export const useSoundSwitch = (): (() => void) | null => null;
