import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { run } from '../../scripts/processes';

export const WEB_FOLDER = '.cache/web';

/** Makes Expo bundle `dev/app/index.ts` where it would bundle `index.js`. */
export const DEV_ENTRY = { EXPO_OVERRIDE_METRO_CONFIG: resolve('dev/metro.config.js') };

const SOURCES = ['App.tsx', 'package-lock.json', 'metro.config.js', 'public', 'src', 'domain', 'dev/app'];

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside);
}

/** A release build of the app for the browser, wired to the emulators. It is kept until a source changes. */
export async function exportWeb(folder: string, ...flags: string[]): Promise<void> {
  const page = `${folder}/index.html`;
  if (existsSync(page) && SOURCES.every((source) => lastChange(source) < lastChange(page))) return;
  await run('npx', ['expo', 'export', '--platform', 'web', ...flags, '--output-dir', folder], {
    env: DEV_ENTRY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export default function buildWeb(): Promise<void> {
  return exportWeb(WEB_FOLDER, '--no-minify');
}
