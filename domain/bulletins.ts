import type { CollectionName } from './collections';

/** These change a few times a week, so phones keep no listener on them. */
const SELDOM_CHANGED: readonly string[] = [
  'settings',
  'badgeDefs',
  'catalogue',
  'notices',
] satisfies CollectionName[];

const MOVED_BY_A_SALE = ['stockServings', 'stockMl', 'stock', 'openedAt'];

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

function differsBeyondStock(before: unknown, after: unknown): boolean {
  if (before === after) return false;
  if (!isFields(before) || !isFields(after)) return true;
  return Object.keys({ ...before, ...after }).some(
    (field) => !MOVED_BY_A_SALE.includes(field) && differsBeyondStock(before[field], after[field]),
  );
}

/** Whether every phone must be told of this write. Its commit then rewrites the edition, which all of them hear. */
export const isBulletin = (
  collection: string,
  before: object | undefined,
  after: object | undefined,
): boolean =>
  SELDOM_CHANGED.includes(collection) || (collection === 'menu' && differsBeyondStock(before, after));
