import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, context, type BuildContext, type BuildOptions } from 'esbuild';

/** Another test's server may be reading the file, and the emulator reloads at every write. */
async function writeIfChanged(path: string, text: string): Promise<void> {
  if (text !== (await readFile(path, 'utf8').catch(() => null))) await writeFile(path, text);
}

const optionsFor = (entry: string, folder: string): BuildOptions => ({
  entryPoints: [entry],
  outfile: join(folder, 'index.js'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  write: false,
  plugins: [
    {
      name: 'write',
      setup: (builds) =>
        builds.onEnd(async ({ outputFiles = [] }) => {
          for (const { path, text } of outputFiles) await writeIfChanged(path, text);
        }),
    },
  ],
});

/** Writes a package that Firebase can deploy or emulate: the entry with `domain/` inside it, and its dependencies listed. */
export async function bundleFunctions(entry: string, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await build(optionsFor(entry, folder));
  const manifest = JSON.parse(await readFile('functions/package.json', 'utf8')) as object;
  await writeIfChanged(
    join(folder, 'package.json'),
    JSON.stringify({ ...manifest, main: 'index.js', engines: { node: '22' } }, null, 2),
  );
}

/** Bundles now, and again whenever a source is saved. A save that does not compile is reported, and changes nothing. */
export async function watchFunctions(entry: string, folder: string): Promise<BuildContext> {
  await bundleFunctions(entry, folder);
  const watcher = await context(optionsFor(entry, folder));
  await watcher.watch();
  return watcher;
}
