import type { Offer } from '../../domain/menu/records';
import { sumOf } from '../../domain/numbers';
import type { Order } from '../../domain/orders/records';
import { readOffer } from '../../functions/src/menu/offers';
import type { Bar } from './bar';

/** Everything that the night wrote, for recounting. */
export async function readBooks({ db }: Bar) {
  const all = { where: {}, sort: {} };
  const [orders, entries, journals] = await Promise.all([
    db.list({ collection: 'orders', ...all }),
    db.list({ collection: 'tillEntries', ...all }),
    db.list({ collection: 'journals', ...all }),
  ]);
  return { orders, entries, history: journals.flatMap((page) => Object.values(page.entries)) };
}

interface StockCount {
  /** The menu item, or for a bottle, the sake. */
  id: string;
  opening: number;
  sold: number;
  left: number;
}

/** Recounts each stock from the orders' lines, without the server's own stock rules. */
export async function recountStock({ db }: Bar, opening: Offer[], orders: Order[]): Promise<StockCount[]> {
  const lines = orders.filter((order) => order.status !== 'cancelled').flatMap((order) => order.lines);
  const pours = lines.flatMap((line) => line.pours.map((pour) => ({ ...pour, qty: line.qty })));
  const countsOf = async ({ sakeId, stockMl, items }: Offer): Promise<StockCount[]> => {
    const closing = await readOffer(db, sakeId);
    if (stockMl !== null) {
      const sold = sumOf(pours, (pour) => (pour.sakeId === sakeId ? pour.qty * pour.servingMl : 0));
      return [{ id: sakeId, opening: stockMl, sold, left: closing?.stockMl ?? NaN }];
    }
    return items.map(({ id, stockServings }) => ({
      id,
      opening: stockServings,
      sold: sumOf(pours, (pour) => (pour.menuItemId === id ? pour.qty : 0)),
      left: closing?.items.find((item) => item.id === id)?.stockServings ?? NaN,
    }));
  };
  return (await Promise.all(opening.map(countsOf))).flat();
}
