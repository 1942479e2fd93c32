import { withSeats } from '../../../domain/bar/seatRuns';

test.each([
  ['Counter 1-3', ['Counter 1', 'Counter 2', 'Counter 3']],
  ['１～２番卓', ['1番卓', '2番卓']],
  ['カウンター1ー2', ['カウンター1', 'カウンター2']],
  ['T09-10', ['T09', 'T10']],
  ['T1-T4', ['T1', 'T2', 'T3', 'T4']],
  ['テーブル1〜テーブル3', ['テーブル1', 'テーブル2', 'テーブル3']],
  ['Table 1 - Table 2', ['Table 1', 'Table 2']],
  ['1番〜2番', ['1番', '2番']],
  ['A-1~A-2', ['A-1', 'A-2']],
  ['2F 1-2', ['2F 1', '2F 2']],
  ['A, B, C', ['A', 'B', 'C']],
  ['松、竹，T1-2,', ['松', '竹', 'T1', 'T2']],
  ['A1-B4', ['A1-B4']],
  ['1F-3', ['1F-3']],
  ['Room 2-1', ['Room 2-1']],
  ['B-1', ['B-1']],
  [' Bar ', []],
  ['　', []],
])('typing %j adds the seats %j', (typed, added) => {
  expect(withSeats(['Bar'], typed)).toEqual(['Bar', ...added]);
});
