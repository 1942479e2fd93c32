import type { ColumnMatch } from '../../../domain/catalogue/sheet/types';
import { planFile } from '../../../functions/src/catalogue/importFile';
import { read, readCell } from '../../support/readList';
import { csv } from '../../support/sheets';

async function pricesIn(...lines: string[]) {
  const { listings, asked, problems } = await read(csv(...lines));
  return { prices: listings[0]!.prices, asked, problems: problems.map(({ code }) => code) };
}

const words = (text: string) => text.split(/\s*\|\s*/);

describe('a price', () => {
  test.each(
    words(`価格|お値段|売価|販売価格|販売単価|提供価格（円）|メニュー価格|グラス|グラス売り|グラスの値段|1杯あたりの価格|半合|税抜|本体価格
      |Price|PRICE (JPY)|price_yen|priceJpy|Selling price|Menu price|Price per glass|By the glass|Glass 90 ml|Price (required)`),
  )('is read under %s', async (heading) => {
    expect(await pricesIn(`酒名,${heading}`, '雪灯,900')).toEqual({
      prices: { 90: 900 },
      asked: [],
      problems: [],
    });
  });

  test.each(
    words(`購入価格|仕入価格|仕入値|原価|グラス原価|90ml原価|卸値|納品価格|下代|定価|希望小売価格|参考価格|旧価格|会員価格|従業員価格|持ち帰り価格
      |単価|金額|在庫金額|価格（仕入）|仕入（税込）|ボトル価格|ボトル|一升瓶|720ml|徳利の値段|ケース価格|価格2
      |1杯あたり|90mlあたり|100mlあたり価格|Per glass
      |Cost|Cost price|Cost per glass|Unit price|Buy price|Retail price|Bottle price|Carafe|Happy hour price|Staff price
      |Old price|Price (supplier)|Price paid|Price (USD)|90ml/180ml 価格`),
  )('is left out under %s, and staff are asked', async (heading) => {
    expect(await pricesIn(`酒名,${heading}`, '雪灯,3300')).toEqual({
      prices: {},
      asked: [heading],
      problems: [],
    });
    expect((await pricesIn(`酒名,${heading},グラス価格`, '雪灯,3300,900')).prices).toEqual({ 90: 900 });
    expect((await pricesIn(`酒名,${heading},価格`, '雪灯,3300,', '山眠,3300,900')).prices).toEqual({});
  });

  test.each<[string, string, object, string[]]>([
    ['容量,グラス価格', '1800ml,900', { 90: 900 }, ['容量']],
    ['Size,Glass price', '300,900', { 90: 900 }, ['Size']],
    ['容量,グラス価格', '1.8,900', { 90: 900 }, ['容量']],
    ['一合', '1 870', { 180: 1870 }, []],
    ['容量,グラス価格', '120ml,900', { 120: 900 }, []],
    ['容量,価格', '1.8L,3300', {}, ['容量', '価格']],
    ['Bottle size,Price', '720,3300', {}, ['Bottle size', 'Price']],
    ['容量,価格,グラス価格', '一升,3300,900', { 90: 900 }, ['容量', '価格']],
    ['内容量,提供量,価格', '1800,120,900', { 120: 900 }, []],
    ['価格,一合', '3300,1500', { 180: 1500 }, ['価格']],
    ['グラス,価格', '120,900', { 90: 900 }, ['グラス']],
    ['グラス,ボトル価格（720ml）', '900,6000', { 90: 900, 720: 6000 }, []],
    ['仕入価格,税込', '3000,3300', {}, ['仕入価格', '税込']],
    ['仕入価格,グラス', '3300,900', { 90: 900 }, ['仕入価格']],
    ['仕入価格,90ml,売価', '5500,275,900', {}, ['仕入価格', '90ml', '売価']],
    ['Bottle cost,Per glass,Sell price', '4400,550,1400', { 90: 1400 }, ['Bottle cost', 'Per glass']],
    ['価格,税込価格', '800,880', { 90: 800 }, []],
    ['税込価格,価格', '880,800', { 90: 800 }, []],
    ['価格,税込価格', '800,', { 90: 800 }, []],
    ['価格,本体価格', '880,800', { 90: 800 }, []],
    ['税抜,税込', '854,939', { 90: 854 }, []],
  ])('under %s, %s gives %j', async (headings, cells, prices, asked) => {
    expect(await pricesIn(`酒名,${headings}`, `雪灯,${cells}`)).toEqual({ prices, asked, problems: [] });
  });

  test.each([
    ['above', [',仕入,販売', '酒名,価格,価格']],
    ['beside', ['酒名,仕入,販売', ',価格,価格']],
  ])('belongs to the group written %s the names’ heading', async (_, header) => {
    expect(await pricesIn(...header, '雪灯,3300,900')).toEqual({
      prices: { 90: 900 },
      asked: ['価格 (仕入)'],
      problems: [],
    });
  });

  test.each([
    ['two_prices', '酒名,販売価格,仕入価格,税込価格', '雪灯,900,3000,3300'],
    ['two_prices', '酒名,価格,価格', '雪灯,3300,900'],
    ['no_size', '酒名,価格', '雪灯 720ml,3300'],
    ['no_size', '酒名,価格', '雪灯（ボトル）,6000'],
    ['no_size', '酒名,単位,価格', '雪灯,ボトル,6000'],
    ['no_size', '酒名,単位,価格', '雪灯,合,1500'],
    ['no_size', '酒名,備考,価格', '雪灯,ボトルのみ,6000'],
    ['no_size', '酒名,備考,価格', '雪灯,60mlでの提供,1500'],
    ['no_size', 'Name,Variation,Price', 'Snow,Half bottle,3000'],
    ['no_size', '酒名,容器,価格', '雪灯,1800ml,3300'],
    ['no_size', '酒名,提供量,価格', '雪灯,,900'],
    ['low_price', '酒名,価格,No.', '雪灯,1,200'],
    ['not_number', '酒名,価格', '雪灯,500円 900円'],
    ['not_number', '酒名,価格', '雪灯,800円 税込880円'],
  ])('is left out as %s under %s', async (code, ...lines) => {
    const { prices, problems } = await pricesIn(...lines);
    expect([prices, problems]).toEqual([{}, [code]]);
  });

  test.each([
    ['【グラス】', '【ボトル】'],
    ['By the glass', 'Bottles'],
    ['■90ml（税抜）', '四合瓶'],
  ])('is for the size that staff chose only where its caption agrees: %s, %s', async (glasses, bottles) => {
    const list = csv('酒名,価格', glasses, '雪灯,900', bottles, '純米酒', '山眠,6000');
    const pricesAt = async (servingMl: number) =>
      (await read(list, { servingMl })).listings.map(({ prices }) => prices);
    expect(await pricesAt(90)).toEqual([{ 90: 900 }, {}]);
    expect(await pricesAt(720)).toEqual([{}, { 720: 6000 }]);
  });

  test.each(['仕入れ台帳', '北山酒店 卸価格表', 'Wholesale list'])(
    'is asked about under the title %s',
    async (title) => {
      expect(await pricesIn(title, '酒名,価格', '雪灯,3300')).toEqual({
        prices: {},
        asked: ['価格'],
        problems: [],
      });
      expect((await pricesIn(title, '酒名,180ml,グラス売価', '雪灯,330,900')).prices).toEqual({ 90: 900 });
    },
  );

  test('is not taken from a second list beside the first', async () => {
    expect((await pricesIn('酒名,価格,,酒名,一合', '雪灯,800,,山眠,1500')).prices).toEqual({ 90: 800 });
  });
});

