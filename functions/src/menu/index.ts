import { pauseOrdering, setOnMenu } from './availability';
import { switchPricing } from './pricing';
import { adjustStock, setStockUnit } from './stock';
import {
  deleteCategory,
  deleteWare,
  saveCategory,
  saveCover,
  saveFlight,
  saveItem,
  setWareOnMenu,
} from './wares';

export const menuHandlers = {
  adjustStock,
  setStockUnit,
  setOnMenu,
  pauseOrdering,
  saveFlight,
  saveItem,
  saveCover,
  setWareOnMenu,
  deleteWare,
  saveCategory,
  deleteCategory,
  switchPricing,
};
