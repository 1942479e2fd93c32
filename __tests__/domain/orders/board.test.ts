import { lanesOf, partiesToPay, urgencyOf } from '../../../domain/orders/board';
import { MINUTE } from '../../../domain/time';
import { partiesOf } from '../../../domain/visits/parties';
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

  test('the oldest comes first, unless a guest is waiting to pay', () => {
    const order = (number: number) => placedOrder({ number, at: FRIDAY_EVENING + number * MINUTE });
    expect(lanesOf([order(2), order(1)]).in_preparation.map(({ number }) => number)).toEqual([1, 2]);
    const paying = { ...served(order(5)), userId: 'sam', counterRequestedAt: FRIDAY_EVENING };
    const open = [{ ...order(1), userId: 'mika' }, served(order(3)), served(order(4)), paying];
    const { gone } = partiesOf([], open, [], FRIDAY_EVENING);
    expect(partiesToPay(gone).map(({ holderId }) => holderId)).toEqual(['sam', 'aoi']);
  });
});
