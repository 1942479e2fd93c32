import * as logger from 'firebase-functions/logger';
import { usersInRole } from '../../../domain/account/queries';
import type { User } from '../../../domain/account/records';
import type { Locale } from '../../../domain/language';
import { chunksOf } from '../../../domain/lists';
import { alertMessage, type Alert } from '../../../domain/notices/alerts';
import { eventChangeMessage, noticeMessage, orderMessage } from '../../../domain/notices/messages';
import type { PushMessage, PushSender } from '../../../domain/notices/push';
import { guestsWantingNotices, tokensOfGuest } from '../../../domain/notices/queries';
import type { EventChange, DeviceToken, Notice } from '../../../domain/notices/records';
import type { Order } from '../../../domain/orders/records';
import { MAX_ALTERNATIVES } from '../../../domain/query';
import { MINUTE, SECOND } from '../../../domain/time';
import type { Services } from '../core/services';
import type { Digest, Reader, Transaction } from '../database';
import { insist, within } from '../database/patience';

/** How long a reply waits for a push service that has stopped answering. */
const SEND_PATIENCE = 2 * SECOND;
/** Less than the phone waits, so that staff are never told that a published notice failed. */
const NOTICE_PATIENCE = 90 * SECOND;
export const GUESTS_PER_PAGE = 300;
const MOST_REMEMBERED = 5000;

type Wording = (locale: Locale) => PushMessage;

/**
 * A repeated request announces again, since the process that stored the first may have died before it could. Each
 * process sends a message once, and a phone shows it once, by its key.
 */
const announced = new Map<string, Promise<void>>();

function once(word: Wording, announce: () => Promise<void>): Promise<void> {
  const { key } = word('en');
  if (announced.size >= MOST_REMEMBERED) announced.clear();
  const announcing = announced.get(key)?.catch(announce) ?? announce();
  announced.set(key, announcing);
  return announcing;
}

interface Phone {
  userId: string;
  locale: Locale;
  channelId: string;
}

async function phonesOf(db: Reader, people: User[]): Promise<Phone[]> {
  const phones: Phone[] = [];
  for (const some of chunksOf(people, MAX_ALTERNATIVES)) {
    const tokens = await insist(() => db.list(tokensOfGuest({ userId: some.map(({ id }) => id) })));
    for (const { id: userId, locale } of some) {
      for (const { channelId } of tokens.filter((token) => token.userId === userId))
        phones.push({ userId, locale, channelId });
    }
  }
  return phones;
}

async function tell(sender: PushSender, phones: Phone[], word: Wording): Promise<void> {
  const send = ({ userId, locale, channelId }: Phone) => sender.send(channelId, { ...word(locale), userId });
  await Promise.all(phones.map((phone) => within(SEND_PATIENCE, send(phone)).catch(logger.error)));
}

/** Kept for a while, so that telling the staff adds no reads to each order. */
const STAFF_PHONES: Digest<Phone[]> = {
  lifetime: 2 * MINUTE,
  async read(db) {
    const staff = await db.list(usersInRole({ role: ['staff', 'admin'] }));
    return phonesOf(
      db,
      staff.filter(({ notifyOrders }) => notifyOrders),
    );
  },
};

export function announceAlert(tx: Transaction, { db, clock, pushSender }: Services, alert: Alert): void {
  if (!pushSender) return;
  const word: Wording = (locale) => alertMessage(alert, locale);
  tx.afterCommit(() =>
    once(word, async () => tell(pushSender, await db.recall(STAFF_PHONES, clock()), word)),
  );
}

/** Pushes an order's status to its guest once it is stored, and a guest's cancellation to the staff. */
export function announceOrder(tx: Transaction, services: Services, order: Order): void {
  if (order.cancellationUnseenBy === 'staff') announceAlert(tx, services, { kind: 'cancellation', order });
  const { db, clock, pushSender } = services;
  const { userId } = order;
  if (!pushSender || !userId) return;
  const word: Wording = (locale) => orderMessage(order, locale);
  tx.afterCommit(() =>
    once(word, async () => {
      // Most guests use a browser and have no token, which the memory soon knows. The commit has just shown it true.
      const memory = await db.remembered({ now: clock() });
      const tokens = await memory.readFeed(tokensOfGuest({ userId }), null);
      const guest = tokens.length > 0 ? await db.get('users', userId) : undefined;
      if (!guest?.notifyOrders) return;
      const phones = tokens.map(({ record }) => ({ ...(record as DeviceToken), locale: guest.locale }));
      await tell(pushSender, phones, word);
    }),
  );
}

/** They asked for their places, so this is no news that they must opt in to. */
export function announceEventChange(
  tx: Transaction,
  { db, pushSender }: Services,
  change: EventChange,
  guests: User[],
): void {
  if (!pushSender) return;
  const wanting = guests.filter(({ notifyOrders }) => notifyOrders);
  tx.afterCommit(async () =>
    tell(pushSender, await phonesOf(db, wanting), (locale) => eventChangeMessage(change, locale)),
  );
}

/** A page of guests at a time, so that memory and the calls to Firestore do not grow with their number. */
export function announceNotice(tx: Transaction, { db, pushSender }: Services, notice: Notice): void {
  if (!pushSender) return;
  const word: Wording = (locale) => noticeMessage(notice, locale);
  const tellFrom = async (after?: [id: string]): Promise<void> => {
    const page = guestsWantingNotices({ notifyContent: true }, { after, limit: GUESTS_PER_PAGE });
    const guests = await insist(() => db.list({ ...page, sort: { __name__: 'asc' } }));
    await tell(pushSender, await phonesOf(db, guests), word);
    const last = guests[GUESTS_PER_PAGE - 1];
    if (last) return tellFrom([last.id]);
  };
  tx.afterCommit(() =>
    within(
      NOTICE_PATIENCE,
      once(word, () => tellFrom()),
    ),
  );
}
