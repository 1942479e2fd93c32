import { pauseOrdering, setOnMenu } from './availability';
import { adjustStock, setStockUnit } from './stock';

export const menuHandlers = { adjustStock, setStockUnit, setOnMenu, pauseOrdering };
