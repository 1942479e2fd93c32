import Encoding from 'encoding-japanese';
import { MB } from '../../../domain/catalogue/sheet/types';
import { planFile } from '../../../functions/src/catalogue/importFile';
import type { SheetFile } from '../../../functions/src/catalogue/tables';
import { read, readCell } from '../../support/readList';
import { csv, xlsx } from '../../support/sheets';

describe('a list as people save it', () => {
  const ROWS = [
    ['酒名', '蔵元', '都道府県', '精米歩合', '価格'],
    ['雪灯', '雪灯酒造', '新潟県', 55, 800],
    ['山眠', '山眠酒造', '秋田県', 65, 1200],
  ];
  const lines = (separator = ',') => ROWS.map((row) => row.join(separator));
  const shiftJis = (text: string) =>
    Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));

  test.each<[string, SheetFile]>([
    ['clean', csv(...lines())],
    ['Shift_JIS', { name: 'list.CSV', bytes: shiftJis(`${lines().join('\r\n')}\r\n`) }],
    ['UTF-8 with a byte-order mark', csv(`\ufeff${lines().join('\r\n')}`)],
    [
      'UTF-16 with tabs',
      { name: 'list.txt', bytes: Buffer.from(`\ufeff${lines('\t').join('\r\n')}`, 'utf16le') },
    ],
    ['semicolons', csv(...lines(';'), '')],
    ['a title above the header', csv('日本酒 価格表', '2027年1月現在', '', ...lines())],
    ['groups above the header', csv('基本情報,,,詳細,', ...lines())],
    ['a note above the prices', csv(',,,,※価格は税抜です', ...lines())],
    ['a line of units', csv(lines()[0]!, ',,,%,円', ...lines().slice(1))],
    [
      'gaps, a repeated header and a total',
      csv(...lines().slice(0, 2), ',,,,', lines()[0]!, lines()[2]!, '合計,,,,2000'),
    ],
    ['a workbook with a cover sheet', xlsx({ 表紙: [['仕入れメモ']], 日本酒: ROWS })],
  ])('%s', async (_, file) => {
    expect(await read(file)).toMatchObject({
      listings: [
        {
          nameJa: '雪灯',
          polishingRatio: 55,
          prices: { 90: 800 },
          brewery: { nameJa: '雪灯酒造', prefecture: 'niigata' },
        },
        {
          nameJa: '山眠',
          polishingRatio: 65,
          prices: { 90: 1200 },
          brewery: { nameJa: '山眠酒造', prefecture: 'akita' },
        },
      ],
      problems: [],
    });
  });
});

test.each<[string, string, object]>([
  ['アルコール度数', '17～18', { abv: 17.5 }],
  ['アルコール分', '15度以上16度未満', { abv: 15.5 }],
  ['alchohol', '16,5 %', { abv: 16.5 }],
  ['精米歩合（%）', '６０％', { polishingRatio: 60, designation: null }],
  ['精米歩合', '2割3分', { polishingRatio: 23 }],
  ['精米歩合', '三割五分', { polishingRatio: 35 }],
  ['精米歩合', '五割磨き', { polishingRatio: 50 }],
  ['精米歩合', '非公開', { polishingRatio: null }],
  ['日本酒度', '＋３', { smv: 3 }],
  ['日本酒度', '±0', { smv: 0 }],
  ['Sake Meter', '▲2.5', { smv: -2.5 }],
  ['SMV', '-4～-2', { smv: -3 }],
  ['アミノ酸度', '1.2', { acidity: null }],
  ['価格', '¥1,200', { prices: { 90: 1200 } }],
  ['値段', '\\1,200-', { prices: { 90: 1200 } }],
  ['一合', '１，２００円', { prices: { 180: 1200 } }],
  ['価格', '880円（税込）', { prices: { 90: 800 } }],
  ['価格（税込）', '800円+税', { prices: { 90: 800 } }],
  ['一合半', '1500', { prices: { 270: 1500 } }],
  ['価格 1/2合', '500', { prices: { 90: 500 } }],
  ['Glass (4 oz)', '900', { prices: { 120: 900 } }],
  ['Price', '880 (tax in)', { prices: { 90: 800 } }],
  ['産地', '奈良', { brewery: { prefecture: 'nara' } }],
  ['都道府県', '奈良県', { brewery: { prefecture: 'nara' } }],
  ['Prefecture', 'Nara Prefecture', { brewery: { prefecture: 'nara' } }],
  ['Region', 'Hyōgo-ken', { brewery: { prefecture: 'hyogo' } }],
  ['所在地', '東京都青梅市', { brewery: { prefecture: 'tokyo' } }],
  ['産地', '北米', { brewery: { prefecture: 'overseas' } }],
  ['創業', '明治２年', { brewery: { founded: 1869 } }],
  ['創業', '嘉永5年（1852年）', { brewery: { founded: 1852 } }],
  ['特定名称', '山廃純米', { designation: 'junmai', tags: ['yamahai'] }],
  ['種類', '純吟 無濾過生原酒', { designation: 'junmai_ginjo', tags: ['nama', 'genshu', 'muroka'] }],
  ['Grade', 'Tokubetsu Honjōzō', { designation: 'tokubetsu_honjozo' }],
  ['class', 'Futsushu', { designation: null }],
  ['製法', '生酛、生貯蔵', { tags: ['namachozo', 'kimoto'] }],
  ['製法', '生?', { tags: ['kimoto'] }],
  ['火入れ', 'なし', { tags: ['nama'] }],
  ['加水（あり/原酒）', 'あり', { tags: [] }],
  ['無濾過', '○', { tags: ['muroka'] }],
  ['無濾過', '×', { tags: [] }],
  ['温度', '冷酒、飛び切り燗、45℃', { temperatures: ['hanabie', 'jokan', 'atsukan'] }],
  ['味わい（甘辛）', 'やや辛口', { sweetDry: 4, lightRich: null }],
  ['飲み方', '冷酒・常温・熱燗', { temperatures: ['hanabie', 'hiya', 'atsukan'] }],
  ['Temperature', '104°F', { temperatures: ['nurukan'] }],
  ['フリガナ', 'ﾕｷｱｶﾘ', { reading: 'ユキアカリ' }],
])('under %s, %s is read as a person would', async (heading, cell, expected) => {
  expect(await readCell(heading, cell)).toMatchObject({ listings: [expected], problems: [] });
});

