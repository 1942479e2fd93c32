import { lanesOf, urgencyOf } from '../../../domain/orders/board';
import { DAY, MINUTE } from '../../../domain/time';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';

describe('the board', () => {
  test.each([
    [5 * MINUTE - 1, 'calm'],
    [5 * MINUTE, 'slow'],
    [8 * MINUTE - 1, 'slow'],
    [8 * MINUTE, 'late'],
  ])('an order that has waited %i ms is %s', (waited, urgency) => {
    expect(urgencyOf(placedOrder(), FRIDAY_EVENING + waited)).toBe(urgency);
  });

  test('a served order is never late', () => {
    expect(urgencyOf(served(placedOrder()), FRIDAY_EVENING + DAY)).toBe('calm');
  });

  test('the oldest comes first, unless a guest is waiting to pay', () => {
    const order = (number: number) => placedOrder({ number, at: FRIDAY_EVENING + number * MINUTE });
    const paying = { ...served(order(5)), counterRequestedAt: FRIDAY_EVENING };
    const lanes = lanesOf([order(2), order(1), served(order(4)), paying, served(order(3))]);
    expect(lanes.in_preparation.map(({ number }) => number)).toEqual([1, 2]);
    expect(lanes.served.map(({ number }) => number)).toEqual([5, 3, 4]);
  });
});
