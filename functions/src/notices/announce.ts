import { setTimeout as pause } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import { noticeMessage, orderMessage } from '../../../domain/notices/messages';
import type { PushMessage, PushSender } from '../../../domain/notices/push';
import { guestsWantingNotices, tokensOfGuest } from '../../../domain/notices/queries';
import type { Notice } from '../../../domain/notices/records';
import type { Order } from '../../../domain/orders/records';
import { SECOND } from '../../../domain/time';
import type { Services } from '../core/services';
import type { Reader, Transaction } from '../database';

// How long a reply waits for a push service that has stopped answering.
const ORDER_PATIENCE = 2 * SECOND;
const NOTICE_PATIENCE = 10 * SECOND;

const atMost = (patience: number, work: Promise<unknown>) =>
  Promise.race([work, pause(patience, null, { ref: false })]);

async function tell(db: Reader, sender: PushSender, userId: string, message: PushMessage): Promise<void> {
  const tokens = await db.list(tokensOfGuest({ userId }));
  await Promise.all(
    tokens.map(({ channelId }) => sender.send(channelId, { ...message, userId }).catch(logger.error)),
  );
}

/** Pushes an order's new status to its guest once the change is stored. */
export function announceOrder(tx: Transaction, { db, pushSender }: Services, order: Order): void {
  const { userId } = order;
  if (!pushSender || !userId) return;
  tx.afterCommit(async () => {
    const guest = await db.get('users', userId);
    if (guest?.notifyOrders)
      await atMost(ORDER_PATIENCE, tell(db, pushSender, userId, orderMessage(order, guest.locale)));
  });
}

export function announceNotice(tx: Transaction, { db, pushSender }: Services, notice: Notice): void {
  if (!pushSender) return;
  tx.afterCommit(async () => {
    const guests = await db.list(guestsWantingNotices({ notifyContent: true }));
    const telling = guests.map((guest) =>
      tell(db, pushSender, guest.id, noticeMessage(notice, guest.locale)),
    );
    await atMost(NOTICE_PATIENCE, Promise.all(telling));
  });
}
