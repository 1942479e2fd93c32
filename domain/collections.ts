import type { AccountCollections } from './account/records';
import type { BarCollections } from './bar/records';
import type { CatalogueCollections } from './catalogue/records';
import type { CommunityCollections } from './community/records';
import type { Edition, Head } from './format';
import type { JournalCollections } from './journal/records';
import type { MenuCollections } from './menu/records';
import type { NoticeCollections } from './notices/records';
import type { OrderCollections } from './orders/records';
import type { TillCollections } from './till/records';
import type { VisitCollections } from './visits/records';

/** Every Firestore collection and the record it holds. */
type Collections = AccountCollections &
  BarCollections &
  CatalogueCollections &
  CommunityCollections &
  JournalCollections &
  MenuCollections &
  NoticeCollections &
  OrderCollections &
  TillCollections &
  VisitCollections & { edition: Edition; [HEAD]: Head };

export type CollectionName = keyof Collections;
export type RecordOf<Name extends CollectionName> = Collections[Name];

/** The id in a collection that holds one document, such as the menu. */
export const CURRENT = 'current';

/** Where format 1 put the head, and so where every later format must look for it. */
export const HEAD = 'ledger';

/** Every write stamps this field with the server's time, so that phones can ask for changes only. */
export const CHANGED_AT = 'changedAt';