describe('tax', () => {
  const taxIn = async (...lines: string[]) => {
    const { listings, unanswered } = await read(csv(...lines));
    return unanswered.includes('tax')
      ? 'asked'
      : { 800: 'included', 880: 'excluded' }[listings[0]!.prices[90]!];
  };

  test.each([
    [
      'included',
      'Price (tax in)|Price incl. tax|Price (inc. VAT)|Tax-inclusive price|price_with_tax|価格（内税）|価格（消費税10%込）',
    ],
    [
      'excluded',
      'Price (tax not included)|Price ex. tax|Price + tax|Pre-tax price|価格（税別）|価格（外税）',
    ],
    ['asked', 'Price|グラス'],
  ])('is %s by a heading', async (verdict, headings) => {
    for (const heading of words(headings))
      expect([heading, await taxIn(`酒名,${heading}`, '雪灯,880')]).toEqual([heading, verdict]);
  });

  test.each([
    [
      'included',
      `※価格は消費税を含みます|※当店の表示価格には10%の消費税が含まれております。|価格はすべて内税です|※税込。お通しは別途500円
        |All prices include 10% consumption tax.|* Tax included`,
    ],
    [
      'excluded',
      `※価格に消費税は含まれておりません|※別途消費税を頂戴いたします|※表示価格は税抜きです|Prices do not include tax
        |All prices are subject to 10% tax|Tax will be added`,
    ],
    ['asked', '※仕入価格は税抜です|※お通し500円（税込）|* Prices include service|※一部の商品は税込です'],
  ])('is %s by a note above or below', async (verdict, notes) => {
    for (const note of words(notes)) {
      expect([note, await taxIn('酒名,価格', '雪灯,880', note)]).toEqual([note, verdict]);
      expect([note, await taxIn(note, '酒名,価格', '雪灯,880')]).toEqual([note, verdict]);
    }
  });

  test('in a column of its own outranks the answer for the whole sheet', async () => {
    const list = csv('酒名,価格,税設定', '雪灯,880,内税', '山眠,800,外税（10%）', '花筏,880,');
    const { listings } = await read(list, { pricesIncludeTax: true });
    expect(listings.map(({ prices }) => prices[90])).toEqual([800, 800, 800]);
  });

  test('is not settled by another column’s heading', async () => {
    expect(await taxIn('酒名,90ml,仕入価格（税抜）', '雪灯,880,3000')).toBe('asked');
    expect(await taxIn('酒名,90ml,180ml（税抜）', '雪灯,880,1500')).toBe('asked');
  });
});

