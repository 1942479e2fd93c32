import { exportRows } from '../../../domain/catalogue/import/export';
import { previewOf } from '../../../domain/catalogue/import/preview';
import type { Catalogue, ImportChoices } from '../../../domain/catalogue/import/types';
import { planFile } from '../../../functions/src/catalogue/importFile';
import { verdicts } from '../../support/readList';
import { catalogueAfter, csv } from '../../support/sheets';

const barWith = async (...lines: string[]) => catalogueAfter(await planFile(csv(...lines)));

async function importInto(bar: Catalogue, lines: string[], choices: Partial<ImportChoices> = {}) {
  const plan = await planFile(csv(...lines), choices, bar);
  return {
    ...previewOf(plan.outline, plan, bar),
    verdicts: verdicts(plan),
    after: catalogueAfter(plan, bar),
  };
}

const HEADER = '酒名,蔵元,特定名称,精米歩合,価格,在庫';
const idsIn = ({ sakes }: Catalogue) => [...sakes.keys()];

describe('a row like a stored sake', () => {
  test.each([
    ['fills in its designation', '雪灯,雪灯酒造,,,800,5', '雪灯,雪灯酒造,純米,,900,5'],
    ['corrects its designation', '雪灯,雪灯酒造,吟醸,,800,5', '雪灯,雪灯酒造,純米吟醸,,800,5'],
    ['corrects its polishing', '雪灯,雪灯酒造,純米,65,800,5', '雪灯,雪灯酒造,純米,60,800,5'],
  ])('that %s changes it, unless staff say that it is new', async (_, first, second) => {
    const bar = await barWith(HEADER, first);
    const { verdicts, questions, after } = await importInto(bar, [HEADER, second]);
    expect(verdicts).toEqual(['changed']);
    expect(questions).toMatchObject([{ row: 2, answer: { sakeId: idsIn(bar)[0] } }]);
    expect([...after.offers.values()]).toMatchObject([{ items: [{ stockServings: 5 }] }]);
    expect(
      (await importInto(bar, [HEADER, second], { matches: [{ row: 2, sakeId: null }] })).verdicts,
    ).toEqual(['new']);
  });

  test.each([
    ['designation and price', '雪灯,雪灯酒造,純米吟醸,60,1000,5'],
    ['designation and polishing', '雪灯,雪灯酒造,純米吟醸,50,800,5'],
    ['brewery', '雪灯,雪燈酒造,純米,60,800,5'],
  ])('that differs in %s waits for an answer, which is safe to repeat', async (_, row) => {
    const bar = await barWith(HEADER, '雪灯,雪灯酒造,純米,60,800,5');
    expect(await importInto(bar, [HEADER, row])).toMatchObject({
      verdicts: [],
      questions: [{ row: 2, sakeIds: idsIn(bar), answer: null }],
    });
    for (const sakeId of [idsIn(bar)[0]!, null]) {
      const choices = { matches: [{ row: 2, sakeId }] };
      const first = await importInto(bar, [HEADER, row], choices);
      const second = await importInto(first.after, [HEADER, row], choices);
      expect([first.verdicts, second.verdicts]).toEqual([[sakeId ? 'changed' : 'new'], ['same']]);
    }
  });

  test('is new, unasked, when that sake has a row of its own', async () => {
    const rows = [HEADER, '雪灯,雪灯酒造,純米吟醸,,800,5', '雪灯,雪灯酒造,,,800,5'];
    expect(await importInto(await barWith(HEADER, rows[2]!), rows)).toMatchObject({
      verdicts: ['new', 'same'],
      questions: [],
    });
  });

  test('is asked about when another row is as like it, and the answers outlast an interruption', async () => {
    const bar = await barWith(HEADER, '雪灯,雪灯酒造,,,800,5');
    const rows = [HEADER, '雪灯,雪灯酒造,純米,,800,5', '雪灯,雪灯酒造,吟醸,,800,5'];
    expect((await importInto(bar, rows)).questions).toMatchObject([{ answer: null }, { answer: null }]);
    const choices = { matches: [2, 3].map((row) => ({ row, sakeId: null })) };
    const { after } = await importInto(bar, rows.slice(0, 2), choices);
    expect((await importInto(after, rows, choices)).verdicts).toEqual(['same', 'new']);
  });

  test('finds one that was saved with its reading in its name', async () => {
    const bar = await barWith('酒名,Mokkiri ID', '雪灯（ゆきあかり）,kept-as-written');
    const { verdicts, after } = await importInto(bar, ['酒名', '雪灯（ゆきあかり）']);
    expect(verdicts).toEqual(['changed']);
    expect([...after.sakes.values()]).toMatchObject([{ nameJa: '雪灯', reading: 'ゆきあかり' }]);
  });
});

