import { flavourOf } from '../catalogue/flavour';
import type { Sake } from '../catalogue/records';

/** A place on the flavour map. Both axes run from 1 (sweet, light) to 5 (dry, rich). */
export interface Spot {
  sweetDry: number;
  lightRich: number;
}

export const CENTRE: Spot = { sweetDry: 3, lightRich: 3 };

export const SWEETNESSES = ['sweet', 'balanced', 'dry'] as const;
export const BODIES = ['light', 'medium', 'rich'] as const;

/** A ninth of the map, in words that a guest can choose from. */
export interface Leaning {
  sweetness: (typeof SWEETNESSES)[number];
  body: (typeof BODIES)[number];
}

const LEVEL_OF_WORD = { sweet: 1.6, light: 1.6, balanced: 3, medium: 3, dry: 4.4, rich: 4.4 };

export const middleOf = ({ sweetness, body }: Leaning): Spot => ({
  sweetDry: LEVEL_OF_WORD[sweetness],
  lightRich: LEVEL_OF_WORD[body],
});

function thirdOf(level: number): 0 | 1 | 2 {
  if (level < 2.4) return 0;
  return level > 3.6 ? 2 : 1;
}

export const leaningOf = ({ sweetDry, lightRich }: Spot): Leaning => ({
  sweetness: SWEETNESSES[thirdOf(sweetDry)],
  body: BODIES[thirdOf(lightRich)],
});

/** Null unless both axes are recorded or can be estimated. */
export function spotOf(sake: Sake): Spot | null {
  const { sweetDry, lightRich } = flavourOf(sake);
  return sweetDry && lightRich && { sweetDry: sweetDry.level, lightRich: lightRich.level };
}

export const stepsBetween = (a: Spot, b: Spot): number =>
  Math.hypot(a.sweetDry - b.sweetDry, a.lightRich - b.lightRich);
