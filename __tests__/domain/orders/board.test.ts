import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { withSeats } from '../../../domain/bar/seatRuns';
import { lanesOf, urgencyOf } from '../../../domain/orders/board';
import { DAY, japanDate, japanInstant, japanTime, MINUTE } from '../../../domain/time';
import { startVisit } from '../../../domain/visits/lifecycle';
import { partiesOf } from '../../../domain/visits/parties';
import { windowOf } from '../../../domain/visits/passcodeWindow';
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

test('past the cut-off the seat is free and the debt is still listed', () => {
  const arrival = { id: 'visit', userId: 'aoi', guestName: 'Aoi', seat: 'A', firstVisit: false };
  const visit = startVisit(arrival, DEFAULT_SETTINGS, FRIDAY_EVENING);
  const floorAt = (now: number) => partiesOf([visit], [served(placedOrder())], ['A', 'B'], now);
  const owing = [{ guestName: 'Aoi', tab: { dueJpy: 880 } }];
  expect(floorAt(visit.endsAt - 1)).toMatchObject({ present: owing, gone: [], freeSeats: ['B'] });
  expect(floorAt(visit.endsAt)).toMatchObject({ present: [], gone: owing, freeSeats: ['A', 'B'] });
});

test.each([
  ['17:00', null, null, '08 16:59', '09 02:00'],
  ['17:00', '18:00', null, '08 18:00', '09 02:00'],
  ['18:05', '18:00', null, '08 18:00', '09 02:00'],
  ['01:00', '18:00', null, '07 18:00', '08 02:00'],
  ['23:30', '18:00', '23:00', '09 18:00', '09 23:00'],
  ['23:30', null, '00:30', '08 23:29', '09 00:30'],
])(
  'set at %s on the 8th, a passcode from %s until %s runs from %s to %s',
  (time, from, until, ...expected) => {
    const settings = { ...DEFAULT_SETTINGS, weeklyHours: Array(7).fill({ opens: '18:00', closes: '02:00' }) };
    const { validFrom, validTo } = windowOf({ from, until }, settings, japanInstant('2027-01-08', time));
    expect([validFrom, validTo].map((edge) => `${japanDate(edge).slice(8)} ${japanTime(edge)}`)).toEqual(
      expected,
    );
  },
);

test.each([
  ['Counter 1-3', ['Counter 1', 'Counter 2', 'Counter 3']],
  ['１～２番卓', ['1番卓', '2番卓']],
  ['カウンター1ー2', ['カウンター1', 'カウンター2']],
  ['T09-10', ['T09', 'T10']],
  ['Room 2-1', ['Room 2-1']],
  ['B-1', ['B-1']],
  [' Bar ', []],
  ['　', []],
])('typing %j adds the seats %j', (typed, added) => {
  expect(withSeats(['Bar'], typed)).toEqual(['Bar', ...added]);
});
