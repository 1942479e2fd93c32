import { createSelector } from '@reduxjs/toolkit';
import { flavourOf } from '../../../domain/catalogue/flavour';
import { spellingOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { matchesStyle, type Style } from '../../../domain/catalogue/vocabulary';
import type { Score } from '../../../domain/journal/records';
import type { Offer } from '../../../domain/menu/records';
import { usualItem } from '../../../domain/menu/servings';
import { remoteness } from '../../../domain/taste/suggest';
import type { Taste } from '../../../domain/taste/taste';
import { compareText } from '../../../domain/text';
import { selectLocale } from '../account/profile';
import { selectSakes } from '../catalogue';
import { selectScores } from '../journal/ratings';
import type { RootState } from '../reducer';
import { selectTaste } from '../taste';
import { selectMenu } from './offers';

interface MenuEntry {
  sake: Sake;
  offer: Offer;
  score: Score | undefined;
  taste: Taste | null;
}

const price = ({ offer }: MenuEntry) => usualItem(offer.items)?.priceJpy;
const dryness = ({ sake }: MenuEntry) => flavourOf(sake).sweetDry?.level;
const distance = ({ sake, taste }: MenuEntry) => (taste ? remoteness(sake, taste) : undefined);
const rating = ({ score }: MenuEntry) => (score?.ratingCount ? score.ratingAvg : undefined);

const SORTS = {
  name: { by: () => 0, direction: 1 },
  taste: { by: distance, direction: 1 },
  cheapest: { by: price, direction: 1 },
  dearest: { by: price, direction: -1 },
  rating: { by: rating, direction: -1 },
  sweetest: { by: dryness, direction: 1 },
  driest: { by: dryness, direction: -1 },
};

export type MenuSort = keyof typeof SORTS;
export const MENU_SORTS = Object.keys(SORTS) as MenuSort[];

/** What is not recorded goes last, whichever the direction. */
function rankOf(entry: MenuEntry, sort: MenuSort): number {
  const value = SORTS[sort].by(entry);
  return value === undefined ? Number.MAX_SAFE_INTEGER : value * SORTS[sort].direction;
}

export const selectMenuSakeIds = createSelector(
  [
    selectMenu,
    selectSakes,
    selectScores,
    selectLocale,
    selectTaste,
    (_: RootState, style: Style | null) => style,
    (_: RootState, __: Style | null, sort: MenuSort) => sort,
  ],
  (menu, sakes, scores, locale, taste, style, sort): string[] =>
    Object.values(menu.offers)
      .flatMap((offer) => {
        const sake = sakes[offer.sakeId];
        if (!sake || (style && !matchesStyle(sake.designation, style))) return [];
        return {
          id: sake.id,
          rank: rankOf({ sake, offer, score: scores[sake.id], taste }, sort),
          // The id settles two sakes of one name.
          spelling: `${spellingOf(sake, locale)}\n${sake.id}`,
        };
      })
      .sort((a, b) => a.rank - b.rank || compareText(a.spelling, b.spelling))
      .map(({ id }) => id),
);
