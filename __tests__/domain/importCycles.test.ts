import { resolve } from 'node:path';
import { build } from 'esbuild';

/** What each file imports. */
type Graph = Record<string, string[]>;

/** As a bundler sees it, so imports of types alone do not count. */
async function graphFrom(entry: string, twins: string[]): Promise<Graph> {
  const { metafile } = await build({
    absWorkingDir: resolve(__dirname, '../..'),
    entryPoints: [entry],
    resolveExtensions: [...twins, ''].flatMap((twin) => [`${twin}.tsx`, `${twin}.ts`]),
    packages: 'external',
    external: ['*.woff2', '*.ttf', '*.wav'],
    bundle: true,
    write: false,
    metafile: true,
  });
  return Object.fromEntries(
    Object.entries(metafile.inputs).map(([file, { imports }]) => [
      file,
      imports.filter(({ external }) => !external).map(({ path }) => path),
    ]),
  );
}

function cyclesIn(graph: Graph): string[] {
  const visited = new Set<string>();
  function follow(file: string, trail: string[]): string[] {
    if (trail.includes(file)) return [[...trail.slice(trail.indexOf(file)), file].join(' → ')];
    if (visited.has(file)) return [];
    visited.add(file);
    return graph[file]!.flatMap((imported) => follow(imported, [...trail, file]));
  }
  return Object.keys(graph).flatMap((file) => follow(file, []));
}

test('a cycle is named, and a shared import is none', () => {
  expect(cyclesIn({ a: ['b'], b: ['c'], c: ['b'] })).toEqual(['b → c → b']);
  expect(cyclesIn({ a: ['b', 'c'], b: ['c'], c: [] })).toEqual([]);
});

test.each([
  ['the iOS app', 'index.js', ['.ios']],
  ['the Android app', 'index.js', ['.android']],
  ['the web app', 'index.js', ['.web']],
  ['the server', 'functions/src/index.ts', []],
])('%s has no import cycle', async (_, entry, twins) => {
  const graph = await graphFrom(entry, twins);
  expect(Object.keys(graph)).toContain('domain/operations.ts');
  expect(cyclesIn(graph)).toEqual([]);
});

test('what a visitor reads reaches Firebase only through the part of the start that waits for a sign-in', async () => {
  const graph = await graphFrom('index.js', ['.web']);
  const screens = [
    'Welcome',
    'Menu',
    'BottleLink',
    'SakeDetail',
    'SeatCard',
    'Cart',
    'Learn',
    'Lesson',
    'Glossary',
  ];
  const reached = new Set([
    'src/store/sync/start.ts',
    ...screens.map((name) => `src/screens/${name}Screen.tsx`),
  ]);
  for (const file of reached)
    if (file !== 'src/store/sync/signedIn.ts') graph[file]!.forEach((next) => reached.add(next));
  expect([...reached].filter((file) => file.startsWith('src/api/')).sort()).toEqual([
    'src/api/connection.ts',
    'src/api/deadline.ts',
    'src/api/operations.ts',
  ]);
});
