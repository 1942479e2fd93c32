import { hasRepeats } from '../lists';
import { choice, flag, id, list, shape, text, textOr, whole } from '../schema';
import { MAX_MENU_SAKES, priceJpy, servingMl } from './offers';
import { ITEM_PICTURES, MAX_FLIGHT_SAKES } from './records';
import { MAX_STOCK_SERVINGS } from './stock';
import { MAX_CATEGORIES } from './wares';

const names = (max: number) => ({
  nameJa: textOr('nameEn', max, 'menu.problems.nameNeeded'),
  nameEn: text(0, max),
});

const basics = {
  ...names(40),
  descriptionJa: text(0, 80),
  descriptionEn: text(0, 160),
  priceJpy: priceJpy(),
};

const sakeList = (max: number) =>
  list(id(), 0, max).test({
    message: 'common.problems.invalid',
    skipAbsent: true,
    test: (sakeIds) => !hasRepeats(sakeIds),
  });

export const flightForm = shape({
  ...basics,
  pourMl: servingMl(),
  guestPicks: flag(),
  sakeIds: sakeList(MAX_FLIGHT_SAKES).when('guestPicks', {
    is: false,
    then: (sakeIds) => sakeIds.min(2, 'menu.problems.flightTooShort'),
  }),
  excludedIds: sakeList(MAX_MENU_SAKES),
});

export const itemStock = () => whole(0, MAX_STOCK_SERVINGS).nullable();

export const itemForm = shape({
  ...basics,
  categoryId: id(),
  picture: choice(ITEM_PICTURES),
  allergensJa: text(0, 60),
  allergensEn: text(0, 100),
  stock: itemStock(),
});

export const coverForm = shape({ ...basics, onMenu: flag() });

/** `place` counts from one. */
export const categoryForm = shape({ ...names(20), place: whole(1, MAX_CATEGORIES) });
