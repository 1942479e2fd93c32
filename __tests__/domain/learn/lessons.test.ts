import { isHiragana, isKana } from 'wanakana';
import { PREFECTURES } from '../../../domain/catalogue/places';
import { ricesOf } from '../../../domain/catalogue/rice';
import { DESIGNATIONS, METHOD_TAGS, TEMPERATURES } from '../../../domain/catalogue/vocabulary';
import type { Words } from '../../../domain/language';
import { TERM_GROUPS, TERM_IDS, termOfRice, TERMS } from '../../../domain/learn/glossary';
import { findTerms } from '../../../domain/learn/glossary/findTerms';
import { examplesAmong, LESSONS, nextLesson } from '../../../domain/learn/lessons';
import { kinds } from '../../../domain/learn/lessons/kinds';
import { TILE_ROWS, tileLabel } from '../../../src/components/taste/prefectureTiles';
import { sakeWith } from '../../support/taste';

function wordsIn(content: unknown): Words[] {
  if (typeof content !== 'object' || content === null) return [];
  return 'en' in content || 'ja' in content ? [content as Words] : Object.values(content).flatMap(wordsIn);
}

it('has every lesson and term in both languages', () => {
  const all = wordsIn([LESSONS, TERMS]);
  const sentences = all.filter(({ en }) => en.includes(' '));
  expect(sentences.length).toBeGreaterThan(300);
  expect(all.filter(({ en, ja }) => !en?.trim() || !ja?.trim())).toEqual([]);
  expect(sentences.filter(({ ja }) => !/[ぁ-ヿ一-鿿]/.test(ja))).toEqual([]);
  expect(all.filter(({ en }) => [...en].some((character) => isKana(character)))).toEqual([]);
});

describe('the lessons', () => {
  it('are eleven, each with an address of its own', () => {
    expect(new Set(LESSONS.map(({ id }) => id)).size).toBe(11);
  });

  it.each(LESSONS)('$id has a figure, answerable questions and two minutes of reading', (lesson) => {
    expect(lesson.passages.some(({ figure }) => figure)).toBe(true);
    expect([1, 2]).toContain(lesson.quizzes.length);
    for (const { choices, answer } of lesson.quizzes) expect(choices[answer]).toBeDefined();

    // At 200 English words or 500 Japanese characters a minute.
    const reading = wordsIn(lesson.passages);
    expect(reading.flatMap(({ en }) => en.split(' ')).length).toBeLessThanOrEqual(400);
    expect(reading.flatMap(({ ja }) => [...ja]).length).toBeLessThanOrEqual(1000);
  });

  it('lead on to the next unfinished one, and then back to any that was skipped', () => {
    const ids = LESSONS.map(({ id }) => id);
    expect(nextLesson([])).toBe(LESSONS[0]);
    expect(nextLesson(ids.slice(2, 4), LESSONS[2])).toBe(LESSONS[4]);
    expect(nextLesson(ids.slice(1), LESSONS[9])).toBe(LESSONS[0]);
    expect(nextLesson(ids)).toBeUndefined();
  });

  it('show each point with the plainest sake, and no sake twice', () => {
    const both = sakeWith({ tags: ['nama', 'nigori', 'kimoto'] });
    const nama = sakeWith({ tags: ['nama'] });
    expect(examplesAmong([both, nama, sakeWith({})], {}, kinds).map(({ sake }) => sake)).toEqual([
      nama,
      both,
    ]);
  });
});

describe('the glossary', () => {
  it('has at least sixty terms, each in one group and with a kana reading', () => {
    expect(TERM_IDS.length).toBeGreaterThanOrEqual(60);
    expect(Object.values(TERM_GROUPS).flatMap(Object.keys)).toEqual(TERM_IDS);
    expect(TERM_IDS.filter((id) => !isHiragana(TERMS[id].reading))).toEqual([]);
  });

  it('explains every designation, method, temperature and rice that a sake can show', () => {
    expect(TERM_IDS).toEqual(expect.arrayContaining([...DESIGNATIONS, ...METHOD_TAGS, ...TEMPERATURES]));
    expect(ricesOf('Yamada Nishiki、雄町、きたしずく').map(termOfRice)).toEqual([
      'yamadaNishiki',
      'omachi',
      'rice',
    ]);
  });

  it.each(['生酛', '生もと', 'きもと', 'ｷﾓﾄ', 'KIMOTO', ' kimot', 'old-style'])(
    'finds kimoto first for %p',
    (typed) => {
      expect(findTerms(typed, 'en')[0]).toBe('kimoto');
    },
  );

  it('finds every term by each of its names', () => {
    for (const id of TERM_IDS) {
      const { nameJa, nameEn, reading, gloss } = TERMS[id];
      for (const name of [nameJa, nameEn, reading, gloss]) expect(findTerms(name, 'ja')[0]).toBe(id);
    }
  });

  it('searches meanings too, and finds nothing for stray symbols', () => {
    expect(findTerms('champagne', 'en')).toEqual(['sparkling']);
    expect(findTerms('jumnai', 'en')[0]).toBe('junmai');
    expect(findTerms('unpasteurized', 'en')[0]).toBe('nama');
    expect(findTerms('スパークリング', 'ja')[0]).toBe('sparkling');
    expect(findTerms('.*', 'en')).toEqual([]);
  });
});

it('draws each of the 47 prefectures once on the tile map', () => {
  const tiles = TILE_ROWS.flat().filter(Boolean);
  expect(tiles.sort()).toEqual(PREFECTURES.filter((place) => place !== 'overseas').sort());
});

it('gives each tile an English label of its own', () => {
  expect(new Set(PREFECTURES.map((prefecture) => tileLabel(prefecture, 'en'))).size).toBe(PREFECTURES.length);
});
