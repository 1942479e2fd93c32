import { draftOffer } from '../../../dev/harness/sakes';
import { draftFlight } from '../../../dev/harness/wares';
import type { Flight } from '../../../domain/menu/records';
import { flightFor, waresLeft } from '../../../domain/menu/wares';

const BOTTLES = { a: 720, b: 130, c: 720, d: 720, dry: 50 };
const offers = Object.fromEntries(
  Object.entries(BOTTLES).map(([id, stockMl]) => [id, draftOffer(id, { stockMl })]),
);

test.each<[string, Partial<Flight>, number]>([
  ['as many as its scarcest sake allows', { sakeIds: ['a', 'b'] }, 2],
  ['none when a sake has less than a pour', { sakeIds: ['a', 'dry'] }, 0],
  ['none when a sake is off the menu', { sakeIds: ['a', 'cellared'] }, 0],
  ['none to pick when only two sakes can be', { excludedIds: ['a', 'b'] }, 0],
])('of a flight there are %s', (_, fields, left) => {
  expect(waresLeft({ offers, wares: [] }, draftFlight(fields))).toBe(left);
});

test.each<[string, Partial<Flight>[], object | undefined]>([
  ['all three, in their order', [{ id: 'pick' }], { id: 'pick', sakeIds: ['c', 'a', 'b'] }],
  ['those that may be picked', [{ id: 'pick', excludedIds: ['a'] }], { id: 'pick', sakeIds: ['c', 'b'] }],
  [
    'the cheaper of two that pour them',
    [{}, { id: 'set', sakeIds: ['a', 'b', 'c'], priceJpy: 1200 }],
    { id: 'set', sakeIds: ['c', 'a', 'b'] },
  ],
  ['nothing that pours only one', [{ sakeIds: ['a', 'd'] }], undefined],
  ['nothing sold out or off the menu', [{ sakeIds: ['a', 'b', 'dry'] }, { onMenu: false }], undefined],
])('three suggested sakes are offered as a flight: %s', (_, flights, offered) => {
  const match = flightFor({ offers, wares: flights.map(draftFlight) }, ['c', 'a', 'b']);
  expect(match && { id: match.flight.id, sakeIds: match.sakeIds }).toEqual(offered);
});
