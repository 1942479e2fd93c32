import { resolve } from 'node:path';
import { build } from 'esbuild';

/** What each file imports. */
type Graph = Record<string, string[]>;

/** As a bundler sees it, so imports of types alone do not count. */
async function graphFrom(entry: string, twins: string[], { atLaunch = false } = {}): Promise<Graph> {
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
      imports
        .filter(({ external, kind }) => (atLaunch ? kind !== 'dynamic-import' : !external))
        .map(({ path }) => path),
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

test('a first visit in a browser brings no console, language, lesson, decoder or heavy library', async () => {
  const graph = await graphFrom('index.js', ['.web'], { atLaunch: true });
  const reachedFrom = (root: string) => {
    const reached = new Set([root]);
    for (const file of reached) graph[file]?.forEach((next) => reached.add(next));
    return [...reached];
  };
  const imported = new Set(Object.values(graph).flat());
  const inChunks = Object.keys(graph)
    .filter((file) => !imported.has(file))
    .flatMap(reachedFrom);
  // Expo sends whatever two chunks share to every visitor.
  const shared = inChunks.filter((file, index) => inChunks.indexOf(file) !== index);
  const sent = [...new Set([...reachedFrom('index.js'), ...shared])];

  const heavy =
    /^(firebase|@sentry|barcode-detector|qrcode|react-native-(reanimated|gesture|view-shot))|screens\/staff|i18n\/(en|ja)|learn\/lessons/;
  expect(inChunks).toEqual(expect.arrayContaining(['firebase/firestore', 'src/i18n/ja/index.ts']));
  expect(sent).toContain('src/components/orders/cart/AddToCartSheet.tsx');
  expect(sent.filter((file) => heavy.test(file))).toEqual([]);
});
