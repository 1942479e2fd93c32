import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { run } from '../processes';
import { associationFiles } from './associations';
import type { ReleaseSettings } from './settings';

export const compress = promisify(brotliCompress);

/** Cloud Functions compresses nothing, and doing it once here beats doing it for every guest. */
export async function compressLargeFiles(folder: string): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|ttf|wasm)$/.test(name));
  await Promise.all(
    files
      .map((name) => join(folder, name))
      .map(async (file) => writeFile(`${file}.br`, await compress(await readFile(file)))),
  );
}

export async function buildSite(folder: string, settings: ReleaseSettings): Promise<void> {
  await run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder]);

  const page = join(folder, 'index.html');
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  const block = `<script id="settings" type="application/json">${json}</script>`;
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</head>', () => `${block}</head>`),
  );

  await mkdir(join(folder, '.well-known'));
  for (const [name, content] of associationFiles(settings)) {
    await writeFile(join(folder, '.well-known', name), JSON.stringify(content));
  }
  await compressLargeFiles(folder);
}
