import { draftOffer } from '../../../dev/harness/sakes';
import { nth } from '../../../dev/harness/service';
import { BLANK_BREWERY, BLANK_SAKE } from '../../../domain/catalogue/fields';
import { exportRows } from '../../../domain/catalogue/import/export';
import { changesSomething } from '../../../domain/catalogue/import/plan';
import type { Catalogue, StoredBrewery, StoredSake } from '../../../domain/catalogue/import/types';
import { PREFECTURES } from '../../../domain/catalogue/places';
import { DESIGNATIONS, FOODS, METHOD_TAGS, TEMPERATURES } from '../../../domain/catalogue/vocabulary';
import { LOCALES, type Locale } from '../../../domain/language';
import { MAX_MENU_SAKES } from '../../../domain/menu/offers';
import { planFile } from '../../../functions/src/catalogue/importFile';
import { csvFile } from '../../../functions/src/csv';
import { verdicts } from '../../support/readList';
import { catalogueAfter, csv } from '../../support/sheets';

async function planOver(first: string[], second: string[]) {
  const catalogue = catalogueAfter(await planFile(csv(...first)));
  return planFile(csv(...second), {}, catalogue);
}

const LIST = [
  '酒名,蔵元,都道府県,特定名称,精米歩合,度数,価格',
  '雪灯,雪灯酒造,新潟,純米,60,15,700',
  '雪灯,雪灯酒造,新潟,純米吟醸,55,16,900',
  '雪灯,雪灯酒造,新潟,純米吟醸,50,16,1000',
  '雪灯,雪灯酒造,秋田,純米,60,15,700',
  '山眠,山眠酒造,,普通酒,,,',
  '川風,,高知,,,,600',
];

test('name, brewery, designation and polishing ratio together tell sakes apart', async () => {
  const plan = await planFile(csv(...LIST, '雪 灯 ,雪灯酒造株式会社,新潟県,純米酒,60%,17,800'));
  expect(plan.sakes).toHaveLength(6);
  expect(catalogueAfter(plan).breweries.size).toBe(4);
  expect(plan.problems).toMatchObject([{ code: 'clash', row: 8, details: { otherRow: 2 } }]);
});

test('wherever an import stops, the next adds just the rest', async () => {
  for (let saved = 1; saved < LIST.length; saved++) {
    const expected = LIST.slice(1).map((_, index) => (index < saved ? 'same' : 'new'));
    expect(verdicts(await planOver(LIST.slice(0, saved + 1), LIST))).toEqual(expected);
  }
});

test('a blank cell erases nothing', async () => {
  const { sakes } = await planOver(LIST, [
    '酒名,都道府県,特定名称,精米歩合,度数,酸度',
    '雪灯,新潟,純米,,,1.4',
  ]);
  expect(sakes.map(({ sakeEdit }) => sakeEdit.fields)).toEqual([{ acidity: 1.4 }]);
  expect(sakes[0]!.after).toMatchObject({
    sake: { abv: 15, polishingRatio: 60 },
    offer: { items: [{ priceJpy: 700 }] },
  });
});

test('filling in what was blank changes the sake instead of adding another', async () => {
  const plan = await planOver(LIST, [LIST[0]!, '山眠,山眠酒造,秋田,普通酒,70,,', '川風,川風酒造,高知,,,,']);
  expect(verdicts(plan)).toEqual(['changed', 'changed']);
  expect(plan.sakes[0]!.breweryEdit.fields).toEqual({ prefecture: 'akita' });
});

test('a row that could be several sakes changes none of them', async () => {
  const plan = await planOver(LIST, ['酒名,価格', '雪灯,100']);
  expect(plan).toMatchObject({ sakes: [], problems: [{ code: 'ambiguous', row: 2 }] });
});

test('thousands of sakes with one name are told apart by their breweries', async () => {
  const list = ['酒名,蔵元', ...Array.from({ length: 5000 }, (_, n) => `純米吟醸,第${n}酒造`)];
  expect(verdicts(await planOver(list, list))).toEqual(Array(5000).fill('same'));
});

