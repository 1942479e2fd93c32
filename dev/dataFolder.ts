import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Advice } from '../scripts/processes';

export const isExport = (folder: string): boolean =>
  existsSync(join(folder, 'firebase-export-metadata.json'));

function visibleFilesIn(folder: string): string[] {
  try {
    mkdirSync(folder, { recursive: true });
    return readdirSync(folder).filter((name) => !name.startsWith('.'));
  } catch (error) {
    throw new Advice(`A bar cannot be kept in "${folder}": ${(error as Error).message}`);
  }
}

/** False for a new folder. One that is unfit for a bar is refused now, before a night's work depends on it. */
export function holdsBar(folder: string): boolean {
  if (visibleFilesIn(folder).length === 0) return false;
  if (isExport(folder)) return true;
  throw new Advice(`${folder} holds other files. Give --data a new folder, or an export of the emulators.`);
}

interface Account {
  localId: string;
  /** Its tokens from before this second are revoked. */
  validSince?: string;
}

export function accountsIn(folder: string): Account[] {
  const file = join(folder, 'auth_export/accounts.json');
  if (!existsSync(file)) return [];
  return (JSON.parse(readFileSync(file, 'utf8')) as { users?: Account[] }).users ?? [];
}

/** Replaces the bar in the folder, only once the whole copy has arrived, and leaves any other file alone. */
export function keepExport(exported: string, folder: string): void {
  const arriving = join(folder, '.saving');
  const remove = (path: string) => rmSync(path, { recursive: true, force: true });
  remove(arriving);
  cpSync(exported, arriving, { recursive: true });
  for (const name of readdirSync(arriving)) {
    remove(join(folder, name));
    renameSync(join(arriving, name), join(folder, name));
  }
  remove(arriving);
}
