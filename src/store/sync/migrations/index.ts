import { nameByArea } from './2/areas';
import { listCartSakes } from './2/cart';
import { followTheAccount } from './2/journal';
import type { Migration } from './types';

/** By the format that each leads to; a format that changes nothing stored needs none. A released one is never changed. */
export const MIGRATIONS: Record<number, Migration[]> = { 2: [nameByArea, followTheAccount, listCartSakes] };
