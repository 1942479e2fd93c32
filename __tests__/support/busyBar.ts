import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import { firstPage } from '../../domain/journal/pages';
import { applyEdit } from '../../domain/journal/ratings';
import { byId } from '../../domain/lists';
import type { OperationName, ResultOf } from '../../domain/operations';
import { dayReportOf } from '../../domain/till/report';
import { HOUR } from '../../domain/time';
import { identityRenewed } from '../../src/store/account/session';
import { selectVisit } from '../../src/store/visits/ownVisit';
import { CATALOGUE, SAKES } from './catalogue';
import { addToCart, storeAtBar } from './menu';
import { FRIDAY_EVENING as at, placedOrder, served } from './orders';
import { deliver, USER_ID as userId } from './renderScreen';
import { paidBill } from './till';

const sakeId = 'dassai';
const businessDay = '2027-01-08';
const author = { id: 'author-ren', name: 'Ren' };
const admin = { userId, role: 'admin', email: 'aoi@example.com', emailVerified: false } as const;

const settings = {
  ...DEFAULT_SETTINGS,
  name: '酒亭 もっきり',
  contact: '03-1234-5678',
  seats: ['Counter 1', 'Table 2'],
  weeklyHours: DEFAULT_SETTINGS.weeklyHours.map((_, day) =>
    day ? { opens: '18:00', closes: '01:00' } : null,
  ),
};

const bill = paidBill([placedOrder({ number: 1, sakeId })], { issuer: settings });
const orders = [
  ...bill.orders,
  served(placedOrder({ number: 2, sakeId })),
  placedOrder({ number: 3, sakeId }),
];
const review = {
  id: 'review',
  author,
  sakeId,
  stars: 4,
  text: 'Like a pear.',
  date: businessDay,
  kanpaiCount: 0,
};

/** Route parameters that name this bar's records. */
export const BUSY_BAR_IDS = {
  sakeId,
  businessDay,
  qrToken: SAKES[sakeId]!.qrToken,
  breweryId: 'yamaguchi',
  orderId: orders[0]!.id,
  paymentId: bill.payment.id,
  authorId: author.id,
  noticeId: 'notice',
};

export const BUSY_BAR_REPLIES: { [Name in OperationName]?: ResultOf<Name> } = {
  resumeAccount: 'new',
  wordQuestions: [
    { word: '雪灯', reading: '', answered: false, example: '雪灯 生酒', names: 2, onMenu: true },
  ],
  listPasskeys: [{ id: 'key', platform: 'ios', createdAt: at, lastUsedAt: null }],
  listStaff: [{ ...admin, displayName: 'Aoi', memberCode: 'A1B2C3' }],
  communityFeed: { reviews: [{ ...review, raised: false }], next: null },
  reviewer: { name: author.name, line: { id: 'line', text: 'Warm sake, always.', hidden: false } },
  reviewsToModerate: {
    reviews: [
      {
        ...review,
        hidden: false,
        withdrawn: false,
        doubtfulWord: null,
        reports: { abuse: 0, privacy: 0, spam: 1, other: 0 },
      },
    ],
    next: null,
  },
  attendance: { taken: 3, coming: true },
  filteredWords: ['spam'],
  paymentReceipt: bill,
  dayBooks: { businessDay, cursor: at, orders, entries: bill.entries, summary: null },
  salesReport: [dayReportOf(businessDay, bill.entries, orders)],
};

/** The store of an admin who is also drinking tonight, with something in every feed that a screen reads. */
export function busyBarStore() {
  const store = storeAtBar({ [sakeId]: {}, kokuryu: { stockMl: 720 } });
  const visit = selectVisit(store.getState())!;
  const calling = { ...visit, calls: [{ reason: 'water' as const, calledAt: Date.now(), answeredAt: null }] };
  store.dispatch(identityRenewed(admin));
  addToCart(store, sakeId);
  deliver(store, {
    settings: { current: settings },
    catalogue: { pack: CATALOGUE },
    scores: {
      pack: {
        sakes: {
          [sakeId]: {
            ratingAvg: 4.5,
            ratingCount: 2,
            spread: [0, 0, 0, 1, 1],
            words: { melon: 2 },
            revision: 1,
          },
        },
      },
    },
    notices: byId([
      {
        id: 'notice',
        titleJa: '新酒入荷',
        titleEn: '',
        bodyJa: '今夜から。',
        bodyEn: '',
        event: { date: '2099-01-15', places: 12 },
        publishedAt: at,
        withdrawn: false,
      },
    ]),
    profile: byId([
      {
        id: userId,
        authSubject: userId,
        authorId: 'author-aoi',
        displayName: 'Aoi',
        nameKeys: [],
        birthDate: '1990-04-23',
        role: 'admin',
        locale: 'en',
        notifyOrders: true,
        notifyContent: false,
        termsAcceptedAt: null,
        createdAt: at,
        deletedAt: null,
      },
    ]),
    visit: { [userId]: calling },
    floor: { [userId]: calling },
    orders: byId(orders),
    board: byId(orders.filter(({ open }) => open)),
    journal: {
      [userId]: {
        ...firstPage(userId),
        entries: byId([
          {
            id: 'glass',
            userId,
            sakeId,
            type: 'served',
            orderLineId: 'line',
            serving: { servingMl: 90, qty: 1 },
            businessDay,
            at,
          },
        ]),
        ratings: {
          [sakeId]: applyEdit(undefined, { userId, sakeId, stars: 5, words: ['melon'], editedAt: at }, at),
        },
      },
    },
    notebook: { [userId]: { userId, notes: { glass: 'With grilled mackerel.' } } },
    lists: { [userId]: { wantToTry: ['kokuryu'], blockedAuthors: ['author-kai'] } },
    passcode: {
      current: { id: 'code', code: '482913', validFrom: at, validTo: at + HOUR, createdBy: userId },
    },
    badgeDefs: {},
    cellar: {},
  });
  return store;
}