test.each([
  ['価格', '$295.00', 'not_yen'],
  ['価格', '1.000', 'not_whole'],
  ['価格', '800～1,200', 'not_number'],
  ['在庫', 'あり', 'not_count'],
  ['在庫', '3本', 'not_count'],
  ['精米歩合', '麹50% 掛55%', 'not_number'],
  ['創業', '2148', 'out_of_range'],
  ['創業', '令和99年', 'out_of_range'],
  ['度数', '43', 'out_of_range'],
  ['産地', '東北', 'not_prefecture'],
  ['種類', '季節限定', 'not_designation'],
  ['Type', 'Non-junmai', 'not_designation'],
  ['甘辛', '+3', 'not_level'],
  ['甘辛', '辛口ではない', 'not_level'],
  ['容量', '90ml/180ml', 'not_number'],
  ['よみ', '雪灯', 'not_kana'],
  ['蔵元', '#N/A', 'formula_error'],
  ['製法', '#REF!', 'formula_error'],
])('under %s, %s is reported by row and column, and nothing is guessed', async (column, value, code) => {
  const { listings, problems } = await readCell(column, value);
  expect(problems).toMatchObject([{ code, row: 2, column, value }]);
  expect(listings).toEqual((await readCell(column, '')).listings);
});

test.each([
  ['Windows-1252', ['Ch\xe2teau', 'Brewer\x92s Cuv\xe9e', 'Caf\xe9', 'Pi\xf1a', '\xdcber', '\xe9l\xe9gant']],
  ['Mac Roman', ['Ch\x89teau', 'Brewer\xd5s Cuv\x8ee', 'Caf\x8e', 'Pi\x96a', '\x86ber', '\xd2Snow\xd3']],
])('accents saved as %s are refused, not misread', async (_, names) => {
  for (const name of names) {
    const bytes = Buffer.from(`Name,Price\r\n${name},800`, 'latin1');
    await expect(planFile({ name: 'list.csv', bytes })).rejects.toMatchObject({
      refusal: { code: 'file_garbled' },
    });
  }
});

test.each([
  ['UTF8', 'Château'],
  ['UTF16', 'Château'],
  ['UTF8', 'X-type生'],
  ['SJIS', '作'],
  ['EUCJP', '獺祭'],
] as const)('one name is enough to read an English list saved as %s: %s', async (to, name) => {
  const bytes = Buffer.from(
    Encoding.convert(`Name,Price\r\n${name},800`, { from: 'UNICODE', to, type: 'array', bom: 'LE' }),
  );
  const { listings } = await read({ name: 'list.csv', bytes });
  expect(listings.map(({ nameJa, nameEn }) => nameJa || nameEn)).toEqual([name]);
});

test.each([
  ['銀嶺雪山（ぎんれいせつざん）', '銀嶺雪山', 'ぎんれいせつざん'],
  ['月の舟 大吟醸 心（こころ）', '月の舟 大吟醸 心（こころ）', ''],
  ['雪灯(ﾕｷｱｶﾘ)', '雪灯', 'ユキアカリ'],
  ['雪灯（ゆきあかり）純米吟醸', '雪灯 純米吟醸', 'ゆきあかり'],
  ['雪灯 にごり【ゆきあかり にごり】', '雪灯 にごり', 'ゆきあかり にごり'],
  ...['うすにごり', 'ひやおろし', 'おすすめ', 'ピンクラベル', '限定'].map((word) => [
    `雪灯（${word}）`,
    `雪灯（${word}）`,
    '',
  ]),
])('%s is the name %s, read as “%s”', async (cell, nameJa, reading) => {
  expect((await read(csv('酒名', cell))).listings).toMatchObject([{ nameJa, reading }]);
});

