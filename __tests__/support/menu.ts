import { draftOffer, draftSake, type SakeOptions } from '../../dev/harness/sakes';
import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import { sakeFrom } from '../../domain/catalogue/drafts';
import { EMPTY_MENU, type MenuItem } from '../../domain/menu/records';
import { decideOrder, type OrderRequest } from '../../domain/orders/placement';
import { HOUR } from '../../domain/time';
import { startVisit } from '../../domain/visits/lifecycle';
import type { AppStore } from '../../src/store';
import { selectSakes } from '../../src/store/catalogue';
import { selectMenu } from '../../src/store/menu/offers';
import { lineAdded, type CartLine } from '../../src/store/orders/cart';
import { selectVisit } from '../../src/store/visits/ownVisit';
import { FRIDAY_EVENING } from './orders';
import { deliver, memberStore, USER_ID } from './renderScreen';

/** The store of a checked-in guest. Each key is both the English name and the id of a sake on the menu. */
export function storeAtBar(menu: Record<string, SakeOptions>): AppStore {
  const entries = Object.entries(menu);
  const sakes = entries.map(([id, { items, stockMl, ...fields }]) =>
    sakeFrom(draftSake({ id, breweryId: 'brewery', nameJa: '', nameEn: id, ...fields }), 'pack'),
  );
  const offers = entries.map(([id, options]) => [id, draftOffer(id, options)]);
  const arrival = { id: 'visit', userId: USER_ID, guestName: 'Aoi', seat: null, firstVisit: false };
  return memberStore({
    catalogue: { pack: { sakes, breweries: [] } },
    menu: { current: { ...EMPTY_MENU, offers: Object.fromEntries(offers) } },
    visit: { [USER_ID]: { ...startVisit(arrival, DEFAULT_SETTINGS, Date.now()), endsAt: Date.now() + HOUR } },
    orders: {},
  });
}

/** Delivers a whole new copy of the menu, as a listener does, with a change to one sake's first size. */
export function changeItem(store: AppStore, sakeId: string, change: Partial<MenuItem>) {
  const menu = JSON.parse(JSON.stringify(selectMenu(store.getState())));
  Object.assign(menu.offers[sakeId].items[0], change);
  deliver(store, { menu: { current: menu } });
}

export function addToCart(store: AppStore, sakeId: string, choices: Partial<CartLine> = {}): CartLine {
  const { items } = selectMenu(store.getState()).offers[sakeId]!;
  const { id, servingMl, priceJpy } = items.find((item) => item.servingMl === choices.servingMl) ?? items[0]!;
  const line = {
    sakeIds: [sakeId],
    menuItemId: id,
    servingMl,
    unitPriceJpy: priceJpy,
    pricesIncludeTax: false,
    qty: 1,
    temperature: null,
    ...choices,
  };
  store.dispatch(lineAdded(line));
  return line;
}

/** What the server would make of a request, given the menu that the phone holds. */
export function orderFrom(store: AppStore, request: OrderRequest, number = 1) {
  const state = store.getState();
  return decideOrder(request, selectVisit(state)!, {
    menu: selectMenu(state),
    sakes: Object.values(selectSakes(state)),
    seats: [],
    number,
    businessDay: '2027-01-08',
    createdAt: FRIDAY_EVENING,
  }).order;
}
