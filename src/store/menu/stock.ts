import type { Offer } from '../../../domain/menu/records';
import { countsOf, unitOf, type Recount, type StockUnit } from '../../../domain/menu/recount';
import { millilitresOf } from '../../../domain/menu/stock';
import type { Outcome } from '../../../domain/operations';
import { newId } from '../../device/ids';
import { askAndRefresh } from '../sync/poll';
import type { AppThunk } from '../types';

/**
 * Saves what staff counted.
 * Each amount is sent with the figure in `seen`, so the server refuses a count that a sale has overtaken.
 */
export const recountStock =
  (seen: Offer, unit: StockUnit, amounts: Recount): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const { sakeId } = seen;
    if (unit !== unitOf(seen)) {
      const stockMl = unit === 'ml' ? (amounts.ml ?? null) : null;
      const edit = { stockMl, expectedMl: millilitresOf(seen) };
      const outcome = await dispatch(askAndRefresh('setStockUnit', { editId: newId(), sakeId, ...edit }));
      if (!outcome.ok || unit === 'ml') return outcome;
    }
    for (const { field, size, left } of countsOf(seen, unit)) {
      const amount = amounts[field] ?? null;
      if (amount === null) continue;
      const edit = { menuItemId: size?.id ?? null, delta: amount - left, expected: left };
      const outcome = await dispatch(askAndRefresh('adjustStock', { editId: newId(), sakeId, ...edit }));
      if (!outcome.ok) return outcome;
    }
    return { ok: true, result: null };
  };
