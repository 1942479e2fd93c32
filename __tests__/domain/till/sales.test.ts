import { draftSake } from '../../../dev/harness/sakes';
import { sakeFrom } from '../../../domain/catalogue/drafts';
import { byId } from '../../../domain/lists';
import { withStock } from '../../../domain/menu/stock';
import { dayReportOf } from '../../../domain/till/report';
import { afterMerges, hoursOver, runningOut, sellersOver, slowestOf } from '../../../domain/till/sales';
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

test.each([
  ['listed since those days', { ...menu.offers.shy, listedAt: FRIDAY_EVENING + 3 * DAY }],
  ['that is sold out', withStock(menu.offers.shy, '90', 0)],
])('a sake %s is not among the slowest', (_, shy) => {
  const offers = { ...menu.offers, shy };
  expect(slowestOf(days, { ...menu, offers }).map(({ id }) => id)).toEqual(['rare', 'house']);
});

test('what a duplicate sold counts towards the sake that it was merged into, under its name and size', () => {
  const drafts = [
    { id: 'house', mergedInto: 'rare' },
    { id: 'rare', nameJa: '雪灯' },
  ];
  const sakes = byId(drafts.map((draft) => sakeFrom(draftSake({ breweryId: 'brewery', ...draft }), 'pack')));
  const merged = days.map((day) => afterMerges(day, sakes));
  const items = [{ id: 'kept', sakeId: 'rare', servingMl: 90, priceJpy: 800, stockServings: 20 }];
  const goods = { wares: [], offers: { rare: { ...offerIn([90], 800, 'rare'), items } } };
  expect(sellersOver(merged)).toMatchObject([{ id: 'rare', servings: 10, nameSnapshot: { nameJa: '雪灯' } }]);
  expect(slowestOf(merged, goods)).toEqual([{ id: 'rare', servings: 10 }]);
  expect(runningOut(merged, goods)).toMatchObject([{ id: 'rare', nights: 4 }]);
});
