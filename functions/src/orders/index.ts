import { cancelOrder, dismissCancellation, markSoldOut } from './cancel';
import { chargeCovers, setHeadCount } from './covers';
import { guestRecord } from './guestRecord';
import { earlierOrders, ownOrder } from './past';
import { placeOrder, placeTabOrder, placeWalkInOrder } from './place';
import { advanceOrder, serveAtOnce } from './transitions';

export const orderHandlers = {
  placeOrder,
  placeWalkInOrder,
  placeTabOrder,
  setHeadCount,
  chargeCovers,
  advanceOrder,
  serveAtOnce,
  cancelOrder,
  markSoldOut,
  dismissCancellation,
  guestRecord,
  earlierOrders,
  ownOrder,
};