test('sakes past the menu’s limit are imported, and reported as staying off it', async () => {
  const rows = Array.from({ length: MAX_MENU_SAKES + 2 }, (_, n) => `Sake ${n},800,5`);
  const { sakes, problems } = await planFile(csv('Name,Price,Stock', ...rows));
  expect(sakes.filter(({ after }) => after.offer.onMenu)).toHaveLength(MAX_MENU_SAKES);
  expect(problems.map(({ code }) => code)).toEqual(['menu_full', 'menu_full']);
});

describe.each(LOCALES)('an export in %s', (locale: Locale) => {
  const AWKWARD = [
    '=SUM(A1)',
    '<b>&"',
    '+8 辛口',
    '@home, "now"',
    '－５℃',
    '𠮷乃 Ｎｏ．６',
    'Total',
    '#1',
    '39',
  ];
  const byId = <Item extends { id: string }>(items: Item[]) => new Map(items.map((item) => [item.id, item]));

  const breweries = PREFECTURES.map((prefecture, n): StoredBrewery => ({
    ...BLANK_BREWERY,
    id: `brewery-${n}`,
    nameJa: '雪灯酒造',
    nameEn: 'Yukiakari Brewery',
    reading: 'ゆきあかりしゅぞう',
    prefecture,
    founded: 1800 + n,
    historyJa: '雪深い里の蔵。\n\n今は七代目。',
    historyEn: '- Deep in snow country',
  }));
  const sakes = Array.from({ length: 2 * breweries.length }, (_, n): StoredSake => ({
    ...BLANK_SAKE,
    id: `sake-${n}`,
    qrToken: `${nth(['-', '_', 'a'], n)}label`.padEnd(13, 'X') + String(100 + n),
    breweryId: nth(breweries, n).id,
    nameJa: nth(AWKWARD, n),
    nameEn: `Sake ${n}`,
    reading: 'ゆきあかり',
    designation: nth([...DESIGNATIONS, null], n),
    rice: '山田錦',
    polishingRatio: n + 1,
    abv: nth([0, 0.2, 15.45, 25], n),
    sweetDry: 1 + (n % 5),
    lightRich: 5 - (n % 5),
    smv: n - 40.5,
    acidity: 1.255,
    tags: [nth(METHOD_TAGS, n)],
    temperatures: [nth(TEMPERATURES, n)],
    pairings: [nth(FOODS, n)],
    notesJa: '一行目、\n"二行目"',
    notesEn: '=1+1',
    archived: n % 2 === 1,
  }));
  const offers = sakes.map(({ id }, n) =>
    draftOffer(id, {
      onMenu: n % 4 === 0,
      stockMl: n % 3 === 0 ? 700 : null,
      items: [{ priceJpy: 854 }, { servingMl: nth([120, 180], n) }],
    }),
  );
  const catalogue: Catalogue = {
    sakes: byId(sakes),
    breweries: byId(breweries),
    offers: new Map(offers.map((offer) => [offer.sakeId, offer])),
    merged: [],
    pricesIncludeTax: false,
  };
  const rows = exportRows(catalogue, locale);
  const text = Buffer.from(csvFile('sakes.csv', rows).base64, 'base64').toString();

  test('keeps a name that starts with = as text', () => {
    expect(text).toContain(`"'=SUM(A1)"`);
    expect(text).not.toMatch(/(^|,)"?[=+@]/m);
  });

  test('imports back unchanged', async () => {
    const plan = await planFile(csv(text), {}, catalogue);
    expect(plan).toMatchObject({ problems: [], adjustments: [] });
    expect(verdicts(plan)).toEqual(sakes.map(() => 'same'));
  });

  test('rebuilds the catalogue in an empty database, with the codes on its labels', async () => {
    const withoutIds = (all: typeof rows) => all.map((row) => [...row.slice(0, -2), row.at(-1)]);
    const rebuilt = catalogueAfter(await planFile(csv(text)));
    expect(withoutIds(exportRows(rebuilt, locale))).toEqual(withoutIds(rows));
  });

  test('follows a sake by its id when the name is edited', async () => {
    const plan = await planFile(csv(text.replace('#1,Sake 7,', '一番,Ichiban,')), {}, catalogue);
    expect(plan.sakes.filter(changesSomething).map(({ sakeEdit }) => sakeEdit)).toMatchObject([
      { sakeId: 'sake-7', fields: { nameJa: '一番', nameEn: 'Ichiban' } },
    ]);
  });
});
