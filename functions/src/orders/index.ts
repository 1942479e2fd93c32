import { placeOrder, placeWalkInOrder } from './place';
import { advanceOrder, cancelOrder } from './transitions';

export const orderHandlers = { placeOrder, placeWalkInOrder, advanceOrder, cancelOrder };