describe('public text', () => {
  const SECRET = 'ねあげ よてい';

  test.each(
    words(`テイスティングノート|テイスティングコメント|味わい|特徴|特徴・味わい|商品説明|紹介文（100文字以内）|コメント（お客様向け）|Tasting notes
      |menu_description|Description|Flavour profile|Notes (Japanese)|notesJa`),
  )('is read under %s', async (heading) => {
    expect(await readCell(heading, '軽やか')).toMatchObject({ listings: [{ notesJa: '軽やか' }], asked: [] });
  });

  test.each(
    words(`Staff notes|社内コメント|コメント（社内用）|説明（非公開）|スタッフ向け説明|店長コメント|備考|メモ|コメント|Notes|Comments
      |Internal description|Tasting notes (private)|Supplier notes|Brewery notes|Order history|取引の歴史|会社名|蔵元（担当者）`),
  )('is left out under %s, and staff are asked', async (heading) => {
    const { listings, asked } = await readCell(heading, SECRET);
    expect(JSON.stringify(listings)).not.toContain(SECRET);
    expect(asked).toEqual([heading]);
  });

  test.each(words('担当者ふりがな|仕入先|仕入先カナ|商品名（社内用）|Supplier name'))(
    'is left out under %s',
    async (heading) => {
      expect(JSON.stringify((await readCell(heading, SECRET)).listings)).not.toContain(SECRET);
    },
  );

  test('is not made of a line that signs the list off', async () => {
    const { listings } = await read(
      csv('酒名,価格', '作,900', '担当：佐藤 090-0000-0000', '更新日 2027/1/5'),
    );
    expect(listings.map(({ nameJa }) => nameJa)).toEqual(['作']);
  });

  test('is read under any heading that staff choose', async () => {
    const columns = (['nameJa', 'notesJa'] as const).map((field): ColumnMatch => ({
      field,
      servingMl: null,
    }));
    expect((await read(csv('酒名,備考', '雪灯,軽やか'), { columns })).listings).toMatchObject([
      { notesJa: '軽やか' },
    ]);
  });
});

test.each([
  [7, '在庫|在庫数|現在庫|残り杯数|在庫（90ml）|Stock|In stock|Glasses left'],
  [0, '在庫（本）|在庫本数|杯数|安全在庫|発注数量|数量|Min stock|Stock code|Bottles in stock'],
])('stock is %i under %s', async (left, headings) => {
  for (const heading of words(headings)) {
    const { listings } = await read(csv(`酒名,価格,${heading}`, '雪灯,800,7'));
    expect([heading, listings[0]!.stock]).toEqual([heading, [left]]);
  }
});

test.each([
  ['保管温度', '5℃'],
  ['温度（保存）', '5℃'],
  ['仕入先所在地', '東京都'],
])('%s says nothing about the sake', async (heading, cell) => {
  expect((await readCell(heading, cell)).listings).toEqual((await readCell(heading, '')).listings);
});

test.each(['掲載', '公開', '表示/非表示', '販売状況'])(
  'under %s, only what is marked goes on the menu',
  async (heading) => {
    const rows = ['○', '販売中', '', '×', '非公開', '入荷待ち'].map(
      (mark, row) => `雪灯 ${row},900,10,${mark}`,
    );
    const { sakes } = await planFile(csv(`酒名,価格,在庫,${heading}`, ...rows));
    expect(sakes.map(({ after }) => after.offer.onMenu)).toEqual([true, true, false, false, false, false]);
  },
);
