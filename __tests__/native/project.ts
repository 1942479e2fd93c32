import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { dependencies } from '../../package.json';

export const ROOT = join(__dirname, '../..');

export const exists = (path: string) => existsSync(resolve(ROOT, path));
export const read = (path: string) => readFileSync(resolve(ROOT, path), 'utf8');
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]!);

export const runNode = (script: string, ...args: string[]) =>
  execFileSync(process.execPath, [script, ...args], { cwd: ROOT, encoding: 'utf8' });

export const NATIVE_LIBRARIES = Object.keys(dependencies).filter((name) =>
  exists(`node_modules/${name}/android`),
);

export function pngHeader(path: string) {
  const bytes = readFileSync(resolve(ROOT, path));
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), alpha: (bytes[25]! & 4) !== 0 };
}
