import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, place, verdictOf } from '../../../dev/harness/service';
import { mailboxOf } from '../../../dev/server/adapters';
import type { User } from '../../../domain/account/records';
import type { PushSender } from '../../../domain/notices/push';
import { tokensOfGuest } from '../../../domain/notices/queries';
import { addDays, DAY, HOUR, japanDate } from '../../../domain/time';
import { HANDLERS } from '../../../functions/src/handlers';
import { MAX_DEVICES } from '../../../functions/src/notices/devices';
import { catchLoggedErrors } from '../../support/gateway';

let bar: Bar;
let staff: Member;
beforeAll(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
});
afterAll(() => bar.close());

const register = (guest: Member, id: string) =>
  guest.call('registerDevice', { deviceId: id, channelId: id, platform: 'ios' }).then(verdictOf);

async function guestWithPhone(profile: Partial<User> = {}) {
  const guest = await bar.member(profile.role ?? 'guest', profile);
  const id = randomUUID();
  await register(guest, id);
  const pushed = async () => (await mailboxOf(id).get()).docs.map((message) => message.get('title')).sort();
  return { ...guest, deviceId: id, pushed };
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

test('serving at once tells the guest once', async () => {
  const guest = await guestWithPhone();
  const { id: orderId, number } = await orderFor(guest);
  await staff.ok('serveAtOnce', { orderId });
  expect(await guest.pushed()).toEqual([`Order ${number} has been served`]);
});

test('staff are pushed a new order, a call and a guest’s cancellation, unless they switched that off', async () => {
  const [working, off, other, guest] = await Promise.all([
    guestWithPhone({ role: 'admin' }),
    guestWithPhone({ role: 'staff', notifyOrders: false }),
    guestWithPhone(),
    bar.member(),
  ]);
  // The server looks for new phones only now and then.
  bar.setClock(bar.now() + HOUR);
  const { id: orderId, number } = await orderFor(guest);
  await guest.ok('callStaff', { reason: 'water' });
  await guest.ok('cancelOrder', { orderId, reason: '' });
  expect(await working.pushed()).toEqual([
    'Aoi asks for water',
    `Aoi cancelled order ${number}`,
    `New order ${number}: Aoi`,
  ]);
  expect([await off.pushed(), await other.pushed()]).toEqual([[], []]);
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

test('a withdrawn notice keeps none of its words, even if it is sent again late', async () => {
  const notice = { id: randomUUID(), titleJa: '', titleEn: 'Party', bodyJa: '', bodyEn: 'Ring Mr Sato' };
  await staff.ok('publishNotice', notice);
  await staff.ok('withdrawNotice', { id: notice.id });
  await staff.ok('publishNotice', notice);
  expect(await bar.db.get('notices', notice.id)).toEqual({ id: notice.id, withdrawn: true });
});

test('an event that is moved or called off tells those who were coming, once each, though they want no news', async () => {
  const guests = await Promise.all([guestWithPhone({ locale: 'ja' }), guestWithPhone(), guestWithPhone()]);
  const event = { date: addDays(japanDate(bar.now()), 7), places: null };
  const notice = { id: randomUUID(), titleJa: '蔵元の夜', titleEn: 'Tasting', bodyJa: '7時から', bodyEn: '' };
  await staff.ok('publishNotice', { ...notice, event });
  for (const guest of guests.slice(0, 2)) await guest.ok('setComing', { noticeId: notice.id, coming: true });
  await staff.ok('publishNotice', { ...notice, bodyJa: '8時から', event });
  await atOnce(2, () =>
    staff.ok('publishNotice', { ...notice, event: { ...event, date: addDays(event.date, 1) } }),
  );
  await atOnce(2, () => staff.ok('withdrawNotice', { id: notice.id }));
  expect(await Promise.all(guests.map(({ pushed }) => pushed()))).toEqual([
    ['「蔵元の夜」の開催日が変わりました', '「蔵元の夜」は中止になりました'],
    ['“Tasting” has been called off', '“Tasting” has moved to another day'],
    [],
  ]);
  const profiles = await Promise.all(guests.map(({ userId }) => bar.db.get('users', userId)));
  expect(profiles.map((profile) => profile!.eventChanges?.map(({ kind }) => kind))).toEqual([
    ['calledOff'],
    ['calledOff'],
    undefined,
  ]);
});

test('a push names its guest, and stops once their phone has withdrawn, signed out as it is', async () => {
  const guest = await guestWithPhone();
  const { userId, deviceId } = guest;
  const { id: orderId } = await orderFor(guest);
  await bar.visitor.ok('withdrawDevice', { userId, deviceId: randomUUID() });
  await staff.ok('advanceOrder', { orderId, to: 'ready' });
  await bar.visitor.ok('withdrawDevice', { userId, deviceId });
  await staff.ok('advanceOrder', { orderId, to: 'served' });
  const { docs } = await mailboxOf(deviceId).get();
  expect(docs.map((message) => message.data())).toMatchObject([{ key: `order-${orderId}-ready`, userId }]);
});

test('devices past the limit are refused, until others have been silent for a month', async () => {
  const guest = await bar.member();
  const held = () => bar.db.list(tokensOfGuest({ userId: guest.userId }));
  const verdicts = await atOnce(MAX_DEVICES + 3, (index) => register(guest, `phone-${index}`));
  expect(verdicts.filter((verdict) => verdict === 'too_many_devices')).toHaveLength(3);
  expect(await register(guest, (await held())[0]!.channelId)).toBe('ok');
  expect(await held()).toHaveLength(MAX_DEVICES);

  bar.setClock(bar.now() + 30 * DAY);
  expect(await register(guest, 'new-phone')).toBe('ok');
  expect(await held()).toMatchObject([{ channelId: 'new-phone' }]);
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
