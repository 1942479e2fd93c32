import { businessDayOf } from '../../domain/bar/businessDay';
import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import { emptyOffer, withServings } from '../../domain/menu/offers';
import { EMPTY_MENU, type Offer } from '../../domain/menu/records';
import { withStock } from '../../domain/menu/stock';
import { decideOrder } from '../../domain/orders/placement';
import type { Order } from '../../domain/orders/records';
import { totalsOf } from '../../domain/orders/totals';
import { advanced } from '../../domain/orders/transitions';
import { japanInstant } from '../../domain/time';
import { startVisit } from '../../domain/visits/lifecycle';

// Offers and orders built by the real rules, for tests that need no server.

export const FRIDAY_EVENING = japanInstant('2027-01-08', '19:00');

/** Each size's id is its millilitres, such as `90`. */
export const offerIn = (sizesMl: number[], priceJpy = 800, sakeId = 'kawakaze'): Offer =>
  withServings(
    { ...emptyOffer(sakeId), onMenu: true },
    sizesMl.map((servingMl) => ({ id: String(servingMl), servingMl, priceJpy })),
  );

export function placedOrder({
  number = 1,
  sakeId = 'kawakaze',
  priceJpy = 800,
  qty = 1,
  abv = 15 as number | null,
  at = FRIDAY_EVENING,
} = {}): Order {
  const guest = { id: 'visit', userId: 'aoi', guestName: 'Aoi', seat: null, firstVisit: false };
  const request = {
    orderId: `order-${number}`,
    lines: [{ sakeIds: [sakeId], menuItemId: '90', qty, temperature: null }],
    note: '',
    expectedTotalJpy: totalsOf([{ unitPriceJpy: priceJpy, qty }], EMPTY_MENU).totalJpy,
  };
  return decideOrder(request, startVisit(guest, DEFAULT_SETTINGS, at), {
    number,
    businessDay: businessDayOf(at, DEFAULT_SETTINGS),
    createdAt: at,
    seats: [],
    menu: {
      ...EMPTY_MENU,
      offers: { [sakeId]: withStock(offerIn([90], priceJpy, sakeId), '90', qty) },
    },
    sakes: [{ id: sakeId, nameJa: '川風', nameEn: '', reading: 'かわかぜ', abv, temperatures: [] }],
  }).order;
}

export const served = (order: Order): Order =>
  advanced(advanced(order, 'ready', order.createdAt), 'served', order.createdAt);
