import type { Sake } from './records';

export interface FlavourReading {
  /** 1 to 5, from sweet to dry or from light to rich. */
  level: number;
  estimated: boolean;
}

export type Flavour = Record<'sweetDry' | 'lightRich', FlavourReading | null>;

export const FLAVOUR_ENDS = { sweetDry: ['sweet', 'dry'], lightRich: ['light', 'rich'] } as const;

const MIDDLE = 3;

// The steps sit near the 10th, 35th, 65th and 90th percentiles of a catalogue of 1,289 real sakes.
const SWEETNESS_STEPS = [0.1, -0.25, -0.55, -1.0];
const RICHNESS_STEPS = [-0.9, -0.5, -0.1, 0.4];

/** The index suits ordinary sake. Carried past this acidity, it would call the sweetest sparkling ones dry. */
const MOST_DRYING_ACIDITY = 3;

/** The National Tax Agency's sweetness (甘辛度) and richness (濃淡度) indices, as levels. */
function estimate(smv: number, acidity: number) {
  const sweetness = 193593 / (1443 + smv) - 1.16 * Math.min(acidity, MOST_DRYING_ACIDITY) - 132.57;
  const richness = 94545 / (1443 + smv) + 1.88 * acidity - 68.54;
  return {
    sweetDry: 1 + SWEETNESS_STEPS.filter((step) => sweetness <= step).length,
    lightRich: 1 + RICHNESS_STEPS.filter((step) => richness >= step).length,
  };
}

/** What the bar recorded, else an estimate from SMV and acidity, else nothing. */
export function flavourOf(sake: Pick<Sake, 'sweetDry' | 'lightRich' | 'smv' | 'acidity'>): Flavour {
  const estimated = sake.smv === null || sake.acidity === null ? null : estimate(sake.smv, sake.acidity);
  const read = (axis: keyof Flavour): FlavourReading | null => {
    const level = sake[axis];
    if (level !== null) return { level, estimated: false };
    return estimated && { level: estimated[axis], estimated: true };
  };
  return { sweetDry: read('sweetDry'), lightRich: read('lightRich') };
}

export const isEstimated = (flavour: Flavour): boolean =>
  Object.values(flavour).some((reading) => reading?.estimated);

/** The one word for a flavour: its more marked end, and on a tie, the sweet or dry that guests ask by. */
export function flavourWordOf(flavour: Flavour) {
  const lean = (axis: keyof Flavour) => (flavour[axis]?.level ?? MIDDLE) - MIDDLE;
  const axis = Math.abs(lean('lightRich')) > Math.abs(lean('sweetDry')) ? 'lightRich' : 'sweetDry';
  const reading = flavour[axis];
  const word = lean(axis) === 0 ? 'balanced' : FLAVOUR_ENDS[axis][lean(axis) < 0 ? 0 : 1];
  return reading && ({ word, estimated: reading.estimated } as const);
}
