import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { CHANGED_AT } from '../../domain/collections';
import { FEEDS, type Feed } from '../../domain/feeds';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

// The emulator answers any query. Production refuses one that has no index.

interface Shape {
  collection: string;
  match: string[];
  sort: Record<string, string | undefined>;
}

const sourcesIn = (...folders: string[]) =>
  folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => `${folder}/${name}`),
  );

const declared = sourcesIn('domain')
  .filter((file) => file.endsWith('/queries.ts'))
  .flatMap((file) => Object.entries(jest.requireActual<Record<string, { shape: Shape }>>(resolve(file))))
  .map(([name, { shape }]): [string, Shape] => [name, shape]);

const incremental = Object.entries<Feed>(FEEDS).flatMap(([name, feed]): [string, Shape][] => {
  const source = feed.source({ userId: 'someone', now: 0 });
  if (feed.fetch === 'whole' || 'id' in source) return [];
  const sort = { ...source.sort, [CHANGED_AT]: 'asc' };
  return [[`the ${name} feed`, { collection: source.collection, match: Object.keys(source.where), sort }]];
});

function isServed({ collection, match, sort }: Shape): boolean {
  const sorted = Object.entries(sort).map(
    ([field, way]) => `${field} ${way === 'desc' ? 'DESCENDING' : 'ASCENDING'}`,
  );
  // Firestore's automatic indexes serve any number of matches, or one sort.
  if (sorted.length === 0 || match.length + sorted.length === 1) {
    const used = [...match, ...Object.keys(sort)];
    return !fieldOverrides.some(
      (field) => field.collectionGroup === collection && used.includes(field.fieldPath),
    );
  }
  const needed = [...match.map((field) => `${field} ASCENDING`), ...sorted].join();
  return indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collection &&
      fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join() === needed,
  );
}

test.each([...declared, ...incremental])('%s has its index', (_, shape) => {
  expect(isServed(shape)).toBe(true);
});

test('a query without an index is caught', () => {
  expect(isServed({ collection: 'orders', match: ['seat'], sort: { number: 'asc' } })).toBe(false);
  expect(isServed({ collection: 'photos', match: ['base64'], sort: {} })).toBe(false);
});

test('no query is made anywhere but in the declarations', () => {
  const making = (pattern: RegExp) =>
    sourcesIn('domain', 'src', 'functions/src').filter((file) => pattern.test(readFileSync(file, 'utf8')));
  expect(making(/\b(where|orderBy)\(/)).toEqual(['src/api/feeds.ts', 'functions/src/database/documents.ts']);
  expect(making(/\bdefineQuery\(/).filter((file) => !file.endsWith('/queries.ts'))).toEqual([]);
});
