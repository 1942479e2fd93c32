import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { place } from '../../../dev/harness/service';
import { mailboxOf } from '../../../dev/server/adapters';
import type { User } from '../../../domain/account/records';
import type { PushSender } from '../../../domain/notices/push';
import { HANDLERS } from '../../../functions/src/handlers';
import { catchLoggedErrors } from '../../support/gateway';

let bar: Bar;
let staff: Member;
beforeAll(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
});
afterAll(() => bar.close());

async function guestWithPhone(profile: Partial<User> = {}) {
  const guest = await bar.member('guest', profile);
  const id = randomUUID();
  await bar.db.atomically((tx) =>
    tx.set('deviceTokens', id, { id, userId: guest.userId, channelId: id, platform: 'ios', updatedAt: 0 }),
  );
  const pushed = async () => (await mailboxOf(id).get()).docs.map((message) => message.get('title')).sort();
  return { ...guest, pushed };
}

async function orderFor(guest: Member) {
  const [{ item }] = await Promise.all([bar.addSake(), bar.seat(guest)]);
  return place(guest, item);
}

test('each transition is pushed once, in the guest’s language', async () => {
  const guest = await guestWithPhone({ locale: 'ja' });
  const [served, cancelled] = [await orderFor(guest), await orderFor(guest)];
  for (const to of ['ready', 'ready', 'served'] as const)
    await staff.ok('advanceOrder', { orderId: served.id, to });
  await staff.ok('cancelOrder', { orderId: cancelled.id, reason: 'Corked' });

  expect(await guest.pushed()).toEqual([
    'ご注文1番のご用意ができました',
    'ご注文1番をお出ししました',
    'ご注文2番はキャンセルされました',
  ]);
});

test('a guest who switched order updates off is sent none', async () => {
  const guest = await guestWithPhone({ notifyOrders: false });
  await staff.ok('advanceOrder', { orderId: (await orderFor(guest)).id, to: 'ready' });
  expect(await guest.pushed()).toEqual([]);
});

test('a notice reaches only those who opted in, once, in the language that exists', async () => {
  const [keen, usual] = await Promise.all([guestWithPhone({ notifyContent: true }), guestWithPhone()]);
  const notice = { id: randomUUID(), titleJa: '新酒入荷', titleEn: '', bodyJa: '本日から', bodyEn: '' };
  await staff.ok('publishNotice', notice);
  await staff.ok('publishNotice', notice);
  expect([await keen.pushed(), await usual.pushed()]).toEqual([['新酒入荷'], []]);
});

test('a notice corrected after a lost reply takes the correction, and is not pushed again', async () => {
  const keen = await guestWithPhone({ notifyContent: true });
  const notice = { id: randomUUID(), titleJa: '', titleEn: 'Tasting', bodyJa: '', bodyEn: 'On Friday' };
  await staff.ok('publishNotice', notice);
  await staff.ok('publishNotice', { ...notice, bodyEn: 'On Saturday' });
  expect(await bar.db.get('notices', notice.id)).toMatchObject({ bodyEn: 'On Saturday' });
  expect(await keen.pushed()).toEqual(['Tasting']);
});

test.each<[string, PushSender['send']]>([
  ['fails', () => Promise.reject(new Error('The push service is down'))],
  ['never answers', () => new Promise(() => undefined)],
])('an order still advances when the channel %s', async (_, behaviour) => {
  const { id: orderId } = await orderFor(await guestWithPhone());
  catchLoggedErrors();
  const send = jest.fn(behaviour);
  const services = { ...bar, clock: bar.now, site: { url: '', androidCertSha256: [] }, pushSender: { send } };
  await HANDLERS.advanceOrder({ orderId, to: 'ready' }, { userId: staff.userId, role: 'staff' }, services);

  expect(send).toHaveBeenCalledTimes(1);
  expect(await bar.db.get('orders', orderId)).toMatchObject({ status: 'ready' });
});