test('brackets that tell two sakes apart stay in their names', async () => {
  const { listings } = await read(csv('酒名', '雪灯（あお）', '雪灯（あか）'));
  expect(listings).toMatchObject([{ nameJa: '雪灯（あお）' }, { nameJa: '雪灯（あか）' }]);
});

test('a ratio of 36.5 is rounded, and the preview says so', async () => {
  expect(await readCell('精米歩合', '36.5')).toMatchObject({
    listings: [{ polishingRatio: 37 }],
    adjustments: [{ code: 'rounded', row: 2, column: '精米歩合', details: { result: 37 } }],
  });
});

test('a workbook’s percentages are not taken for fractions', async () => {
  const file = xlsx({
    List: [
      ['Name', 'Polishing', 'ABV'],
      ['Yukiakari', 0.55, 0.155],
    ],
  });
  expect((await read(file)).listings).toMatchObject([
    { nameJa: '', nameEn: 'Yukiakari', polishingRatio: 55, abv: 15.5 },
  ]);
});

test('a price with tax converts downward, and each one that changes is shown', async () => {
  expect(await read(csv('酒名,価格（税込）', '雪灯,880', '山眠,600'))).toMatchObject({
    listings: [{ prices: { 90: 800 } }, { prices: { 90: 545 } }],
    adjustments: [{ code: 'price_lowered', row: 3, value: '600', details: { result: 599 } }],
  });
});

test.each([
  ['columns', ['酒名,60ml,一合', '雪灯,500,1400']],
  ['rows', ['酒名,容量,価格', '雪灯,60ml,500', '雪灯,1合,1400']],
  ['a header of two lines', ['酒名,価格,', ',60ml,180ml', '雪灯,500,1400']],
])('sizes may be laid out in %s', async (_, lines) => {
  expect(await read(csv(...lines))).toMatchObject({
    listings: [{ prices: { 60: 500, 180: 1400 } }],
    problems: [],
  });
});

test('a brand is put before its product’s name, which may state the designation', async () => {
  const { listings } = await read(csv('銘柄,商品名', '雪灯,純米吟醸', '雪灯,雪灯 にごり', '山眠,'));
  expect(listings).toMatchObject([
    { nameJa: '雪灯 純米吟醸', designation: 'junmai_ginjo' },
    { nameJa: '雪灯 にごり', designation: null },
    { nameJa: '山眠' },
  ]);
});

test('a ditto mark repeats the cell above', async () => {
  const { listings } = await read(csv('酒名,蔵元', '雪灯,雪灯酒造', '初雪,〃', '淡雪,同上'));
  expect(listings.map(({ brewery }) => brewery.nameJa)).toEqual(['雪灯酒造', '雪灯酒造', '雪灯酒造']);
});

test('captions, nameless rows and rows split by a stray comma are reported', async () => {
  const { listings, problems } = await read(
    csv('酒名,価格', '【冷酒】,', ',800', '雪灯,1,200', '秋田県,', '山眠,700'),
  );
  expect(listings).toMatchObject([{ nameJa: '山眠' }]);
  expect(problems.map(({ row, code }) => [row, code])).toEqual([
    [2, 'not_a_sake'],
    [3, 'no_name'],
    [4, 'extra_cells'],
    [5, 'not_a_sake'],
  ]);
});

test('staff can match the columns themselves', async () => {
  const columns = [
    { field: 'nameJa', servingMl: null },
    { field: 'price', servingMl: 120 },
  ] as const;
  const { listings } = await read(csv('お品書き,大', '雪灯,900'), { columns: [...columns] });
  expect(listings).toMatchObject([{ nameJa: '雪灯', prices: { 120: 900 } }]);
});

const names = (count: number) => csv('Name', Array.from({ length: count }, (_, n) => `Sake ${n}`).join('\n'));

test('20,000 rows are read', async () => {
  expect((await planFile(names(20_000))).sakes).toHaveLength(20_000);
});

test.each<[string, () => SheetFile]>([
  ['file_too_large', () => csv('x'.repeat(5 * MB + 1))],
  [
    'workbook_too_large',
    () => xlsx({ List: [['Name']] }, { 'xl/sharedStrings.xml': new Uint8Array(100 * MB) }),
  ],
  ['sheet_too_long', () => names(20_001)],
  ['file_unreadable', () => ({ ...csv('%PDF-1.7'), name: 'list.pdf' })],
  ['file_garbled', () => csv('Name,Notes', '雪灯,一行目\v二行目')],
  ['sheet_empty', () => csv('')],
  ['sheet_empty', () => csv('酒名,価格')],
  ['sheet_open_quote', () => csv('酒名,価格', '"雪灯,800', '山眠,700')],
  ['sheet_without_names', () => csv('蔵元,都道府県', '雪灯酒造,新潟県')],
])('a file is refused as %s', async (code, file) => {
  await expect(planFile(file())).rejects.toMatchObject({ refusal: { code } });
});
