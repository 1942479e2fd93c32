import { openBar, stockSampleBar, type Bar, type Member } from '../../../dev/harness';
import { cartOf } from '../../../dev/harness/service';
import { MAX_IMPORT_STEP } from '../../../domain/catalogue/operations';
import { DEFAULT_CHOICES, MB } from '../../../domain/catalogue/sheet/types';
import { readCatalogue } from '../../../functions/src/catalogue/readCatalogue';
import type { SheetFile } from '../../../functions/src/catalogue/tables';
import { csv, OWNERS_LIST, xlsx } from '../../support/sheets';

let bar: Bar;
let staff: Member;

beforeEach(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
});
afterEach(() => bar.close());

const upload = ({ name, bytes }: SheetFile) => ({
  file: { name, base64: Buffer.from(bytes).toString('base64') },
  choices: { ...DEFAULT_CHOICES, pricesIncludeTax: true },
});
const preview = (file: SheetFile) => staff.ok('previewImport', upload(file));
const run = (file: SheetFile, most = MAX_IMPORT_STEP) =>
  staff.ok('runImport', { ...upload(file), fromRow: 1, most });

const LIST = csv(...OWNERS_LIST);

test('a preview shows what is new and what changes, and writes nothing', async () => {
  await bar.addSake();
  const before = await readCatalogue(bar.db);
  const workbook = xlsx({
    日本酒: [
      ['酒名', '蔵元', '度数', '価格', '在庫'],
      ['雪灯 生酒', '雪灯酒造', 16, 990, 2],
      ['山眠', '山眠酒造', 15, 770, 'あり'],
    ],
  });

  expect(await preview(workbook)).toMatchObject({
    added: { count: 1, first: [{ row: 3, nameJa: '山眠', after: { prices: { 90: 700 } } }] },
    changed: {
      first: [
        {
          row: 2,
          before: { sake: { abv: 15 }, prices: { 90: 800 } },
          after: { sake: { abv: 16 }, prices: { 90: 900 } },
        },
      ],
    },
    problems: { first: [{ code: 'not_count', row: 3, column: '在庫', value: 'あり' }] },
    newBreweries: 1,
    keptStock: 1,
    withoutReading: 1,
  });
  expect(await readCatalogue(bar.db)).toEqual(before);
});

test('an interrupted import, started again twice at once, makes no duplicates', async () => {
  expect(await run(LIST, 103)).toEqual({ saved: 103, nextRow: 105 });
  const early = await readCatalogue(bar.db);
  await Promise.all([run(LIST), run(LIST)]);

  const { sakes, breweries } = await readCatalogue(bar.db);
  expect([sakes.size, breweries.size]).toEqual([300, 60]);
  early.sakes.forEach((sake, id) => expect(sakes.get(id)).toEqual(sake));
  expect(await preview(LIST)).toMatchObject({ unchanged: 300, added: { count: 0 }, changed: { count: 0 } });
});

test('importing new prices keeps a sake’s id, and with it its ratings, its QR token and its live stock', async () => {
  const { sake, item } = await bar.addSake();
  await staff.ok('placeWalkInOrder', { ...cartOf([item, 2]), seat: null });
  await run(csv('酒名,価格,在庫,酸度', '雪灯 生酒,990,10,1.4'));

  const { sakes, offers } = await readCatalogue(bar.db);
  expect([...sakes.values()]).toEqual([{ ...sake, acidity: 1.4 }]);
  expect(offers.get(sake.id)).toMatchObject({
    onMenu: true,
    items: [{ id: item.id, priceJpy: 900, stockServings: 8 }],
  });
});

test('an export opens in Excel and imports back unchanged', async () => {
  const { sakes } = await stockSampleBar(bar.db);
  const { fileName: name, base64 } = await staff.ok('exportCatalogue', { locale: 'ja' });
  expect(Buffer.from(base64, 'base64').toString()).toMatch(/^\ufeff酒名,/);
  expect(await staff.ok('previewImport', { file: { name, base64 }, choices: DEFAULT_CHOICES })).toMatchObject(
    {
      pricesIncludeTax: false,
      unchanged: sakes.length,
      problems: { count: 0 },
    },
  );
});

test('a file past 5 MB is refused with its reason', async () => {
  expect(await staff.call('previewImport', upload(csv('x'.repeat(5 * MB + 1))))).toEqual({
    ok: false,
    refusal: { code: 'file_too_large', details: { limit: 5 } },
  });
});
