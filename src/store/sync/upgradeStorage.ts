import { FORMAT } from '../../../domain/format';
import { formatPrefix, keysUnder, readEntry, removeEntries, writeEntry } from './entries';
import { feedPrefix } from './FeedCache';
import { MIGRATIONS } from './migrations';
import type { Slices } from './migrations/types';

const KEY = /^mokkiri\/v(\d+)\/(shared\/|account\/([^/]+)\/)/;

/** What an earlier build stored for everyone, or for one account. */
interface OldScope {
  format: number;
  /** What its keys begin with, then and now. */
  from: string;
  to: string;
  userId: string | undefined;
}

async function oldScopes(): Promise<OldScope[]> {
  const scopes = new Map<string, OldScope>();
  for (const key of await keysUnder('')) {
    const [from, format, scope, userId] = KEY.exec(key) ?? [];
    if (from && Number(format) < FORMAT)
      scopes.set(from, { format: Number(format), from, to: formatPrefix(FORMAT) + scope, userId });
  }
  return [...scopes.values()].sort((a, b) => b.format - a.format);
}

async function readMigrated({ format, from, userId }: OldScope): Promise<Slices> {
  let entries: Slices = {};
  for (const key of await keysUnder(from)) entries[key.slice(from.length)] = await readEntry(key);
  if (!userId) return entries;
  for (let next = format + 1; next <= FORMAT; next++)
    for (const migrate of MIGRATIONS[next] ?? []) entries = migrate(entries, userId);
  return entries;
}

/**
 * An entry may be here already, if a move was interrupted or an old tab wrote after it. That one stays, and gains any
 * unsent edits that it lacks.
 */
async function writeBeneath(key: string, moved: { edits?: object }): Promise<boolean> {
  const held: typeof moved | undefined = await readEntry(key);
  const edits = moved.edits && { edits: { ...moved.edits, ...held?.edits } };
  return writeEntry(key, { ...(held ?? moved), ...edits });
}

/** Brings what earlier builds stored to today's format. Caches are dropped; the rest goes only once its copy is safe. */
export async function upgradeStorage(): Promise<void> {
  const scopes = await oldScopes();
  for (const { from } of scopes) await removeEntries(feedPrefix(from));
  for (const scope of scopes) {
    const written = await Promise.all(
      Object.entries(await readMigrated(scope)).map(
        async ([name, entry]) => !entry || writeBeneath(scope.to + name, entry),
      ),
    );
    if (written.every(Boolean)) await removeEntries(scope.from);
  }
}
