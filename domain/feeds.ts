import { hasRole, type Role } from './account/records';
import { allCataloguePacks } from './catalogue/queries';
import { CURRENT, type CollectionName, type RecordOf } from './collections';
import type { StoredDocument } from './documents';
import { allScorePacks, journalOfGuest, notebookOfGuest } from './journal/queries';
import { wholeCellar } from './menu/queries';
import { allNotices } from './notices/queries';
import { returns, type OperationTable } from './operation';
import { ORDERS_PER_PAGE } from './orders/operations';
import {
  newestOrdersOfGuest,
  openOrders,
  openOrdersOfGuest,
  ordersOfGuest,
  unseenCancellations,
} from './orders/queries';
import type { Query } from './query';
import { choice, id, instant, list, shape } from './schema';
import type { Instant } from './time';
import { visitsByEnd } from './visits/queries';

export interface FeedReader {
  userId: string;
  now: Instant;
}

export type FeedSource = Query | { collection: CollectionName; id: string };

export interface Feed {
  role: Role;
  /** `changes` fetches only what was written since the phone's cursor, so its documents are never deleted. */
  fetch: 'whole' | 'changes';
  /** Where the phone stores it: once for everyone, per account, or not at all. */
  keep: 'shared' | 'personal' | 'never';
  /** When it has a listener. With none, it is polled at launch and after each bulletin. */
  listen: 'always' | 'on_screen' | 'never';
  /** Its owner writes it directly, unknown to the server. */
  ownerWrites?: boolean;
  /** Each document holds many records, so few of them are sent or stored together. */
  packed?: boolean;
  source: (reader: FeedReader) => FeedSource;
  /** A new phone polls for these in place of the whole past, and listens from there. */
  beginning?: (reader: FeedReader) => { latest: Query; unfinished: Query };
}

const current =
  <Name extends CollectionName>(collection: Name) =>
  () => ({ collection, id: CURRENT });
const own =
  <Name extends CollectionName>(collection: Name) =>
  ({ userId }: FeedReader) => ({ collection, id: userId });

const shared = { role: 'guest', keep: 'shared', listen: 'never' } as const;
const personal = { role: 'guest', keep: 'personal', listen: 'always' } as const;
const staff = { role: 'staff', keep: 'never', listen: 'always' } as const;

/** All that a phone watches. The listeners and the polling fallback both read this table. */
export const FEEDS = {
  // First, so that a phone hears of a new format before any record in it.
  edition: { ...shared, listen: 'always', fetch: 'whole', source: current('edition') },
  settings: { ...shared, fetch: 'whole', source: current('settings') },
  menu: { ...shared, listen: 'on_screen', fetch: 'whole', source: current('menu') },
  badgeDefs: { ...shared, fetch: 'whole', source: current('badgeDefs') },
  catalogue: { ...shared, fetch: 'changes', packed: true, source: () => allCataloguePacks({}) },
  scores: { ...shared, listen: 'on_screen', fetch: 'changes', source: () => allScorePacks({}) },
  notices: { ...shared, fetch: 'changes', source: () => allNotices({}) },

  profile: { ...personal, ownerWrites: true, fetch: 'whole', source: own('users') },
  visit: { ...personal, fetch: 'whole', source: own('visits') },
  lists: { ...personal, listen: 'on_screen', ownerWrites: true, fetch: 'whole', source: own('lists') },
  orders: {
    ...personal,
    fetch: 'changes',
    source: ({ userId }) => ordersOfGuest({ userId }),
    beginning: ({ userId }) => ({
      latest: newestOrdersOfGuest({ userId }, { limit: ORDERS_PER_PAGE }),
      unfinished: openOrdersOfGuest({ userId, open: true }),
    }),
  },
  journal: {
    ...personal,
    listen: 'on_screen',
    fetch: 'changes',
    packed: true,
    source: ({ userId }) => journalOfGuest({ userId }),
  },
  notebook: {
    ...personal,
    listen: 'on_screen',
    ownerWrites: true,
    fetch: 'changes',
    packed: true,
    source: ({ userId }) => notebookOfGuest({ userId }),
  },

  board: { ...staff, fetch: 'whole', source: () => openOrders({ open: true }) },
  cancellations: {
    ...staff,
    fetch: 'whole',
    source: () => unseenCancellations({ cancellationUnseenBy: 'staff' }),
  },
  floor: { ...staff, fetch: 'whole', source: ({ now }) => visitsByEnd({}, { after: [now] }) },
  passcode: { ...staff, fetch: 'whole', source: current('passcode') },
  till: { ...staff, listen: 'on_screen', fetch: 'whole', source: current('till') },
  cellar: { ...staff, keep: 'personal', fetch: 'changes', source: () => wholeCellar({}) },
} satisfies Record<string, Feed>;

export type FeedName = keyof typeof FEEDS;
export type FeedRecord<Name extends FeedName> = RecordOf<
  ReturnType<(typeof FEEDS)[Name]['source']>['collection']
>;

export const FEED_NAMES = Object.keys(FEEDS) as FeedName[];

export const feedsFor = (role: Role): FeedName[] =>
  FEED_NAMES.filter((name) => hasRole(role, FEEDS[name].role));

/** How far a phone has read a feed: the time of the latest write that it holds. */
export interface FeedPosition {
  feed: FeedName;
  cursor: Instant;
  /** Set while pages remain. A page can end within one commit: this is the last id held of the next millisecond's. */
  afterId?: string;
}

export interface FeedDelivery extends FeedPosition {
  records: Record<string, object>;
  /** The phone holds this feed's one document as it is, so it is not sent again. */
  unchanged?: true;
}

export function toDelivery({ feed, cursor }: FeedPosition, documents: StoredDocument[]): FeedDelivery {
  return {
    feed,
    cursor: documents.reduce((latest, { changedAt }) => Math.max(latest, changedAt), cursor),
    records: Object.fromEntries(documents.map(({ id, record }) => [id, record])),
  };
}

export const feedOperations = {
  /** Does nothing and costs nothing; like every reply, its own carries the server's time. */
  ping: { access: 'anyone', input: shape({}), result: returns() },
  poll: {
    access: 'guest',
    input: shape({
      positions: list(
        shape({ feed: choice(FEED_NAMES), cursor: instant(), afterId: id().optional() }),
        1,
        FEED_NAMES.length,
      ),
      /** Marks a routine poll, which most often costs no read: the latest write that the phone knows of. */
      heard: instant().optional(),
    }),
    result: returns<FeedDelivery[]>(),
  },
} satisfies OperationTable;
