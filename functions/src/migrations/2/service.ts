import { eachRecord } from '../eachRecord';

/** Format 1 kept no date, so whatever it had priced was listed long ago. */
const unmarked = (offer: object) => ({ ...offer, housePick: false, listedAt: 0, openedAt: null });

/** In format 1 staff ordered only for walk-ins, and there were no last orders and no marks on the menu. */
export const addService = [
  eachRecord<{ walkIn: boolean }>('orders', (order) => ({
    ...order,
    spoken: order.walkIn,
    cancellationUnseenBy: null,
  })),
  eachRecord<object>('settings', (settings) => ({ ...settings, lastOrdersMinutes: 0, temperatures: [] })),
  eachRecord<object>('cellar', unmarked),
  eachRecord<{ offers: Record<string, object> }>('menu', (menu) => ({
    ...menu,
    offers: Object.fromEntries(Object.entries(menu.offers).map(([id, offer]) => [id, unmarked(offer)])),
  })),
];
