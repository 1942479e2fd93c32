import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/** Writes a package that Firebase can deploy or emulate: the entry with `domain/` inside it, and its dependencies listed. */
export async function bundleFunctions(entry: string, folder: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile: join(folder, 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
  const manifest = JSON.parse(await readFile('functions/package.json', 'utf8')) as object;
  await writeFile(
    join(folder, 'package.json'),
    JSON.stringify({ ...manifest, main: 'index.js', engines: { node: '22' } }, null, 2),
  );
}
