import { withSeats } from '../../../domain/bar/seatRuns';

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
