import { read } from '../../support/readList';
import { xlsx, type Rows } from '../../support/sheets';

test('a cell merged down several rows speaks for each of them', async () => {
  const rows = [
    ['お品書き'],
    ['産地', '蔵元', '酒名', '価格'],
    ['', '', '', '90ml', '一合'],
    ['新潟県', '雪灯酒造', '雪灯', 600, 1200],
    ['', '', '初雪', 700],
    ['', '', '小計', 1300],
    ['', '山眠酒造', '山眠', 500],
    ['高知県', '', '月舟', 900],
  ];
  const merges = ['A1:E1', 'A2:A3', 'B2:B3', 'C2:C3', 'D2:E2', 'A4:A7', 'B4:B6'];
  expect(await read(xlsx({ 'Sake &amp; more': { rows, merges } }))).toMatchObject({
    listings: [
      { nameJa: '雪灯', prices: { 90: 600, 180: 1200 } },
      { nameJa: '初雪', brewery: { nameJa: '雪灯酒造', prefecture: 'niigata' } },
      { nameJa: '山眠', brewery: { nameJa: '山眠酒造', prefecture: 'niigata' } },
      { nameJa: '月舟', brewery: { nameJa: '蔵元未登録', prefecture: 'kochi' } },
    ],
    problems: [],
  });
});

test('a name merged over its sizes, or over a spare row, is one sake', async () => {
  const rows = [['酒名', '容量', '価格'], ['雪灯', 90, 600], ['', 180, 1100], [], ['山眠', 90, 500]];
  expect(await read(xlsx({ List: { rows, merges: ['A2:A4', 'A5:A1048576'] } }))).toMatchObject({
    listings: [{ prices: { 90: 600, 180: 1100 } }, { prices: { 90: 500 } }],
    problems: [],
  });
});

test('a failed formula is reported, except in a form’s unused rows', async () => {
  const rows = [
    ['No.', 'Name', 'Price'],
    [1, 'Snow', '#DIV/0!'],
    [2, '', '#N/A'],
    ['', '#REF!'],
  ];
  expect(await read(xlsx({ List: rows }))).toMatchObject({
    listings: [{ nameEn: 'Snow', stock: [] }],
    problems: [
      { code: 'formula_error', row: 2, column: 'Price', value: '#DIV/0!' },
      { code: 'formula_error', row: 4, column: 'Name', value: '#REF!' },
      { code: 'no_name', row: 4 },
    ],
  });
});

test('a formula with no saved result is reported, and one whose result is empty is blank', async () => {
  const rows = [
    ['Name', 'Price'],
    ['Snow', '<c><f>400*2</f></c>'],
    ['Moon', '<c><f>400*2</f><v/></c>'],
    ['Wind', '<c><f>400*2</f><v>800</v></c>'],
    ['Mist', '<c t="str"><f>""</f><v></v></c>'],
    ['Rain', '<c t="str"><f>B2</f></c>'],
  ];
  const { listings, problems } = await read(xlsx({ List: rows }));
  expect(listings.map(({ prices }) => prices)).toEqual([{}, {}, { 90: 800 }, {}, {}]);
  expect(problems.filter(({ column }) => column)).toMatchObject(
    [2, 3, 6].map((row) => ({ code: 'no_result', row, column: 'Price' })),
  );
});

test('a hidden row is left out and reported, though its merged cell still speaks for the rows below', async () => {
  const rows = [
    ['蔵元', '酒名'],
    ['雪灯酒造', '終売の酒'],
    ['', '雪灯'],
  ];
  expect(await read(xlsx({ List: { rows, merges: ['A2:A3'], hiddenRows: [2] } }))).toMatchObject({
    listings: [{ nameJa: '雪灯', brewery: { nameJa: '雪灯酒造' } }],
    problems: [{ code: 'hidden_row', row: 2, value: '終売の酒' }],
  });
});

test('a hidden column is left out, and staff are asked', async () => {
  const rows = [
    ['酒名', '価格', '説明', '価格'],
    ['雪灯', 3300, '値上げ予定', 900],
  ];
  expect(await read(xlsx({ List: { rows, hiddenColumns: [2, 3] } }))).toMatchObject({
    listings: [{ prices: { 90: 900 }, notesJa: '' }],
    asked: ['価格', '説明'],
  });
});

test('a hidden sheet is not read in place of the one that shows', async () => {
  const file = xlsx({ Old: { rows: [['Name'], ['Gone']], hidden: true }, Now: [['Name'], ['Snow']] });
  expect((await read(file)).listings).toMatchObject([{ nameEn: 'Snow' }]);
});

test('a sheet that is too long is refused, unless the list is on another', async () => {
  const Sales = Array.from({ length: 21_000 }, (_, n) => [n]);
  await expect(read(xlsx({ Sales, Spare: [] }))).rejects.toMatchObject({
    refusal: { code: 'sheet_too_long' },
  });
  expect((await read(xlsx({ Sales, List: [['Name'], ['Snow']] }))).listings).toMatchObject([
    { nameEn: 'Snow' },
  ]);
});

test('empty rows that were formatted to the very bottom count towards the limit', async () => {
  const rows: Rows = [['Name'], ['Snow']];
  rows[1_048_575] = [];
  expect((await read(xlsx({ Jan: rows }))).listings).toMatchObject([{ nameEn: 'Snow' }]);
  await expect(read(xlsx({ Jan: rows, Feb: rows, Mar: rows, Apr: rows, May: rows }))).rejects.toMatchObject({
    refusal: { code: 'workbook_far_cell', details: { sheet: 'Jan', cell: 'A1048576' } },
  });
});

describe('a stray cell', () => {
  function withStray(row: number, column: number) {
    const rows: Rows = [['Name'], ['Snow']];
    (rows[row - 1] ??= [])[column - 1] = 'x';
    return xlsx({ List: rows });
  }

  test('far to the right is reported, and the list is read', async () => {
    expect(await read(withStray(2, 16_384))).toMatchObject({
      listings: [{ nameEn: 'Snow' }],
      problems: [{ code: 'too_wide', row: 2, column: 'XFD' }],
    });
  });

  test.each([
    ['A1048576', 1_048_576, 1],
    ['XFD400', 400, 16_384],
    ['XFD1048576', 1_048_576, 16_384],
  ])('at %s would take too much memory, and is named in the refusal', async (cell, row, column) => {
    await expect(read(withStray(row, column))).rejects.toMatchObject({
      refusal: { code: 'workbook_far_cell', details: { sheet: 'List', cell } },
    });
  });
});
