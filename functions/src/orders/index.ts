import { guestRecord } from './guestRecord';
import { setHeadCount } from './headCount';
import { earlierOrders, ownOrder } from './past';
import { placeOrder, placeTabOrder, placeWalkInOrder } from './place';
import { advanceOrder, cancelOrder, dismissCancellation, serveAtOnce } from './transitions';

export const orderHandlers = {
  placeOrder,
  placeWalkInOrder,
  placeTabOrder,
  setHeadCount,
  advanceOrder,
  serveAtOnce,
  cancelOrder,
  dismissCancellation,
  guestRecord,
  earlierOrders,
  ownOrder,
};
