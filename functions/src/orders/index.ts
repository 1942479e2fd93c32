import { guestRecord } from './guestRecord';
import { placeOrder, placeTabOrder, placeWalkInOrder } from './place';
import { advanceOrder, cancelOrder, dismissCancellation, serveAtOnce } from './transitions';

export const orderHandlers = {
  placeOrder,
  placeWalkInOrder,
  placeTabOrder,
  advanceOrder,
  serveAtOnce,
  cancelOrder,
  dismissCancellation,
  guestRecord,
};
