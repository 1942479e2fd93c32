import Papa from 'papaparse';
import type { TestCaller } from '../../dev/harness';
import { readDay } from '../../dev/harness/till';
import { bottleLink, photoLink } from '../../domain/catalogue/links';
import type { FeedName, FeedRecord } from '../../domain/feeds';
import { newestFirst } from '../../domain/journal/rows';
import { standingsOf } from '../../domain/journal/standings';
import type { Locale } from '../../domain/language';
import { byId } from '../../domain/lists';
import type { Order } from '../../domain/orders/records';
import { describeLine, describeTotals } from '../../src/utils/orderText';
import { describeReceipt } from '../../src/utils/receiptText';
import { textsIn } from '../support/texts';

// Reads today's product into the shape of format-1/shown.json. When a record changes shape, these change with it.

const SITE_URL = 'https://bar.example';

async function feedOf<Name extends FeedName>(member: TestCaller, feed: Name) {
  const [delivery] = await member.ok('poll', { positions: [{ feed, cursor: 0 }] });
  return delivery!.records as Record<string, FeedRecord<Name>>;
}

const listOf = async <Name extends FeedName>(member: TestCaller, feed: Name) =>
  Object.values(await feedOf(member, feed));

const billOf = (order: Order, locale: Locale) => {
  const { before, total } = describeTotals(order, textsIn(locale));
  const [subtotal, tax] = before.map(({ value }) => value);
  return {
    lines: order.lines.map((line) => {
      const { name, serving, amount } = describeLine(line, textsIn(locale), locale);
      return { name, serving, amount };
    }),
    subtotal,
    tax,
    total: total.value,
  };
};

export const orderView = (order: Order) => ({
  id: order.id,
  businessDay: order.businessDay,
  number: order.number,
  guest: order.guestName,
  seat: order.seat,
  walkIn: order.walkIn,
  status: order.status,
  payment: order.paymentStatus,
  atCounter: order.counterRequestedAt !== null,
  note: order.note,
  cancelReason: order.cancelReason,
  writeOffReason: order.writeOff?.reason ?? null,
  ...billOf(order, 'en'),
});

export function receiptView(order: Order, locale: Locale) {
  if (!order.receipt) return null;
  const receipt = describeReceipt(order, order.receipt, textsIn(locale), locale);
  return {
    orderId: order.id,
    locale,
    kind: receipt.kind,
    issuer: receipt.issuer,
    issuerDetails: receipt.issuerDetails,
    facts: receipt.facts.map(({ value }) => value),
    ...billOf(order, locale),
    ratedTotal: receipt.ratedTotal.value,
    paidStamp: receipt.paidStamp?.date,
    refundStamp: receipt.refundStamp?.date ?? null,
  };
}

const rowsOf = ({ base64 }: { base64: string }) =>
  Papa.parse<Record<string, string>>(Buffer.from(base64, 'base64').toString(), { header: true }).data;

export const monthRows = async (admin: TestCaller, month: string, locale: Locale) =>
  rowsOf(await admin.ok('monthReport', { month, locale }));

export const catalogueRows = async (staff: TestCaller) =>
  rowsOf(await staff.ok('exportCatalogue', { locale: 'en' }));

export async function sakeViews(staff: TestCaller) {
  const [packs, scorePacks, [menu], cellar] = await Promise.all([
    listOf(staff, 'catalogue'),
    listOf(staff, 'scores'),
    listOf(staff, 'menu'),
    feedOf(staff, 'cellar'),
  ]);
  const scores = Object.assign({}, ...scorePacks.map(({ sakes }) => sakes));
  const views = packs
    .flatMap(({ sakes }) => sakes)
    .map(({ id, nameJa, nameEn, archived, qrToken, photoId }) => {
      const offer = menu!.offers[id] ?? cellar[id];
      return {
        id,
        nameJa,
        nameEn,
        archived,
        link: bottleLink(SITE_URL, qrToken),
        photo: photoId && photoLink(SITE_URL, photoId),
        average: scores[id]?.ratingAvg ?? 0,
        ratings: scores[id]?.ratingCount ?? 0,
        onMenu: offer?.onMenu ?? false,
        mlLeft: offer?.stockMl ?? null,
        sizes: (offer?.items ?? []).map((item) => ({
          ml: item.servingMl,
          priceJpy: item.priceJpy,
          left: item.stockServings,
        })),
      };
    });
  return byId(views);
}

