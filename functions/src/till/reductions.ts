import { withComp, withDiscount, withLineCut } from '../../../domain/till/reductions';
import { procedure } from '../core/handler';
import { readOrder, readOrders, restock } from '../orders/store';
import { waiveCovers } from '../visits/covers';
import { signedStamp, storeBookings } from './books';
import { clearOfCharges } from './charges';

export const cutLine = procedure('cutLine', ({ orderId, reason, soldOutIds, ...cut }, context) =>
  clearOfCharges(context, [orderId], async (tx) => {
    const [order, stamp] = await Promise.all([readOrder(tx, orderId), signedStamp(tx, context)]);
    const { returned, ...booking } = withLineCut(order, cut, { ...stamp, reason });
    if (returned.length > 0) await restock(tx, returned, soldOutIds);
    await waiveCovers(tx, order, returned);
    return storeBookings(tx, [booking], context.now);
  }),
);

export const setComp = procedure('setComp', ({ orderId, reason, ...comp }, context) =>
  clearOfCharges(context, [orderId], async (tx) => {
    const [order, stamp] = await Promise.all([readOrder(tx, orderId), signedStamp(tx, context)]);
    return storeBookings(tx, [withComp(order, comp, { ...stamp, reason })], context.now);
  }),
);

export const setDiscount = procedure('setDiscount', ({ orderIds, discountJpy, reason }, context) =>
  clearOfCharges(context, orderIds, async (tx) => {
    const [orders, stamp] = await Promise.all([readOrders(tx, orderIds), signedStamp(tx, context)]);
    return storeBookings(tx, withDiscount(orders, discountJpy, { ...stamp, reason }), context.now);
  }),
);
