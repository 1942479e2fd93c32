import { randomUUID } from 'node:crypto';
import { CURRENT, HEAD } from '../../../domain/collections';
import { FORMAT, type Head } from '../../../domain/format';
import type { Transaction } from './types';

/** A database with no head is new, and so in today's format. */
export function formatOf(head: Head | undefined): number {
  const format = head ? (head.format ?? 1) : FORMAT;
  if (format > FORMAT)
    throw new Error(`The database is in format ${format}, newer than this release's ${FORMAT}.`);
  return format;
}

/** Makes every phone drop its caches, and fetch again once no upgrade is under way. */
export function startEdition(tx: Transaction, { upgrading = false } = {}): void {
  tx.set('edition', CURRENT, { id: randomUUID(), format: FORMAT, upgrading });
}

/** Records that everything is in today's format. */
export function stampFormat(tx: Transaction): void {
  tx.set(HEAD, CURRENT, { format: FORMAT });
  startEdition(tx);
}
