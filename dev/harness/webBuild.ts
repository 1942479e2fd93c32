import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { filesIn } from '../../scripts/files';
import { run } from '../../scripts/processes';

export const WEB_FOLDER = '.cache/web';

/** Makes Expo bundle `dev/app/index.ts` where it would bundle `index.js`. */
export const DEV_ENTRY = { EXPO_OVERRIDE_METRO_CONFIG: resolve('dev/metro.config.js') };

const SOURCES = [
  ...['App.tsx', 'public', 'src', 'domain', 'dev/app', 'dev/addresses.ts'],
  ...['app.json', 'babel.config.js', 'metro.config.js', 'dev/metro.config.js'],
  'node_modules/.package-lock.json',
];

function hashOfSources(): string {
  const hash = createHash('sha1');
  for (const file of SOURCES.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** A release build of the app for the browser, wired to the emulators. It is kept until a source changes. */
export async function exportWeb(
  folder: string,
  metroConfig = DEV_ENTRY.EXPO_OVERRIDE_METRO_CONFIG,
): Promise<void> {
  // Taken first, so that an edit made during the build leads to another.
  const stamp = `${folder}/${hashOfSources()}.built`;
  if (existsSync(stamp)) return;
  await run('node_modules/.bin/expo', ['export', '--platform', 'web', '--output-dir', folder], {
    env: { EXPO_OVERRIDE_METRO_CONFIG: resolve(metroConfig) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(stamp, '');
}

export default function buildWeb(): Promise<void> {
  return exportWeb(WEB_FOLDER);
}
