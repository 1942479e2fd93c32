import { withStock } from '../../../domain/menu/stock';
import { dayReportOf } from '../../../domain/till/report';
import { hoursOver, runningOut, sellersOver, slowestOf } from '../../../domain/till/sales';
import { DAY, HOUR } from '../../../domain/time';
import { FRIDAY_EVENING, offerIn, placedOrder } from '../../support/orders';

const days = [
  dayReportOf(
    '2027-01-08',
    [],
    [
      placedOrder({ sakeId: 'house', qty: 5, at: FRIDAY_EVENING + 3 * HOUR }),
      placedOrder({ sakeId: 'rare', qty: 2, at: FRIDAY_EVENING + 3 * HOUR }),
    ],
  ),
  dayReportOf(
    '2027-01-09',
    [],
    [placedOrder({ sakeId: 'house', qty: 3, at: FRIDAY_EVENING + DAY + 5 * HOUR })],
  ),
  dayReportOf('2027-01-10', [], []),
];

const menu = {
  wares: [],
  offers: {
    house: withStock(offerIn([90], 800, 'house'), '90', 12),
    rare: { ...offerIn([90], 800, 'rare'), stockMl: 135 },
    shy: withStock(offerIn([90], 800, 'shy'), '90', 1),
  },
};

test('several days add up by seller, and by hour in the order of the night', () => {
  expect(sellersOver(days)).toMatchObject([
    { id: 'house', servings: 8, subtotalJpy: 6400 },
    { id: 'rare', servings: 2 },
  ]);
  expect(hoursOver(days, '05:00').map(({ hour, totalJpy }) => `${hour}:${totalJpy}`)).toEqual([
    '22:6160',
    '23:0',
    '0:2640',
  ]);
});

test('the slowest sellers begin with what nobody ordered', () => {
  expect(slowestOf(days, menu).map(({ id, servings }) => `${id}:${servings}`)).toEqual([
    'shy:0',
    'rare:2',
    'house:8',
  ]);
});

test('what runs out first goes by pace on the nights that traded, not by what is left', () => {
  expect(runningOut(days, menu)).toMatchObject([
    { id: 'rare', unit: 'ml', left: 135, nights: 1.5 },
    { id: 'house', unit: 'servings', left: 12, nights: 3 },
  ]);
});
