import { randomUUID } from 'node:crypto';
import type { InputOf } from '../../domain/operations';
import type { Order } from '../../domain/orders/records';
import { dayOf, type Day } from '../../domain/till/books';
import type { PlainDate } from '../../domain/time';
import type { TestCaller } from './callers';

/** What Closing shows. */
export const readDay = async (staff: TestCaller, businessDay: PlainDate): Promise<Day> =>
  dayOf(await staff.ok('dayBooks', { businessDay, cursor: null }));

export const refundOf = ({ id }: Pick<Order, 'id'>, reason = 'Corked'): InputOf<'refund'> => ({
  refundId: randomUUID(),
  orderId: id,
  reason,
});
