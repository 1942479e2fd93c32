import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Every file beneath a folder, or the file itself. */
export const filesIn = (path: string): string[] =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];
