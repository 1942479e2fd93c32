import { openBar, stockSampleBar, type Bar, type Member } from '../../../dev/harness';
import { cartOf } from '../../../dev/harness/service';
import { MAX_IMPORT_STEP } from '../../../domain/catalogue/operations';
import { NO_CHOICES } from '../../../domain/catalogue/import/types';
import { MB } from '../../../domain/catalogue/sheet/types';
import { importFile } from '../../../functions/src/catalogue/importFile';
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
  choices: { ...NO_CHOICES, servingMl: 90, pricesIncludeTax: true },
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
    added: {
      count: 1,
      first: [{ row: 3, nameJa: '山眠', after: { offer: { items: [{ priceJpy: 700 }] } } }],
    },
    changed: {
      first: [
        {
          row: 2,
          before: { sake: { abv: 15 }, offer: { items: [{ priceJpy: 800 }] } },
          after: { sake: { abv: 16 }, offer: { items: [{ priceJpy: 900 }] } },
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
  expect(await staff.ok('previewImport', { file: { name, base64 }, choices: NO_CHOICES })).toMatchObject({
    unchanged: sakes.length,
    problems: { count: 0 },
  });
});

test('an export imported into an empty bar keeps every printed label', async () => {
  const { sakes } = await stockSampleBar(bar.db);
  const { fileName: name, base64 } = await staff.ok('exportCatalogue', { locale: 'en' });
  const empty = await openBar();
  const owner = await empty.member('staff');
  await owner.ok('runImport', {
    file: { name, base64 },
    choices: NO_CHOICES,
    fromRow: 1,
    most: MAX_IMPORT_STEP,
  });
  const imported = [...(await readCatalogue(empty.db)).sakes.values()];
  await empty.close();

  const labelsOf = (all: typeof imported) => new Map(all.map(({ qrToken, nameJa }) => [qrToken, nameJa]));
  expect(labelsOf(imported)).toEqual(labelsOf(sakes));
});

test.each([
  ['tax', { pricesIncludeTax: null }, '山眠,山眠酒造,純米,770'],
  ['the size', { servingMl: null }, '山眠,山眠酒造,純米,770'],
  ['same or new', {}, '雪灯 生酒,雪灯酒造,本醸造,770'],
])('nothing is saved until staff have answered about %s', async (_, open, row) => {
  await bar.addSake();
  const { file, choices } = upload(csv('酒名,蔵元,特定名称,価格', '月舟,月舟醸造,純米,880', row));
  const outcome = await staff.call('runImport', {
    file,
    choices: { ...choices, ...open },
    fromRow: 1,
    most: 10,
  });
  expect(outcome).toEqual({ ok: false, refusal: { code: 'sheet_unanswered' } });
  expect((await readCatalogue(bar.db)).sakes.size).toBe(1);
});

test('an import finishes while ten orders a second arrive at another process', async () => {
  const { item } = await bar.addSake({ items: [{ stockServings: 9999 }] });
  const orders: Promise<unknown>[] = [];
  const rush = setInterval(
    () => orders.push(staff.ok('placeWalkInOrder', { ...cartOf([item, 1]), seat: null })),
    100,
  );
  const progress = await importFile(bar.db, LIST, upload(LIST).choices).finally(() => clearInterval(rush));
  await Promise.all(orders);

  expect(progress).toMatchObject({ saved: 300, nextRow: null });
  const { offers } = await readCatalogue(bar.db);
  expect(offers.get(item.sakeId)!.items[0]!.stockServings).toBe(9999 - orders.length);
});

test('a file past 5 MB is refused with its reason', async () => {
  expect(await staff.call('previewImport', upload(csv('x'.repeat(5 * MB + 1))))).toEqual({
    ok: false,
    refusal: { code: 'file_too_large', details: { limit: 5 } },
  });
});
