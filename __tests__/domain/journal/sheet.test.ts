import { readEntries } from '../../../domain/journal/sheet/readEntries';
import { readDate, type DateOrder } from '../../../domain/writtenDate';

const read = (rows: string[][], order: DateOrder | null = null) =>
  readEntries([{ name: '', rows, hiddenRows: new Set(), hiddenColumns: new Set() }], order, '2027-01-08');
const column = (heading: string, ...cells: string[]) => [
  ['Name', heading],
  ...cells.map((cell) => ['Dassai', cell]),
];
const fieldsOf = (...args: Parameters<typeof read>) => read(...args).entries.map(({ fields }) => fields);

test.each([
  '2026-03-04',
  '2026/3/4',
  '２０２６年３月４日（水）',
  '20260304',
  '令和8年3月4日',
  'R8.3.4',
  '4 Mar 2026',
  '04-Mar-26',
  'Wednesday, March 4th, 2026',
  '2026-03-04 19:22:11',
  '2026-03-04T19:22:11+09:00',
])('%s is 4 March 2026', (written) => expect(readDate(written)).toBe('2026-03-04'));

test.each(['2026-02-30', '3月4日', 'last spring', '2026'])('%s is no date', (written) =>
  expect(readDate(written)).toBeNull(),
);

test('a column of dates tells their order if it can, and otherwise the guest is asked', () => {
  const american = column('Date', '3/4/2026', '12/25/2026');
  expect([read(american).dateQuestion, fieldsOf(american)[0]!.date]).toEqual([null, '2026-03-04']);

  const open = column('Date', '3/4/2026', '5/5/2026');
  expect(read(open).dateQuestion).toEqual({
    written: '3/4/2026',
    readings: [
      { order: 'dmy', date: '2026-04-03' },
      { order: 'mdy', date: '2026-03-04' },
    ],
  });
  expect(fieldsOf(open, 'mdy')[0]!.date).toBe('2026-03-04');
});

test('stars are read however they are written, and each rounding is told', () => {
  const sheet = column('評価', '４', '★★★★☆', '8/10', '3,75', '4 stars', '0.25', '0', '');
  expect(fieldsOf(sheet).map(({ stars }) => stars)).toEqual([4, 4, 4, 4, 4, 1, null, null]);
  expect(read(sheet).remarks).toEqual([
    { code: 'rounded', row: 5, value: '3,75 → 4' },
    { code: 'rounded', row: 7, value: '0.25 → 1' },
  ]);
});

test('a 4 among scores out of ten is not four stars', () => {
  const sheet = column('Score', '9', '8', '4');
  expect(fieldsOf(sheet).map(({ stars }) => stars)).toEqual([null, null, null]);
  expect(read(sheet).remarks.map(({ code }) => code)).toEqual(['not_stars', 'not_stars', 'not_stars']);
});

test('a list under a title keeps its sakes, and names each row that it leaves out', () => {
  const sheet = [
    ['日本酒メモ'],
    [],
    ['飲んだ日', '銘柄', '商品名', '産地', '感想'],
    ['2026/3/4', '獺祭', '45', '山口県', '華やか'],
    ['〃', '而今', '而今 特別純米', '', ''],
    ['2026/3/5', '', '', '', '名前を忘れた'],
    ['2099/1/1', '新政', '', '', ''],
  ];
  expect(fieldsOf(sheet)).toMatchObject([
    { name: '獺祭 45', date: '2026-03-04', prefecture: 'yamaguchi', note: '華やか' },
    { name: '而今 特別純米', date: '2026-03-04' },
    { name: '新政', date: null },
  ]);
  expect(read(sheet).remarks).toMatchObject([
    { code: 'no_name', row: 6 },
    { code: 'not_date', row: 7 },
  ]);
});

test('a sheet with no column of names is refused', () => {
  expect(() =>
    read([
      ['Date', 'Stars'],
      ['2026-03-04', '4'],
    ]),
  ).toThrow('sheet_without_names');
});
