import type { CollectionName } from '../../domain/collections';
import { profile, type Who } from './world';

export const ACTIONS = ['get', 'list', 'listOwn', 'create', 'update', 'delete'] as const;

/** Who may do what to the owner's document. Whatever a row leaves out, nobody may do. */
export type Row = Partial<Record<(typeof ACTIONS)[number], Who[]>> & { document?: object; change?: object };

const MEMBERS: Who[] = ['owner', 'otherGuest', 'staff', 'demotedStaff', 'admin'];
const STAFF: Who[] = ['staff', 'admin'];
const OWNER: Who[] = ['owner'];

const serverOnly: Row = {};
const readBy = (readers: Who[]): Row => ({ get: readers, list: readers, listOwn: readers });
const readByOwner: Row = { get: OWNER, listOwn: OWNER };

export const TABLE: Record<CollectionName, Row> = {
  edition: readBy(MEMBERS),
  settings: readBy(MEMBERS),
  menu: readBy(MEMBERS),
  catalogue: readBy(MEMBERS),
  scores: readBy(MEMBERS),
  badgeDefs: readBy(MEMBERS),
  notices: readBy(MEMBERS),

  passcode: readBy(STAFF),
  cellar: readBy(STAFF),
  till: readBy(STAFF),
  visits: { ...readBy(STAFF), get: [...OWNER, ...STAFF] },
  orders: { ...readBy([...OWNER, ...STAFF]), list: STAFF },

  journals: readByOwner,
  users: { get: OWNER, update: OWNER, document: profile('guest'), change: { locale: 'ja' } },
  lists: {
    get: OWNER,
    create: OWNER,
    update: OWNER,
    document: { wantToTry: ['a'] },
    change: { blockedAuthors: ['b'] },
  },
  notebooks: {
    ...readByOwner,
    create: OWNER,
    update: OWNER,
    document: { userId: 'owner', notes: { glass: 'Melon' }, lastWritten: 'glass' },
    change: { notes: { glass: 'Pear' } },
  },

  breweries: serverOnly,
  catalogueSize: serverOnly,
  readings: serverOnly,
  challengeKey: serverOnly,
  checkInLocks: serverOnly,
  deviceTokens: serverOnly,
  communityPack: serverOnly,
  daySummaries: serverOnly,
  eventCounts: serverOnly,
  eventPlaces: serverOnly,
  kanpais: serverOnly,
  ledger: serverOnly,
  orderCounters: serverOnly,
  passkeys: serverOnly,
  payments: serverOnly,
  pendingCharges: serverOnly,
  photos: serverOnly,
  ratings: serverOnly,
  reports: serverOnly,
  reviewCounter: serverOnly,
  reviewers: serverOnly,
  reviewPacks: serverOnly,
  reviews: serverOnly,
  sakes: serverOnly,
  spentChallenges: serverOnly,
  stockEdits: serverOnly,
  tastings: serverOnly,
  tillEntries: serverOnly,
  wordFilter: serverOnly,
};
