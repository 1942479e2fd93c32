import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { flavourOf, flavourWordOf } from '../../../domain/catalogue/flavour';
import { daysOpen, isNewOn } from '../../../domain/menu/newness';
import { emptyOffer } from '../../../domain/menu/offers';
import { DAY, japanInstant } from '../../../domain/time';
import { FRIDAY_EVENING } from '../../support/orders';

test.each([
  [[6, 30, 30], true],
  [[7, 30, 30], false],
  [[0, 0, 30], false],
])('of sakes listed %j days ago, the first is new: %s', (ages, isNew) => {
  const offers = ages.map((age, index) => [
    index,
    { ...emptyOffer(String(index)), listedAt: FRIDAY_EVENING - age * DAY },
  ]);
  expect(isNewOn({ offers: Object.fromEntries(offers) }, '0', FRIDAY_EVENING)).toBe(isNew);
});

test.each([
  ['2027-01-09', '01:00', 0],
  ['2027-01-09', '18:00', 1],
  ['2027-01-15', '18:00', 7],
])('on %s at %s, Friday night’s bottle has been open %d days', (date, time, days) => {
  const offer = { ...emptyOffer('kawakaze'), openedAt: japanInstant('2027-01-08', '23:00') };
  expect(daysOpen(offer, DEFAULT_SETTINGS, japanInstant(date, time))).toBe(days);
});

test.each([
  [
    { sweetDry: 4, lightRich: 2 },
    { word: 'dry', estimated: false },
  ],
  [
    { sweetDry: 2, lightRich: 5 },
    { word: 'rich', estimated: false },
  ],
  [
    { sweetDry: 3, lightRich: 3 },
    { word: 'balanced', estimated: false },
  ],
  [
    { smv: -12, acidity: 1.2 },
    { word: 'sweet', estimated: true },
  ],
  [{}, null],
])('the word for %j is %j', (recorded, word) => {
  const sake = { sweetDry: null, lightRich: null, smv: null, acidity: null, ...recorded };
  expect(flavourWordOf(flavourOf(sake))).toEqual(word);
});
