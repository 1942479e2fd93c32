import { returns, type OperationTable } from '../operation';
import { flag, id, shape, whole } from '../schema';
import { MAX_STOCK_ML } from './stock';
import { categoryForm, coverForm, flightForm, itemForm, itemStock } from './wareForms';

export type MenuRefusal =
  | 'stock_changed'
  | 'stock_too_low'
  | 'stock_too_high'
  | 'menu_full'
  | 'menu_archived'
  | 'menu_no_serving'
  | 'too_many_prices'
  | 'wares_full'
  | 'categories_full'
  | 'category_in_use'
  | 'category_gone';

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
    input: shape({
      editId: id(),
      sakeId: id(),
      stockMl: whole(0, MAX_STOCK_ML).nullable(),
      expectedMl: whole(0, Number.MAX_SAFE_INTEGER).optional(),
    }),
    result: returns(),
  },
  setOnMenu: { access: 'staff', input: shape({ sakeId: id(), onMenu: flag() }), result: returns() },
  setHousePick: { access: 'staff', input: shape({ sakeId: id(), housePick: flag() }), result: returns() },
  openBottle: { access: 'staff', input: shape({ editId: id(), sakeId: id() }), result: returns() },
  pauseOrdering: { access: 'staff', input: shape({ paused: flag() }), result: returns() },
  saveFlight: { access: 'staff', input: flightForm.shape({ id: id() }), result: returns() },
  saveItem: {
    access: 'staff',
    /** `stock` counts only where it differs from `stockSeen`. */
    input: itemForm.shape({ id: id(), editId: id(), stockSeen: itemStock() }),
    result: returns(),
  },
  setWareOnMenu: { access: 'staff', input: shape({ wareId: id(), onMenu: flag() }), result: returns() },
  deleteWare: { access: 'staff', input: shape({ wareId: id() }), result: returns() },
  saveCategory: { access: 'staff', input: categoryForm.shape({ id: id() }), result: returns() },
  deleteCategory: { access: 'staff', input: shape({ categoryId: id() }), result: returns() },
  saveCover: { access: 'admin', input: coverForm, result: returns() },
  switchPricing: { access: 'admin', input: shape({ pricesIncludeTax: flag() }), result: returns() },
} satisfies OperationTable;