export async function journalView(guest: TestCaller) {
  const [pages, notebook, [defs], [lists]] = await Promise.all([
    listOf(guest, 'journal'),
    listOf(guest, 'notebook'),
    listOf(guest, 'badgeDefs'),
    listOf(guest, 'lists'),
  ]);
  const ratings = pages.flatMap((page) => Object.values(page.ratings));
  const history = pages.flatMap((page) => Object.values(page.entries));
  const progress = pages.find((page) => page.progress)?.progress;
  const notes = Object.assign({}, ...notebook.map((page) => page.notes));
  return {
    ratings: ratings
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .map(({ sakeId, stars, text, hidden, blockedWord, updatedAt }) => ({
        sakeId,
        stars,
        text,
        hidden,
        blockedWord,
        at: updatedAt,
      })),
    history: history.sort(newestFirst).map(({ id, sakeId, type, serving, businessDay, at }) => ({
      sakeId,
      type,
      serving,
      businessDay,
      at,
      note: notes[id] ?? '',
    })),
    badges: (progress ? standingsOf(progress, defs!.badges) : [])
      .filter(({ count }) => count > 0)
      .map(({ badge, count, earnedAt }) => ({
        title: badge.titleEn,
        count,
        goal: badge.threshold,
        earnedAt,
      })),
    wantToTry: lists?.wantToTry ?? [],
    blocked: lists?.blockedAuthors ?? [],
  };
}

export async function memberView(guest: TestCaller) {
  const [[profile], [visit], orders, passkeys] = await Promise.all([
    listOf(guest, 'profile'),
    listOf(guest, 'visit'),
    listOf(guest, 'orders'),
    guest.ok('listPasskeys', {}),
  ]);
  const { displayName, locale, notifyOrders, notifyContent } = profile!;
  return {
    displayName,
    locale,
    notifyOrders,
    notifyContent,
    seat: visit?.seat ?? null,
    calls: visit?.calls ?? [],
    passkeys,
    orderIds: orders.map(({ id }) => id).sort(),
  };
}

/** The orders placed on that business day, oldest first. */
export async function ordersOn(staff: TestCaller, businessDay: string): Promise<Order[]> {
  const { orders } = await readDay(staff, businessDay);
  return orders.filter((order) => order.businessDay === businessDay).sort((a, b) => a.number - b.number);
}

export async function closingView(staff: TestCaller, businessDay: string) {
  const { report, settledLater } = await readDay(staff, businessDay);
  return { ...report, bestSellers: report.sellers, settledLater };
}

export const reviewViews = async (reader: TestCaller, sakeId: string) =>
  (await reader.ok('sakeReviews', { sakeId, order: 'newest', after: null })).reviews;

export const moderationView = async (staff: TestCaller) => ({
  moderation: (await staff.ok('reviewsToModerate', { view: 'all', after: null })).reviews,
  filteredWords: await staff.ok('filteredWords', {}),
});

export const barView = async (admin: TestCaller) => ({
  settings: (await listOf(admin, 'settings'))[0],
  notices: (await listOf(admin, 'notices'))
    .filter((notice) => !notice.withdrawn)
    .sort((a, b) => b.publishedAt - a.publishedAt),
  staff: await admin.ok('listStaff', {}),
});

export const openOrderIds = async (staff: TestCaller) =>
  (await listOf(staff, 'board')).map(({ id }) => id).sort();

export const smallestServing = async (guest: TestCaller, sakeId: string) =>
  (await listOf(guest, 'menu'))[0]!.offers[sakeId]!.items[0]!;
