import type { Sake } from '../catalogue/records';
import { sumOf } from '../numbers';
import type { Character } from './character';
import { CENTRE, middleOf, spotOf, stepsBetween, type Leaning, type Spot } from './flavourMap';

export interface Answers extends Leaning {
  character: Character;
}

export interface Verdict {
  sake: Sake;
  stars: number;
}

export interface Taste {
  spot: Spot;
  /** As answered, until ratings have taken over. */
  character: Character | null;
  /** What went into it: whether any answers, and how many ratings. */
  answered: boolean;
  ratings: number;
}

export const isEnjoyed = ({ stars }: { stars: number }): boolean => stars >= 4;

/** Fewer ratings than this say too little without the answers. */
export const RATINGS_TO_TELL = 3;
const RATINGS_TO_TAKE_OVER = 5;
/** Tastes change, so only the latest count. This also bounds the work. */
const RATINGS_REMEMBERED = 40;

// Standard deviations: of a rating and of a guest's generosity in stars, of a taste in steps on the map.
const SPREAD = { rating: 0.7, generosity: 0.5, aroundAnswers: 0.7, aroundCentre: 2.5 };

const LEVELS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
const SPOTS = LEVELS.flatMap((sweetDry) => LEVELS.map((lightRich): Spot => ({ sweetDry, lightRich })));

/** How badly the ratings fit someone who gives five stars at `ideal`, and one fewer for each step away. */
function misfit(ideal: Spot, rated: readonly { spot: Spot; stars: number }[]): number {
  const errors = rated.map(({ spot, stars }) => stars - Math.max(1, 5 - stepsBetween(ideal, spot)));
  // An error that all the ratings share is mostly a kind or a stern guest, and says little about their taste.
  const shared =
    sumOf(errors, (error) => error) ** 2 / (errors.length + (SPREAD.rating / SPREAD.generosity) ** 2);
  return (sumOf(errors, (error) => error ** 2) - shared) / SPREAD.rating ** 2;
}

/**
 * Tries every spot on the map as the guest's ideal, and averages them by how well each explains what the guest said.
 * The answers count once and each rating counts again, so ratings take over. Verdicts come newest first.
 */
export function tasteOf(answers: Answers | null, verdicts: readonly Verdict[]): Taste | null {
  const rated = verdicts
    .flatMap(({ sake, stars }) => {
      const spot = spotOf(sake);
      return spot ? { spot, stars } : [];
    })
    .slice(0, RATINGS_REMEMBERED);
  const ratings = rated.length;
  // Dislikes alone say where a taste is not.
  if (!answers && (ratings < RATINGS_TO_TELL || !rated.some(isEnjoyed))) return null;

  const start = answers ? middleOf(answers) : CENTRE;
  const character = answers && ratings < RATINGS_TO_TAKE_OVER ? answers.character : null;
  const taste = { spot: start, character, answered: answers !== null, ratings };
  if (ratings === 0) return taste;

  const reach = answers ? SPREAD.aroundAnswers : SPREAD.aroundCentre;
  const guesses = SPOTS.map((spot) => ({
    spot,
    weight: Math.exp(-((stepsBetween(spot, start) / reach) ** 2 + misfit(spot, rated)) / 2),
  }));
  const mean = (axis: keyof Spot) =>
    sumOf(guesses, ({ spot, weight }) => spot[axis] * weight) / sumOf(guesses, ({ weight }) => weight);
  return { ...taste, spot: { sweetDry: mean('sweetDry'), lightRich: mean('lightRich') } };
}
