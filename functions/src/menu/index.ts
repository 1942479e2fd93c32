import { pauseOrdering, setHousePick, setOnMenu } from './availability';
import { switchPricing } from './pricing';
import { adjustStock, openBottle, setStockUnit } from './stock';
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
  openBottle,
  setOnMenu,
  setHousePick,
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
