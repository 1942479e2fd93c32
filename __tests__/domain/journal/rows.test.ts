import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { isInView, searchRows } from '../../../domain/journal/history';
import { notebookPageFor, notebookPageIds, PAGE_SIZE } from '../../../domain/journal/pages';
import { applyEdit } from '../../../domain/journal/ratings';
import { rowsOf } from '../../../domain/journal/rows';
import { BLANK_ENTRY, type EntryFields } from '../../../domain/journal/schemas';
import { japanInstant } from '../../../domain/time';
import { BREWERIES, SAKES } from '../../support/catalogue';

const at = japanInstant('2027-01-09', '01:00');
const entry = (fields: Partial<EntryFields>) => ({ ...BLANK_ENTRY, createdAt: at, ...fields });
const ratings = {
  dassai: applyEdit(
    undefined,
    { userId: 'aoi', sakeId: 'dassai', stars: 5, words: ['melon'], editedAt: at },
    at,
  ),
};
const ownEntries = {
  friends: entry({ sakeId: 'kokuryu', name: '黒龍', date: '2027-01-02', note: 'Ren’s glass' }),
  jikon: entry({ name: 'ジコン', place: 'Kyoto Station', prefecture: 'mie', stars: 4 }),
  gone: null,
};
const rows = rowsOf({ history: {}, notes: {}, ratings, ownEntries }, SAKES, DEFAULT_SETTINGS);

test('Rated holds every rating, served or not, and entries with no date come last', () => {
  expect(rows.map(({ id, businessDay }) => [id, businessDay])).toEqual([
    ['rated_dassai', '2027-01-08'],
    ['friends', '2027-01-02'],
    ['jikon', null],
  ]);
  expect(rows.filter((row) => isInView(row, 'rated')).map(({ stars }) => stars)).toEqual([5, 4]);
});

test.each([
  ['だっさい', 'rated_dassai'],
  ['メロン', 'rated_dassai'],
  ['ren’s', 'friends'],
  ['jikon', 'jikon'],
  ['三重 ｓｔａｔｉｏｎ', 'jikon'],
])('searching for %s finds only %s', (text, id) => {
  expect(searchRows(text, rows, ratings, BREWERIES)).toMatchObject([{ id }]);
});

test('an item stays on its page, a new one opens the next, and a full notebook takes none', () => {
  const full = (id: string) => ({
    userId: 'aoi',
    notes: Object.fromEntries(Array.from({ length: PAGE_SIZE }, (_, note) => [`${id}-${note}`, 'Note'])),
  });
  expect(['aoi-7', 'new'].map((item) => notebookPageFor('aoi', { aoi: full('aoi') }, item))).toEqual([
    'aoi',
    'aoi_1',
  ]);
  expect(
    notebookPageFor('aoi', Object.fromEntries(notebookPageIds('aoi').map((id) => [id, full(id)])), 'new'),
  ).toBeNull();
});