describe('breweries', () => {
  const SAITO = ['酒名,蔵元,蔵元（英語）,都道府県', '雪灯,齊藤酒造,Saito Shuzo,京都府'];

  test('that share only their English name are two', async () => {
    const { after, changed } = await importInto(await barWith(...SAITO), [
      SAITO[0]!,
      '山眠,斎藤酒造店,Saito Shuzo,',
    ]);
    expect([...after.breweries.values()].map(({ nameJa }) => nameJa)).toEqual(['齊藤酒造', '斎藤酒造店']);
    expect(changed.count).toBe(0);
  });

  test('that a new sake’s row changes are listed as changed', async () => {
    const { changed } = await importInto(await barWith(...SAITO), [
      SAITO[0]!,
      '山眠,齊藤酒造,Saito Brewery,',
    ]);
    expect(changed.first).toMatchObject([
      {
        nameJa: '齊藤酒造',
        before: { brewery: { nameEn: 'Saito Shuzo' } },
        after: { brewery: { nameEn: 'Saito Brewery' } },
      },
    ]);
  });
});

describe('an edited export', () => {
  let bar: Catalogue;
  let header: string, first: string, second: string;
  beforeAll(async () => {
    bar = await barWith(
      '酒名,英語名,蔵元,蔵元（英語）,価格',
      'あさ,Asa,雪灯酒造,Yukiakari,800',
      'よる,Yoru,雪灯酒造,Yukiakari,900',
    );
    [header = '', first = '', second = ''] = exportRows(bar, 'ja').map((row) => row.join());
  });

  test.each([
    ['雪灯酒造', '雪明酒造', '蔵元'],
    ['Yukiakari', 'Snowlight', '蔵元（英語）'],
  ])('renames %s when every row does, and reports a row that alone does', async (from, to, column) => {
    expect(await importInto(bar, [header, first, second.replace(from, to)])).toMatchObject({
      toSave: 0,
      problems: { first: [{ code: 'brewery_differs', row: 3, column, details: { otherRow: 2 } }] },
    });
    const all = await importInto(bar, [header, first.replace(from, to), second.replace(from, to)]);
    expect(all).toMatchObject({ changed: { count: 1 }, problems: { count: 0 }, newBreweries: 0 });
  });

  test.each(['above', 'below'])(
    'makes a new sake of a row copied %s its original and renamed',
    async (place) => {
      const copy = first.replace('あさ', 'ひる');
      const rows = [header, ...(place === 'above' ? [copy, first] : [first, copy])];
      const { after, ...preview } = await importInto(bar, rows);
      expect(preview).toMatchObject({
        added: { first: [{ nameJa: 'ひる' }] },
        changed: { count: 0 },
        problems: { count: 0 },
        questions: [],
      });
      expect(new Set([...after.sakes.values()].map(({ qrToken }) => qrToken)).size).toBe(3);
      expect((await importInto(after, rows)).verdicts).toEqual(['same', 'same']);
    },
  );

  test('asks which is the original when both were renamed', async () => {
    const rows = [header, first.replace('あさ', 'ひる'), first.replace('あさ', 'ゆう')];
    expect((await importInto(bar, rows)).questions).toMatchObject([{ answer: null }, { answer: null }]);
  });
});

test('a later row for another size cannot change its sake unseen', async () => {
  const { problems } = await planFile(csv('酒名,提供量,価格,度数', '雪灯,90,800,15', '雪灯,180,1500,17'));
  expect(problems).toMatchObject([{ code: 'sake_differs', row: 3, column: '度数' }]);
});

test('an archived sake is said to be so, and is restored with the sheet’s stock if staff wish', async () => {
  const bar = await barWith('酒名,価格,在庫,アーカイブ', '雪灯,800,0,はい');
  const rows = ['酒名,価格,在庫', '雪灯,800,12'];
  expect(await importInto(bar, rows)).toMatchObject({
    unchanged: 0,
    toSave: 0,
    archivedIds: idsIn(bar),
    problems: { first: [{ code: 'archived', row: 2 }] },
  });
  expect(await importInto(bar, rows, { restoredIds: idsIn(bar) })).toMatchObject({
    menu: {
      first: [{ sake: { archived: false }, offer: { items: [{ priceJpy: 800, stockServings: 12 }] } }],
    },
    problems: { count: 0 },
  });
});

test('a bar whose prices include tax keeps round prices, and its export says so', async () => {
  const bar = { ...(await barWith('酒名', '月舟')), pricesIncludeTax: true };
  const { menu, adjustments, after } = await importInto(bar, [
    '酒名,90ml（税込）,180ml（税抜）,掲載',
    '雪灯,600,1000,○',
  ]);
  expect(menu.first[0]!.offer.items).toMatchObject([{ priceJpy: 600 }, { priceJpy: 1100 }]);
  expect(adjustments.count).toBe(0);
  const exported = exportRows(after, 'en').map((row) => row.join());
  expect(exported[0]).toContain('Price with tax 90 ml');
  expect((await importInto(after, exported)).toSave).toBe(0);
});
