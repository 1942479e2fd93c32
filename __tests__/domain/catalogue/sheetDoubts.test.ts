import { read, readCell } from '../../support/readList';
import { csv } from '../../support/sheets';

test.each<[string, string, string, object]>([
  ['造り', '袋吊り・無濾過生原酒', '袋吊り', { tags: ['nama', 'genshu', 'muroka'] }],
  ['種類', '純米 辛口', '辛口', { designation: 'junmai' }],
  ['合う料理', '刺身、塩辛、からすみ', '塩辛, からすみ', { pairings: ['sashimi'] }],
  ['Food', 'Sea bream and pizza', 'pizza', { pairings: ['seafood'] }],
  ['温度', '冷酒（燗は不可）', '燗は不可', { temperatures: ['hanabie'] }],
  ['Temperature', 'Chilled, never hot', 'never hot', { temperatures: ['hanabie'] }],
])('under %s, the preview says that %s loses %s', async (column, cell, words, kept) => {
  expect(await readCell(column, cell)).toMatchObject({
    listings: [kept],
    adjustments: [{ code: 'unknown_words', row: 2, column, details: { words } }],
  });
});

test.each<[string, string[], object]>([
  [
    'a merged cell that CSV has left blank',
    ['蔵元,酒名,価格', '雪灯酒造,雪灯,800', ',初雪,700'],
    { code: 'blank_under', row: 3, column: '蔵元', value: '雪灯酒造' },
  ],
  [
    'a name that may be a caption',
    ['酒名,価格', '季節のおすすめ,', '雪灯,800'],
    { code: 'name_only', row: 2 },
  ],
  ['a character that Shift_JIS lacks', ['酒名', '雪灯 生?', '山眠？'], { code: 'lost_character', row: 2 }],
])('%s is imported as written, and pointed out', async (_, lines, doubt) => {
  const { listings, problems } = await read(csv(...lines));
  expect(listings).toHaveLength(2);
  expect(problems).toMatchObject([doubt]);
});

test.each<[string, string[], object]>([
  ['beneath', ['酒名,蔵元', '雪灯,雪灯酒造', '', '蔵元,酒名', '山眠酒造,山眠'], { row: 4 }],
  ['above', ['酒名,価格', '山眠,700', '', '酒名,蔵元,価格', '雪灯,雪灯酒造,800'], { row: 1 }],
  ['beside', ['酒名,蔵元,,酒名,蔵元', '雪灯,雪灯酒造,,山眠,山眠酒造'], { row: 1, column: 'D' }],
])('another list %s the one that is read is reported, not mixed into it', async (_, lines, place) => {
  expect(await read(csv(...lines))).toMatchObject({
    listings: [{ nameJa: '雪灯', brewery: { nameJa: '雪灯酒造' } }],
    problems: [{ code: 'second_list', ...place }],
  });
});

test('a list with no header loses only its first row, and says so', async () => {
  const file = csv('雪灯,軽い', '山眠,料理に合う', '月舟,重い');
  expect(await read(file, { columns: [{ field: 'nameJa', servingMl: null }] })).toMatchObject({
    listings: [{ nameJa: '山眠' }, { nameJa: '月舟' }],
    problems: [{ code: 'taken_as_header', row: 1, value: '雪灯' }],
  });
});

test('a ditto mark reaches past a caption and a repeated header', async () => {
  const { listings } = await read(csv('酒名,蔵元', '雪灯,雪灯酒造', '～ 燗酒 ～,', '酒名,蔵元', '初雪,↑'));
  expect(listings.map(({ brewery }) => brewery.nameJa)).toEqual(['雪灯酒造', '雪灯酒造']);
});

test.each([
  ['each heading', ['酒名,90ml（税込）,180ml（税抜）', '雪灯,880,1500']],
  ['a footnote', ['酒名,90ml,180ml', '雪灯,880,1650', '価格はすべて税込です']],
])('tax may be stated in %s', async (_, lines) => {
  expect((await read(csv(...lines))).listings).toMatchObject([{ prices: { 90: 800, 180: 1500 } }]);
});

describe('food and other drinks', () => {
  test.each<[string, string[], number[]]>([
    [
      'name',
      ['品名,価格', '雪灯 純米,800', '枝豆,500', '鶏の唐揚げ（5個）,700', '生ビール 中,600'],
      [3, 4, 5],
    ],
    ['English name', ['Name,Price', 'Yukiakari Junmai,800', 'Edamame,500', 'Oolong tea,300'], [3, 4]],
    ['caption', ['品名,価格', '【おつまみ】,', 'ばくらい,600', '【日本酒】,', '雪灯,800'], [3]],
    ['bare caption', ['品名,価格', 'お料理,', 'ばくらい,600', '純米,', '雪灯,800'], [3]],
    ['category', ['品名,分類,価格', '雪灯,日本酒,800', 'ばくらい,フード,600', '山猫,焼酎,600'], [3, 4]],
  ])('known by their %s are left out and reported', async (_, lines, rows) => {
    const { listings, problems } = await read(csv(...lines));
    expect(listings).toHaveLength(1);
    expect(problems.filter(({ code }) => code !== 'not_a_sake')).toMatchObject(
      rows.map((row) => ({ code: 'other_ware', row })),
    );
  });

  test('cast doubt on the rows that nothing shows to be sake', async () => {
    const { listings, problems } = await read(csv('品名,価格', '雪灯 吟醸,800', '枝豆,500', 'ばくらい,600'));
    expect(listings).toHaveLength(2);
    expect(problems).toMatchObject([{ code: 'other_ware' }, { code: 'perhaps_ware', value: 'ばくらい' }]);
  });

  test('take no sake with them that is named after one', async () => {
    const lines = [
      '酒名,価格,特定名称',
      'Cheese,800,純米',
      '枝豆,800,普通酒',
      'チーズに合う酒,800,',
      'Chestnut,800,',
    ];
    expect(await read(csv(...lines))).toMatchObject({ listings: { length: 4 }, problems: [] });
  });
});
