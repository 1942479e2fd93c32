import type { Tones } from '../shading';

const column = (light: string, middle: string, dark: string): Tones => [
  middle,
  light,
  middle,
  middle,
  dark,
  dark,
];

export const GREEN_GLASS = column('#57a383', '#2c7358', '#174634');
export const BROWN_GLASS = column('#b57842', '#7d4720', '#4a2710');
export const GOLD_FOIL = column('#fbeab4', '#d9b966', '#9c7b31');
export const CREAM_PAPER = column('#fffdf6', '#f4ecd8', '#d3c7aa');

const GLASSES = [
  GREEN_GLASS,
  BROWN_GLASS,
  column('#67a1dc', '#3269ad', '#1c3e73'),
  column('#77788a', '#454654', '#2c2c38'),
  column('#9cbb62', '#62852f', '#3a5318'),
  column('#f2fafb', '#c3dadf', '#8aa7b1'),
  column('#93d6d8', '#54a3ad', '#306b78'),
];

const FOILS = [
  GOLD_FOIL,
  column('#ffffff', '#c9ced6', '#878e9b'),
  column('#e97c66', '#bb3d2b', '#7d2216'),
  column('#7189c7', '#3a5192', '#222f5c'),
];

const PAPERS = [
  { tones: CREAM_PAPER, ink: '#241d17' },
  { tones: column('#ffffff', '#f3f4f5', '#c9cdd3'), ink: '#1f3568' },
  { tones: column('#f6e6c2', '#e6d0a1', '#bba374'), ink: '#2e2013' },
  { tones: column('#fff8f3', '#f7e8e0', '#d5bfb4'), ink: '#9a261a' },
  { tones: column('#3c3a40', '#232226', '#141316'), ink: '#eed48a' },
  { tones: column('#3d5591', '#26396d', '#172447'), ink: '#ffffff' },
];

const LABELS = [
  'M12 94h36v70H12z',
  'M7.5 93q22.5 3 45 0v71q-22.5 3-45 0z',
  'M12 100q0-7 18-8 18 1 18 8v62q0 3-3 3H15q-3 0-3-3z',
  'M12.5 94l8-1 9 1.2 9-1 9.5.8-.6 13 1 14-.8 15 .8 14-.6 14.5-9 .8-9-1-9 1-9-.8.6-15-.9-14 .8-14-.7-14z',
];

export const SLOPING_BOTTLE =
  'M24 12h12l1.5 28C38.5 62 52.5 68 52.5 90v81q0 6-6 6h-33q-6 0-6-6V90c0-22 14-28 15-50z';

const SHAPES = [
  { outline: SLOPING_BOTTLE, gleam: 'M25.5 48C23 65 14 72 12.5 87' },
  {
    outline: 'M24 12h12l1 36c.3 12 15.5 11 15.5 32v91q0 6-6 6h-33q-6 0-6-6V80c0-21 15.2-20 15.5-32z',
    gleam: 'M24 58c-4 6-11 8-11.5 24',
  },
  {
    outline: 'M24 12h12l.6 16C38 52 52.5 66 52.5 93v76q0 8-8 8h-29q-8 0-8-8V93c0-27 14.5-41 15.9-65z',
    gleam: 'M24.5 46c-3 14-10 24-12 41',
  },
];

/** FNV-1a, with a last stir so that ids which differ by one character look unrelated. */
function scatter(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash ^ (hash >>> 15)) >>> 0;
}

/** The same sake always gets the same bottle. */
export function lookOf(sakeId: string) {
  const pick = <Choice>(part: string, choices: Choice[]) =>
    choices[scatter(sakeId + part) % choices.length] as Choice;
  return {
    shape: pick('shape', SHAPES),
    glass: pick('glass', GLASSES),
    foil: pick('foil', FOILS),
    foilLength: pick('foil length', [12, 12, 25]),
    label: pick('label', LABELS),
    paper: pick('paper', PAPERS),
  };
}
