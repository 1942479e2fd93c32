import { CURRENT } from '../../../domain/collections';
import { without } from '../../../domain/lists';
import { wareOn } from '../../../domain/menu/portions';
import { COVER_ID, type Menu } from '../../../domain/menu/records';
import { waresIn, withCategory, withWare } from '../../../domain/menu/wares';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { readMenu } from './offers';

async function changeMenu(tx: Transaction, change: (menu: Menu) => Menu): Promise<null> {
  tx.set('menu', CURRENT, change(await readMenu(tx)));
  return null;
}

/** Something new goes straight on the menu, and an edit leaves it where it is. */
const staysOnMenu = (menu: Menu, wareId: string): boolean => wareOn(menu, wareId)?.onMenu ?? true;

/** The cover is an admin's to change. */
const staffWare = (menu: Menu, wareId: string) =>
  wareId === COVER_ID ? refuse('forbidden') : wareOn(menu, wareId);

export const saveFlight = atomic('saveFlight', async ({ guestPicks, ...flight }, { tx }) => {
  const sakeIds = guestPicks ? [] : flight.sakeIds;
  const excludedIds = guestPicks ? flight.excludedIds : [];
  const sakes = await Promise.all(sakeIds.map((sakeId) => tx.get('sakes', sakeId)));
  if (sakes.includes(undefined)) refuse('not_found');
  return changeMenu(tx, (menu) =>
    withWare(menu, { ...flight, kind: 'flight', sakeIds, excludedIds, onMenu: staysOnMenu(menu, flight.id) }),
  );
});

export const saveItem = atomic('saveItem', async ({ editId, stockSeen, ...item }, { tx }) => {
  // A count replaces only the figure that its author saw, and only once, so it can never undo a sale.
  const recounted = item.stock !== stockSeen && !(await tx.get('stockEdits', editId));
  if (recounted) tx.set('stockEdits', editId, { wareId: item.id });
  return changeMenu(tx, (menu) => {
    if (!menu.categories.some(({ id }) => id === item.categoryId)) refuse('category_gone');
    const stored = wareOn(menu, item.id);
    const left = stored?.kind === 'item' ? stored.stock : stockSeen;
    if (recounted && left !== stockSeen) refuse('stock_changed');
    const stock = recounted ? item.stock : left;
    return withWare(menu, { ...item, kind: 'item', stock, onMenu: staysOnMenu(menu, item.id) });
  });
});

export const saveCover = atomic('saveCover', (cover, { tx }) =>
  changeMenu(tx, (menu) => withWare(menu, { ...cover, id: COVER_ID, kind: 'cover' })),
);

export const setWareOnMenu = atomic('setWareOnMenu', ({ wareId, onMenu }, { tx }) =>
  changeMenu(tx, (menu) => withWare(menu, { ...(staffWare(menu, wareId) ?? refuse('not_found')), onMenu })),
);

/** Orders keep their own copy of its name and price. */
export const deleteWare = atomic('deleteWare', ({ wareId }, { tx }) =>
  changeMenu(tx, (menu) => ({ ...menu, wares: without(menu.wares, staffWare(menu, wareId)) })),
);

export const saveCategory = atomic('saveCategory', ({ place, ...category }, { tx }) =>
  changeMenu(tx, (menu) => withCategory(menu, category, place)),
);

export const deleteCategory = atomic('deleteCategory', ({ categoryId }, { tx }) =>
  changeMenu(tx, (menu) => {
    if (waresIn(menu, categoryId).length > 0) refuse('category_in_use');
    return { ...menu, categories: menu.categories.filter(({ id }) => id !== categoryId) };
  }),
);
