import { countsOf, countedIn, unitOf, type StockUnit } from '../../domain/floor/shelf';
import type { Offer } from '../../domain/menu/records';
import type { Outcome } from '../../domain/operations';
import { newId } from '../device/ids';
import { perform } from './perform';
import type { AppThunk } from './types';

/**
 * Saves what staff counted, one amount for each of the unit's counts; null leaves a count alone.
 * Each is sent with the figure in `seen`, so the server refuses a count that a sale has overtaken.
 */
export const recountStock =
  (seen: Offer, unit: StockUnit, amounts: readonly (number | null)[]): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const { sakeId } = seen;
    if (unit !== unitOf(seen)) {
      const stockMl = unit === 'ml' ? (amounts[0] ?? 0) : null;
      const outcome = await dispatch(perform('setStockUnit', { editId: newId(), sakeId, stockMl }));
      if (!outcome.ok || unit === 'ml') return outcome;
    }
    for (const [index, { size, left }] of countsOf(countedIn(seen, unit)).entries()) {
      const amount = amounts[index] ?? null;
      if (amount === null) continue;
      const edit = { menuItemId: size?.id ?? null, delta: amount - left, expected: left };
      const outcome = await dispatch(perform('adjustStock', { editId: newId(), sakeId, ...edit }));
      if (!outcome.ok) return outcome;
    }
    return { ok: true, result: null };
  };
