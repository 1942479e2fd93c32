import * as logger from 'firebase-functions/logger';
import type { User } from '../../../domain/account/records';
import type { Locale } from '../../../domain/language';
import { chunksOf } from '../../../domain/lists';
import { noticeMessage, orderMessage } from '../../../domain/notices/messages';
import type { PushMessage, PushSender } from '../../../domain/notices/push';
import { guestsWantingNotices, tokensOfGuest } from '../../../domain/notices/queries';
import type { Notice } from '../../../domain/notices/records';
import type { Order } from '../../../domain/orders/records';
import { MAX_ALTERNATIVES } from '../../../domain/query';
import { SECOND } from '../../../domain/time';
import type { Services } from '../core/services';
import type { Reader, Transaction } from '../database';
import { insist, within } from '../database/patience';

/** How long a reply waits for a push service that has stopped answering. */
const SEND_PATIENCE = 2 * SECOND;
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

async function tell(db: Reader, sender: PushSender, guests: User[], word: Wording): Promise<void> {
  const sending: Promise<void>[] = [];
  for (const some of chunksOf(guests, MAX_ALTERNATIVES)) {
    const tokens = await insist(() => db.list(tokensOfGuest({ userId: some.map(({ id }) => id) })));
    for (const { id: userId, locale } of some) {
      const message = { ...word(locale), userId };
      for (const { channelId } of tokens.filter((token) => token.userId === userId))
        sending.push(within(SEND_PATIENCE, sender.send(channelId, message)).catch(logger.error));
    }
  }
  await Promise.all(sending);
}

/** Pushes an order's status to its guest once it is stored. */
export function announceOrder(tx: Transaction, { db, pushSender }: Services, order: Order): void {
  const { userId } = order;
  if (!pushSender || !userId) return;
  const word: Wording = (locale) => orderMessage(order, locale);
  tx.afterCommit(() =>
    once(word, async () => {
      const guest = await db.get('users', userId);
      if (guest?.notifyOrders) await tell(db, pushSender, [guest], word);
    }),
  );
}

/** A page of guests at a time, so that memory and the calls to Firestore do not grow with their number. */
export function announceNotice(tx: Transaction, { db, pushSender }: Services, notice: Notice): void {
  if (!pushSender) return;
  const word: Wording = (locale) => noticeMessage(notice, locale);
  const tellFrom = async (after?: [id: string]): Promise<void> => {
    const page = guestsWantingNotices({ notifyContent: true }, { after, limit: GUESTS_PER_PAGE });
    const guests = await insist(() => db.list({ ...page, sort: { __name__: 'asc' } }));
    await tell(db, pushSender, guests, word);
    const last = guests[GUESTS_PER_PAGE - 1];
    if (last) return tellFrom([last.id]);
  };
  tx.afterCommit(() => once(word, () => tellFrom()));
}
