import { packOf } from '../../../dev/harness/packs';
import { draftBrewery, draftSake } from '../../../dev/harness/sakes';
import type { SakeDraft } from '../../../domain/catalogue/drafts';
import { byId } from '../../../domain/lists';
import { filterSakes, NO_FILTERS, usableFilters } from '../../../domain/search/filters';
import { search } from '../../../domain/search/search';

const BARE = { nameEn: '', reading: '' };
const UNRECORDED = { designation: null, sweetDry: null, lightRich: null, rice: null, polishingRatio: null };
const sake = (id: string, nameJa: string, more: Partial<SakeDraft> = {}) =>
  draftSake({ ...BARE, ...UNRECORDED, tags: [], id, nameJa, breweryId: 'niigata', ...more });

const pack = packOf(
  [
    sake('graded', '北窓', { designation: 'junmai_daiginjo' }),
    sake('named', '北窓 大吟醸酒'),
    sake('ginjo', '北窓 純米吟醸 しぼりたて生', { designation: 'junmai_ginjo' }),
    sake('tagged', '川霧', { tags: ['nama', 'sparkling'] }),
    sake('kimoto', '川霧 生酛 生貯蔵'),
    sake('fizzy', '川霧スパークリング うすにごり'),
    sake('sweet', '南風', { sweetDry: 1, lightRich: 5, breweryId: 'okinawa' }),
    sake('estimated', '西風', { smv: 12, acidity: 1.8, breweryId: 'saga' }),
    sake('boneDry', '西風 超辛口', { smv: -3, acidity: 1, breweryId: 'saga' }),
    sake('naraman', '奈良萬', { reading: 'ならまん' }),
  ],
  (['niigata', 'okinawa', 'saga'] as const).map((id) =>
    draftBrewery({ ...BARE, id, nameJa: '架空酒造', prefecture: id }),
  ),
);
const [sakes, breweries] = [pack.sakes, byId(pack.breweries)];
const idsOf = (found: readonly { id: string }[]) => found.map(({ id }) => id).sort();

test.each([
  ['大吟醸,大吟醸酒,だいぎんじょう,daiginjo,Daiginjō-shu,dai ginjo', 'graded named'],
  ['純米吟醸,純吟,junmai ginjo,じゅんまいぎんじょう', 'ginjo'],
  ['生,生酒,なまざけ,namazake,nama zake,unpasteurized,unpasteurised sake', 'ginjo tagged'],
  ['生貯蔵酒,nama chozo', 'kimoto'],
  ['スパークリング,発泡,sparkling,ｽﾊﾟｰｸﾘﾝｸﾞ日本酒,微発泡,発泡清酒', 'fizzy tagged'],
  ['にごり酒,濁り,濁酒,cloudy', 'fizzy'],
  ['生酛,生酛造り,生もと仕込,生酛仕込み,kimoto-zukuri,きもとづくり,kimoto jikomi', 'kimoto'],
  ['沖縄,沖縄県,Okinawa,おきなわ,Okinawa prefecture,Okinawa-ken,沖縄の日本酒,sake from Okinawa', 'sweet'],
  ['九州,Kyushu', 'boneDry estimated sweet'],
  ['甘口,あまくち,甘いお酒,やや甘口,sweet,sweet sake', 'sweet'],
  ['辛口,ドライ,dry,佐賀 辛口,very dry,extra dry', 'boneDry estimated'],
  ['フルーティー,フルーティな日本酒,fruity', 'ginjo graded'],
  ['nara,奈良', 'naraman'],
  ['秋田,Akita prefecture,貴醸酒,西風 甘口', ''],
])('each of %s finds the same sakes', (spellings, ids) => {
  const expected = ids.split(' ').filter(Boolean);
  for (const text of spellings.split(',')) {
    const { matches, approximate } = search(text, sakes, breweries);
    expect([text, approximate ? [] : idsOf(matches)]).toEqual([text, expected]);
  }
});

test.each(['甘口', 'sweet', '超甘口', '西風 甘口', '西風超甘口'])('%s never finds a dry sake', (text) => {
  const dry = sakes.filter(({ id }) => ['boneDry', 'estimated'].includes(id));
  expect(search(text, dry, breweries).matches).toEqual([]);
});

test('a very sweet sake is not taken for a dry one because it is also tart', () => {
  const tart = packOf([sake('tart', '春泡', { smv: -35, acidity: 6 })], []).sakes;
  expect(['sweet', 'dry'].map((text) => idsOf(search(text, tart).matches))).toEqual([['tart'], []]);
});

test('the flavour filter asks for every flavour chosen', () => {
  const bar = { breweries, menuSakeIds: new Set<string>() };
  expect(idsOf(filterSakes(sakes, { ...NO_FILTERS, flavours: ['dry'] }, bar))).toEqual([
    'boneDry',
    'estimated',
  ]);
  expect(idsOf(filterSakes(sakes, { ...NO_FILTERS, flavours: ['sweet', 'rich'] }, bar))).toEqual(['sweet']);
  expect(filterSakes(sakes, { ...NO_FILTERS, flavours: ['sweet', 'light'] }, bar)).toEqual([]);
});

test('a filter with no data behind it is not offered', () => {
  expect(usableFilters([byId(sakes).naraman!], [])).toMatchObject({
    flavours: false,
    styles: false,
    polishing: false,
  });
  expect(usableFilters(sakes, pack.breweries)).toMatchObject({
    flavours: true,
    prefectures: true,
  });
});
