import { openBar, type Bar, type Member } from '../../../dev/harness';
import { place, serve, servingsLeft, verdictOf } from '../../../dev/harness/service';
import type { MenuItem } from '../../../domain/menu/records';
import type { Order } from '../../../domain/orders/records';
import { journalOf } from '../../support/journal';

let bar: Bar;
let staff: Member;
let guest: Member;
let item: MenuItem;
let order: Order;

const stored = () => bar.db.get('orders', order.id);
const history = () => journalOf(bar).historyOf(guest);
const advance = (to: 'ready' | 'served', by = staff) =>
  by.call('advanceOrder', { orderId: order.id, to }).then(verdictOf);
const cancel = (by: Member, reason = '') =>
  by.call('cancelOrder', { orderId: order.id, reason }).then(verdictOf);
const writeOff = (reason: string) => staff.call('writeOff', { orderId: order.id, reason }).then(verdictOf);

beforeAll(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
});
beforeEach(async () => {
  [guest, { item }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(guest);
  order = await place(guest, [item, 2]);
});
afterAll(() => bar.close());

test('an order cannot skip Ready or go back, and serving it twice records it once', async () => {
  expect(await advance('served')).toBe('order_not_ready');
  await serve(staff, order);
  const served = await stored();
  expect(served).toMatchObject({ status: 'served', open: true, servedAt: expect.any(Number) });

  expect([await advance('ready'), await advance('served')]).toEqual(['ok', 'ok']);
  expect(await stored()).toEqual(served);
  expect(await history()).toMatchObject([{ type: 'served', orderLineId: order.lines[0]!.id }]);
});

test('a guest cancels their own order, and its stock returns even to a sake now off the menu', async () => {
  await staff.ok('setOnMenu', { sakeId: item.sakeId, onMenu: false });
  expect([await cancel(guest), await cancel(guest)]).toEqual(['ok', 'ok']);
  expect(await stored()).toMatchObject({ status: 'cancelled', cancelReason: null, open: false });
  expect(await servingsLeft(bar, item)).toBe(10);
  expect(await advance('ready')).toBe('order_cancelled');
});

test('staff must say why they cancel', async () => {
  expect([await cancel(staff), await cancel(staff, 'Corked')]).toEqual(['reason_required', 'ok']);
  expect(await stored()).toMatchObject({ cancelReason: 'Corked' });
});

test('serving at once passes through Ready, and a repeat changes nothing', async () => {
  await staff.ok('serveAtOnce', { orderId: order.id });
  const served = (await stored())!;
  expect(served).toMatchObject({ status: 'served', readyAt: served.servedAt, servedAt: expect.any(Number) });
  await staff.ok('serveAtOnce', { orderId: order.id });
  expect(await stored()).toEqual(served);
  expect(await history()).toHaveLength(1);
});

test.each(['guest', 'staff'] as const)(
  'a cancellation stays news to the %s side until that side dismisses it',
  async (side) => {
    const [told, canceller] = side === 'guest' ? [guest, staff] : [staff, guest];
    const dismiss = (by: Member) => by.call('dismissCancellation', { orderId: order.id, side });
    await cancel(canceller, 'Corked');
    expect((await dismiss(canceller)).ok).toBe(false);
    expect(await stored()).toMatchObject({ cancellationUnseenBy: side });
    await dismiss(told);
    expect(await stored()).toMatchObject({ cancellationUnseenBy: null });
  },
);

test('what staff cancel as run out does not go back on sale, and a guest cannot say that it has', async () => {
  const input = { orderId: order.id, reason: 'We’ve run out', soldOutIds: [item.sakeId] };
  expect(verdictOf(await guest.call('cancelOrder', input))).toBe('forbidden');
  await staff.ok('cancelOrder', input);
  expect(await servingsLeft(bar, item)).toBe(0);
});

test('what a guest’s cancellation put back on sale can be marked sold out', async () => {
  await cancel(guest);
  await staff.ok('markSoldOut', { soldOutIds: [item.sakeId] });
  expect(await servingsLeft(bar, item)).toBe(0);
});

test('nobody cancels an order that is Ready', async () => {
  await advance('ready');
  expect([await cancel(guest), await cancel(staff, 'Late')]).toEqual([
    'too_late_to_cancel',
    'too_late_to_cancel',
  ]);
  expect(await servingsLeft(bar, item)).toBe(8);
});

test('neither another guest nor demoted staff can touch an order', async () => {
  const [other, demoted] = await Promise.all([bar.member(), bar.member('staff', { role: 'guest' })]);
  for (const outsider of [other, demoted]) {
    expect([await cancel(outsider, 'Why not'), await advance('ready', outsider)]).toEqual([
      'not_found',
      'forbidden',
    ]);
  }
  expect(await stored()).toEqual(order);
});

test('a spilt Ready order is written off once: it keeps its status, and stock and history stay as they were', async () => {
  expect(await writeOff('Too soon')).toBe('order_not_ready');
  await advance('ready');
  expect([await writeOff('Spilt'), await writeOff('Again')]).toEqual(['ok', 'ok']);

  expect(await stored()).toMatchObject({
    status: 'ready',
    open: false,
    writeOff: { reason: 'Spilt', by: 1 },
  });
  expect(await advance('served')).toBe('order_written_off');
  expect([await servingsLeft(bar, item), await history()]).toEqual([8, []]);
});
