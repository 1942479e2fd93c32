import type { Sake } from '../catalogue/records';
import type { Food } from '../catalogue/vocabulary';
import type { Menu } from '../menu/records';
import { isInStock } from '../menu/servings';
import { compareText } from '../text';
import { characterOf, type Character } from './character';
import { spotOf, stepsBetween } from './flavourMap';
import { isEnjoyed, type Taste, type Verdict } from './taste';

export type Reason =
  | { kind: 'onTarget' | 'near' | 'nearestLeft' | 'unmapped' }
  | { kind: 'character'; character: Character }
  | { kind: 'food'; food: Food }
  | { kind: 'enjoyed' | 'likeEnjoyed'; verdict: Verdict };

export interface Suggestion {
  sake: Sake;
  reasons: Reason[];
}

export interface Wish {
  taste: Taste;
  food: Food | null;
  verdicts: readonly Verdict[];
}

const SUGGESTIONS = 3;

// All in steps on the flavour map.
const WORTH = { character: 1, food: 1.25 };
const UNMAPPED = 3;
const ON_TARGET = 0.9;
const NEAR = 1.75;

const isDisliked = ({ stars }: Verdict): boolean => stars <= 2;

/** The sakes that could be poured this minute. */
export const pourableSakes = ({ offers }: Menu, sakes: Readonly<Record<string, Sake>>): Sake[] =>
  Object.values(offers).flatMap(({ sakeId, onMenu, items }) => {
    const sake = sakes[sakeId];
    return sake && !sake.archived && onMenu && items.some(isInStock) ? sake : [];
  });

const hasCharacter = (sake: Sake, { character }: Taste): boolean =>
  character !== null && characterOf(sake) === character;

/** The steps from a taste to a sake, less something for the right character and for suiting the food. */
export function remoteness(sake: Sake, taste: Taste, food: Food | null = null): number {
  const spot = spotOf(sake);
  return (
    (spot ? stepsBetween(spot, taste.spot) : UNMAPPED) -
    (hasCharacter(sake, taste) ? WORTH.character : 0) -
    (food && sake.pairings.includes(food) ? WORTH.food : 0)
  );
}

function flavourReason(sake: Sake, taste: Taste): Reason {
  const spot = spotOf(sake);
  if (!spot) return { kind: 'unmapped' };
  const steps = stepsBetween(spot, taste.spot);
  if (steps <= ON_TARGET) return { kind: 'onTarget' };
  return { kind: steps <= NEAR ? 'near' : 'nearestLeft' };
}

function ratingReason(sake: Sake, enjoyed: readonly Verdict[]): Reason | undefined {
  const own = enjoyed.find((verdict) => verdict.sake.id === sake.id);
  if (own) return { kind: 'enjoyed', verdict: own };
  const spot = spotOf(sake);
  const alike = enjoyed.find((verdict) => {
    const other = spotOf(verdict.sake);
    return spot && other && stepsBetween(spot, other) <= 1;
  });
  return alike && { kind: 'likeEnjoyed', verdict: alike };
}

function reasonsFor(sake: Sake, { taste, food, verdicts }: Wish): Reason[] {
  const reasons = [flavourReason(sake, taste)];
  const { character } = taste;
  if (character && hasCharacter(sake, taste)) reasons.push({ kind: 'character', character });
  if (food && sake.pairings.includes(food)) reasons.push({ kind: 'food', food });
  return reasons.concat(ratingReason(sake, verdicts.filter(isEnjoyed)) ?? []);
}

/** The three closest sakes that can be poured now. One that the guest disliked comes only when nothing else is left. */
export function suggest(menu: Menu, sakes: Readonly<Record<string, Sake>>, wish: Wish): Suggestion[] {
  const disliked = new Set(wish.verdicts.filter(isDisliked).map(({ sake }) => sake.id));
  return pourableSakes(menu, sakes)
    .map((sake) => ({
      sake,
      last: Number(disliked.has(sake.id)),
      steps: remoteness(sake, wish.taste, wish.food),
    }))
    .sort((a, b) => a.last - b.last || a.steps - b.steps || compareText(a.sake.id, b.sake.id))
    .slice(0, SUGGESTIONS)
    .map(({ sake }) => ({ sake, reasons: reasonsFor(sake, wish) }));
}
