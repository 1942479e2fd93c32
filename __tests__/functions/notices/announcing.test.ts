import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { place } from '../../../dev/harness/service';
import type { PushSender } from '../../../domain/notices/push';
import { HANDLERS } from '../../../functions/src/handlers';
import { GUESTS_PER_PAGE } from '../../../functions/src/notices/announce';
import { instanceOn } from '../../support/gateway';

let bar: Bar;
let staff: Member;
beforeAll(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
});
afterAll(() => bar.close());

const phoneOf = (userId: string) =>
  ({ id: userId, userId, channelId: `phone of ${userId}`, platform: 'ios', updatedAt: 0 }) as const;
const asStaff = () => ({ userId: staff.userId, role: 'staff' }) as const;
const instanceWith = (send: PushSender['send']) => ({ ...instanceOn(bar), pushSender: { send } });

test('when a process dies between storing Ready and pushing it, the retry pushes it, once', async () => {
  const [guest, { item }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(guest);
  await bar.db.atomically((tx) => tx.set('deviceTokens', guest.userId, phoneOf(guest.userId)));
  const ready = { orderId: (await place(guest, item)).id, to: 'ready' } as const;
  // With no sender, this instance stores and says nothing.
  await HANDLERS.advanceOrder(ready, asStaff(), instanceOn(bar));

  const send = jest.fn().mockResolvedValue(undefined);
  await Promise.all([1, 2].map(() => HANDLERS.advanceOrder(ready, asStaff(), instanceWith(send))));
  expect(send.mock.calls.map(([, { title }]) => title)).toEqual(['Order 1 is ready']);
});

test('a notice reaches each of many guests once, with no more than a page of them in hand', async () => {
  const user = (await bar.db.get('users', staff.userId))!;
  const ids = Array.from({ length: 2 * GUESTS_PER_PAGE + 1 }, () => randomUUID());
  await bar.db.atomically((tx) => {
    for (const id of ids) {
      tx.set('users', id, { ...user, id, role: 'guest', notifyContent: true });
      tx.set('deviceTokens', id, phoneOf(id));
    }
  });

  const told: unknown[] = [];
  const inHand = { now: 0, most: 0 };
  const send: PushSender['send'] = async (channelId, { userId }) => {
    inHand.most = Math.max(inHand.most, ++inHand.now);
    await pause(500);
    inHand.now--;
    if (channelId === `phone of ${userId}`) told.push(userId);
  };
  const notice = { id: randomUUID(), titleJa: '新酒', titleEn: '', bodyJa: '本日から', bodyEn: '' };
  await HANDLERS.publishNotice(notice, asStaff(), instanceWith(send));
  expect(told.sort()).toEqual(ids.sort());
  expect(inHand.most).toBeLessThanOrEqual(GUESTS_PER_PAGE);
});

test('a process that never pushed a notice pushes its retry, and not its edit', async () => {
  const guest = await bar.member('guest', { notifyContent: true });
  await bar.db.atomically((tx) => tx.set('deviceTokens', guest.userId, phoneOf(guest.userId)));
  const notice = { id: randomUUID(), titleJa: '試飲会', titleEn: '', bodyJa: '7時から', bodyEn: '' };
  await HANDLERS.publishNotice(notice, asStaff(), instanceOn(bar));

  const send = jest.fn().mockResolvedValue(undefined);
  await HANDLERS.publishNotice({ ...notice, bodyJa: '8時から', quiet: true }, asStaff(), instanceWith(send));
  expect(send).not.toHaveBeenCalled();
  await HANDLERS.publishNotice(notice, asStaff(), instanceWith(send));
  expect(send).toHaveBeenCalledWith(`phone of ${guest.userId}`, expect.anything());
});
