import { returns, type OperationTable } from '../operation';
import { flag, id, shape, whole } from '../schema';
import { MAX_STOCK_ML } from './stock';

export type MenuRefusal =
  'stock_changed' | 'stock_too_low' | 'stock_too_high' | 'menu_full' | 'menu_archived' | 'menu_no_serving';

export const menuOperations = {
  adjustStock: {
    access: 'staff',
    input: shape({
      editId: id(),
      sakeId: id(),
      menuItemId: id().nullable(),
      delta: whole(-MAX_STOCK_ML, MAX_STOCK_ML),
      expected: whole(0, Number.MAX_SAFE_INTEGER).nullable(),
    }),
    result: returns(),
  },
  setStockUnit: {
    access: 'staff',
    input: shape({ editId: id(), sakeId: id(), stockMl: whole(0, MAX_STOCK_ML).nullable() }),
    result: returns(),
  },
  setOnMenu: { access: 'staff', input: shape({ sakeId: id(), onMenu: flag() }), result: returns() },
  pauseOrdering: { access: 'staff', input: shape({ paused: flag() }), result: returns() },
} satisfies OperationTable;
