import { openBar, type Bar, type Member } from '../../../dev/harness';
import {
  atOnce,
  cartOf,
  paymentFor,
  place,
  serve,
  servingsLeft,
  verdictOf,
} from '../../../dev/harness/service';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import type { MenuItem } from '../../../domain/menu/records';
import { japanInstant, MINUTE } from '../../../domain/time';
import { readSettings } from '../../../functions/src/bar/settings';

const NOW = japanInstant('2027-01-08', '19:00');
const seats = ['Counter 1', 'Counter 2', 'Table 1'];

let bar: Bar;
let staff: Member;
let guest: Member;
let item: MenuItem;

const visit = async (holderId = guest.userId) => (await bar.db.get('visits', holderId))!;
const walkIn = async (seat: string) => (await staff.ok('placeWalkInOrder', { ...cartOf(item), seat })).order;

beforeAll(async () => {
  bar = await openBar({ settings: { seats } });
  staff = await bar.member('staff');
});
beforeEach(async () => {
  bar.setClock(NOW, { frozen: true });
  [guest, { item }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(guest, 'Counter 1');
});
afterAll(() => bar.close());

describe('seats', () => {
  test('must be chosen from the list before ordering', async () => {
    await bar.seat(guest, null);
    expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('seat_required');
    expect(verdictOf(await guest.call('chooseSeat', { seat: 'Roof' }))).toBe('unknown_seat');
    await guest.ok('chooseSeat', { seat: 'Table 1' });
    expect(await place(guest, item)).toMatchObject({ seat: 'Table 1' });
  });

  test('change on open orders when a guest is moved, and not on settled ones', async () => {
    const [settled, open] = [await serve(staff, await place(guest, item)), await place(guest, item)];
    await staff.ok('recordPayment', paymentFor([settled]));
    await staff.ok('moveGuest', { holderId: guest.userId, seat: 'Table 1' });
    expect(await bar.db.get('orders', open.id)).toMatchObject({ seat: 'Table 1' });
    expect(await bar.db.get('orders', settled.id)).toMatchObject({ seat: 'Counter 1' });
  });

  test('change on an order from before the guest checked out and in again', async () => {
    const earlier = await place(guest, item);
    await bar.seat(guest, null);
    await guest.ok('chooseSeat', { seat: 'Table 1' });
    expect(await bar.db.get('orders', earlier.id)).toMatchObject({ seat: 'Table 1' });
  });

  test('are set by an admin alone', async () => {
    const settings = { ...DEFAULT_SETTINGS, name: '升や', seats: [...seats, '小上がり'] };
    expect(verdictOf(await staff.call('saveSettings', settings))).toBe('forbidden');
    await (await bar.member('admin')).ok('saveSettings', settings);
    expect(await readSettings(bar.db)).toEqual(settings);
  });
});

test('ending a visit stops new orders and calls, while serving, the bill and paying go on', async () => {
  const order = await place(guest, item);
  await staff.ok('endVisit', { holderId: guest.userId, visitId: order.visitId });
  expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('no_visit');
  expect(verdictOf(await guest.call('callStaff', { reason: 'water' }))).toBe('no_visit');

  await serve(staff, order);
  await guest.ok('callStaff', { reason: 'bill' });
  await staff.ok('recordPayment', paymentFor([order]));
  expect(await bar.db.get('orders', order.id)).toMatchObject({
    counterRequestedAt: NOW,
    paymentStatus: 'paid',
  });
});

describe('calling staff', () => {
  test('makes one call of repeated taps, shows the answer, and is raised anew by asking again', async () => {
    await atOnce(3, () => guest.ok('callStaff', { reason: 'water' }));
    await staff.ok('answerCall', { holderId: guest.userId, reason: 'water' });
    expect((await visit()).calls).toEqual([{ reason: 'water', calledAt: NOW, answeredAt: NOW }]);

    bar.setClock(NOW + MINUTE, { frozen: true });
    await guest.ok('callStaff', { reason: 'water' });
    expect((await visit()).calls).toEqual([{ reason: 'water', calledAt: NOW + MINUTE, answeredAt: null }]);
  });

  test('for the bill flags the tab for the counter, until that call is withdrawn', async () => {
    const { id } = await serve(staff, await place(guest, item));
    for (const reason of ['bill', 'water'] as const) await guest.ok('callStaff', { reason });
    await guest.ok('withdrawCall', { reason: 'water' });
    expect(await bar.db.get('orders', id)).toMatchObject({ counterRequestedAt: NOW });
    await guest.ok('withdrawCall', { reason: 'bill' });
    expect(await bar.db.get('orders', id)).toMatchObject({ counterRequestedAt: null });
    expect((await visit()).calls).toEqual([]);
  });

  test.each(['this visit', 'an earlier visit'])(
    'for the bill lasts until all of %s is settled',
    async (when) => {
      const orders = await atOnce(2, async () => serve(staff, await place(guest, item)));
      if (when === 'an earlier visit') await bar.seat(guest, 'Counter 1');
      await guest.ok('callStaff', { reason: 'bill' });
      await staff.ok('recordPayment', paymentFor(orders.slice(0, 1)));
      expect((await visit()).calls).toMatchObject([{ reason: 'bill' }]);
      await staff.ok('recordPayment', paymentFor(orders.slice(1)));
      expect((await visit()).calls).toEqual([]);
    },
  );
});

describe('a walk-in', () => {
  test("shares the guests' numbers and stock, keeps one tab, and frees the seat on paying", async () => {
    const { number } = await place(guest, item);
    const first = await walkIn('Counter 1');
    const rounds = [
      first,
      (await staff.ok('placeTabOrder', { ...cartOf(item), holderId: first.visitId })).order,
    ];
    expect(new Set(rounds.map((order) => order.number))).toEqual(new Set([number + 1, number + 2]));
    const { visitId } = rounds[0]!;
    expect(rounds[1]).toMatchObject({ walkIn: true, userId: null, visitId });
    expect(await servingsLeft(bar, item)).toBe(7);

    await staff.ok(
      'recordPayment',
      paymentFor(await Promise.all(rounds.map((order) => serve(staff, order)))),
    );
    expect([(await visit(visitId)).status, (await visit()).status]).toEqual(['ended', 'active']);
  });

  test('never joins the tab of whoever is or was at that seat, which stays open', async () => {
    const unpaid = await walkIn('Counter 2');
    expect((await walkIn('Counter 2')).visitId).not.toBe(unpaid.visitId);
    expect(await bar.db.get('orders', unpaid.id)).toMatchObject({ open: true });
  });
});
