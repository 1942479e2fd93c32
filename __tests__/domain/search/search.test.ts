import fc from 'fast-check';
import { toKatakana, toRomaji } from 'wanakana';
import { packOf } from '../../../dev/harness/packs';
import { draftSake } from '../../../dev/harness/sakes';
import { prefecturesIn } from '../../../domain/catalogue/places';
import { filterSakes, NO_FILTERS, type SakeFilters } from '../../../domain/search/filters';
import { fold } from '../../../domain/search/fold';
import { search } from '../../../domain/search/search';
import { sortSakes } from '../../../domain/search/sorting';
import { BREWERIES, CATALOGUE } from '../../support/catalogue';

const [sakes, breweries] = [CATALOGUE.sakes, BREWERIES];
const idsOf = (found: readonly { id: string }[]) => found.map(({ id }) => id);

function find(text: string) {
  const { matches, approximate } = search(text, sakes, breweries);
  return { ids: idsOf(matches), approximate };
}

const casesOf = (spellings: Record<string, string[]>) =>
  Object.entries(spellings).flatMap(([id, texts]) => texts.map((text) => [text, id] as const));

test.each(
  casesOf({
    dassai: [
      '獺祭',
      'だっさい',
      'ダッサイ',
      'ﾀﾞｯｻｲ',
      'dassai',
      'ＤＡＳＳＡＩ',
      '獺祭４５',
      'dassai 45',
      '山田錦',
      'Yamada Nishiki',
      'やまだにしき',
      '山口県',
    ],
    kokuryu: ['黒竜', '黒龍', 'Kokuryū', 'kokuryuu', 'fukui', 'hukui'],
    juyondai: ['Jūyondai', 'juuyondai', 'jyuyondai', 'zyûyondai', '高木', 'takagi shuzoh', 'Tōhoku'],
    kanbai: ['越の寒梅', 'Koshi no Kanbai', 'koshinokambai', 'kosi-no-kannbai', 'かんばい'],
    manju: ['万寿', '萬寿　久保田', '久保田万寿', 'くぼたまんじゅ', '新潟純米', 'niigata junmai'],
    sawanoi: ['沢の井', '生酛', '生もと', 'kimoto', '東京都'],
    moon: ['laurel', 'tsukinokatsura', 'tukinokatura', '京都', '関西', 'kinki'],
  }),
)('%s finds %s and nothing else', (text, id) => {
  expect(find(text)).toEqual({ ids: [id], approximate: false });
});

test.each(
  casesOf({
    dassai: ['dassia', 'dassau', 'fassai', '獺際', 'だっけい'],
    juyondai: ['kuyondai', 'juyodai', 'juyonxdai'],
    kanbai: ['koshi no kanbei', 'こしのかばんい', '越乃寒海'],
    manju: ['kubotq manju', 'niigata mamju'],
  }),
)('the slip %s still finds %s first, as a close match', (text, id) => {
  const { ids, approximate } = find(text);
  expect([ids[0], approximate]).toEqual([id, true]);
});

test.each([
  ['koshinokanbai', 'kanbai'],
  ['tsukinokatsura', 'moon'],
  ['jyuuyondai', 'juyondai'],
  ['だっｓ', 'dassai'],
])('every keystroke of %s keeps the sake in the list', (text, id) => {
  for (let length = 1; length <= text.length; length++)
    expect(find(text.slice(0, length))).toEqual({ ids: expect.arrayContaining([id]), approximate: false });
});

test('a whole name comes before a longer one, and both before a brewery of that name', () => {
  expect(find('久保田').ids).toEqual(['kubota', 'manju', 'moon']);
});

test.each(['chardonnay', 'whisky', 'zzzz', '46', '焼酎', '獺祭 新潟', '.*', '|', '('])(
  '%s finds nothing',
  (text) => {
    expect(find(text).ids).toEqual([]);
  },
);

test('blank text finds everything, in the order given', () => {
  expect(find(' 　').ids).toEqual(idsOf(sakes));
});

test('a sake’s key holds nothing of its brewery', () => {
  expect(search('旭酒造', sakes).matches).toEqual([]);
  expect(idsOf(search('asahi', Object.values(breweries)).matches)).toEqual(['yamaguchi']);
});

test('any name finds itself, whatever characters it holds', () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1 });
  const findsItself = fc.property(name, (nameJa) => {
    const named = packOf([draftSake({ id: 'named', nameJa, breweryId: '' })], []).sakes;
    expect(idsOf(search(nameJa, [...sakes, ...named], breweries).matches)).toContain('named');
  });
  fc.assert(findsItself, { seed: 1, numRuns: 500 });
});

test('a reading folds alike in hiragana, katakana and romaji', () => {
  const syllable = fc.constantFrom(
    ...'あ い う お こ し ち つ ふ じ づ ん ば ま や しょ ちゅ じゃ りゅ っさ っち'.split(' '),
  );
  const foldsAlike = fc.property(fc.string({ unit: syllable }), (reading) => {
    expect(fold(toKatakana(reading))).toEqual(fold(reading));
    expect(fold(toRomaji(reading))).toEqual(fold(reading));
  });
  fc.assert(foldsAlike, { seed: 1, numRuns: 500 });
});

test.each<[Partial<SakeFilters>, string[]]>([
  [{ styles: ['junmai'] }, ['dassai', 'manju', 'sawanoi']],
  [{ styles: ['ginjo', 'honjozo'] }, ['kokuryu', 'juyondai']],
  [{ styles: ['other'] }, ['kanbai', 'kubota', 'moon']],
  [{ prefectures: prefecturesIn('chubu') }, ['kokuryu', 'kanbai', 'manju', 'kubota']],
  [{ breweryId: 'tokyo' }, ['sawanoi']],
  [{ polishing: { min: 45, max: 50 } }, ['dassai', 'manju']],
  [{ polishing: { min: 0, max: 40 } }, []],
  [{ onMenu: true }, ['dassai', 'kubota']],
  [{ onMenu: true, prefectures: ['niigata'] }, ['kubota']],
])('the filters %j keep %j', (filters, ids) => {
  const bar = { breweries, menuSakeIds: new Set(['dassai', 'kubota']) };
  expect(idsOf(filterSakes(sakes, { ...NO_FILTERS, ...filters }, bar))).toEqual(ids);
});

test.each([
  ['rating', 'en', ['kubota', 'kokuryu', 'moon']],
  ['ratingCount', 'en', ['moon', 'kubota', 'kokuryu']],
  ['polishing', 'en', ['dassai', 'manju', 'kokuryu']],
  ['name', 'en', ['dassai', 'juyondai', 'kokuryu']],
  ['name', 'ja', ['kubota', 'manju', 'kokuryu']],
] as const)('sorting by %s in %s begins with %j', (sort, locale, ids) => {
  const score = (ratingAvg: number, ratingCount: number) => ({
    ratingAvg,
    ratingCount,
    spread: [],
    words: {},
    revision: 0,
  });
  const scores = { kokuryu: score(5, 1), kubota: score(5, 4), moon: score(3, 9) };
  expect(idsOf(sortSakes(sakes, sort, { scores, locale })).slice(0, 3)).toEqual(ids);
});
