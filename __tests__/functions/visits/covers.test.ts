import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, cartOf, serve, verdictOf } from '../../../dev/harness/service';
import { addWares, cartFor, draftCover, lineOf } from '../../../dev/harness/wares';
import type { MenuItem } from '../../../domain/menu/records';
import { coversIn, isCoverAlone } from '../../../domain/orders/lines';
import { openOrdersOfVisit, ordersOfGuest } from '../../../domain/orders/queries';
import { DAY, japanInstant } from '../../../domain/time';
import { tracesOf } from '../../support/traces';

const FRIDAY = japanInstant('2027-01-08', '19:00');
const code = '482913';

let bar: Bar;
let staff: Member;
let guest: Member;
let glass: MenuItem;
beforeAll(async () => {
  bar = await openBar();
  bar.setClock(FRIDAY);
  [staff, { item: glass }] = await Promise.all([bar.member('staff'), bar.addSake({ stockMl: 9000 })]);
  await staff.ok('setPasscode', { passcodeId: randomUUID(), code, validFrom: 0, validTo: FRIDAY + 2 * DAY });
});
beforeEach(async () => {
  bar.setClock(FRIDAY);
  [guest] = await Promise.all([bar.member(), addWares(bar.db, draftCover())]);
});
afterAll(() => bar.close());

const checkIn = () => guest.ok('checkIn', { code });
const cart = () => cartFor(bar.db, guest.userId, lineOf(glass));
const order = async () => (await guest.ok('placeOrder', await cart())).order;
const count = (heads: number) => staff.call('setHeadCount', { holderId: guest.userId, heads });

/** How many covers each of the guest's standing orders carries. */
const covers = async () =>
  (await bar.db.list(ordersOfGuest({ userId: guest.userId })))
    .filter(({ status, writeOff }) => status !== 'cancelled' && !writeOff)
    .sort((a, b) => a.createdAt - b.createdAt || a.number - b.number)
    .map(({ lines }) => coversIn(lines));

test('the cover comes with the first order of each business day, however often the guest checks in', async () => {
  const visit = await checkIn();
  expect(await order()).toMatchObject({ subtotalJpy: 1300, totalJpy: 1430 });
  await order();
  await guest.ok('checkOut', { visitId: visit.id });
  await checkIn();
  await order();
  bar.setClock(FRIDAY + DAY);
  await checkIn();
  await order();
  expect(await covers()).toEqual([1, 0, 0, 1]);
});

test('a guest can neither leave it out, nor order it, nor pay it twice by racing', async () => {
  await checkIn();
  const ordered = await cartFor(bar.db, guest.userId, lineOf(draftCover()));
  expect(verdictOf(await guest.call('placeOrder', cartOf(glass)))).toBe('price_changed');
  expect(verdictOf(await guest.call('placeOrder', ordered))).toBe('invalid_input');
  await Promise.all((await atOnce(2, cart)).map((first) => guest.call('placeOrder', first)));
  expect(await covers()).toEqual([1]);
});

test('a guest who checked in before there was a cover is not charged it', async () => {
  await addWares(bar.db, draftCover({ onMenu: false }));
  await checkIn();
  await addWares(bar.db, draftCover());
  expect(await order()).toMatchObject({ totalJpy: 880 });
});

test('cancelling the first order moves the cover to the next, but not to another day’s', async () => {
  await checkIn();
  await guest.ok('cancelOrder', { orderId: (await order()).id, reason: '' });
  const second = await order();
  expect(await covers()).toEqual([1]);

  bar.setClock(FRIDAY + DAY);
  await checkIn();
  await order();
  await staff.ok('cancelOrder', { orderId: second.id, reason: 'Left over' });
  await order();
  expect(await covers()).toEqual([1, 0]);
});

test.each(['open', 'paid'])(
  'cancelling the first order beside another that is %s bills the cover alone, which only staff can waive',
  async (other) => {
    await checkIn();
    const [first, second] = [await order(), await serve(staff, await order())];
    if (other === 'paid') {
      const tenders = [{ method: 'cash', amountJpy: 880 } as const];
      await staff.ok('recordPayment', {
        paymentId: randomUUID(),
        orderIds: [second.id],
        tenders,
        leaving: false,
      });
    }
    await atOnce(2, () => guest.ok('cancelOrder', { orderId: first.id, reason: '' }));
    expect(await covers()).toEqual([0, 1]);

    const alone = (await bar.db.list(ordersOfGuest({ userId: guest.userId }))).find(isCoverAlone)!;
    expect(alone).toMatchObject({ status: 'in_preparation', totalJpy: 550 });
    expect(verdictOf(await guest.call('cancelOrder', { orderId: alone.id, reason: '' }))).toBe('forbidden');
    await staff.ok('cancelOrder', { orderId: alone.id, reason: 'Waived' });
    await order();
    expect(await covers()).toEqual([0, 0]);
  },
);

describe('writing off the order that carried it', () => {
  const writeOff = (orderId: string, keepCover: boolean) =>
    staff.ok('writeOff', { orderId, reason: 'Lost', keepCover });
  const undo = (orderId: string) => staff.ok('reinstateOrder', { orderId, reason: 'Mistake' });
  beforeEach(checkIn);

  test('for a spill keeps the cover on the bill, and only once if that is undone', async () => {
    const { id } = await serve(staff, await order());
    await atOnce(2, () => writeOff(id, true));
    await order();
    expect(await covers()).toEqual([1, 0]);
    expect(await bar.db.get('orders', id)).toMatchObject({ totalJpy: 880 });
    await undo(id);
    expect(await covers()).toEqual([0, 1, 0]);
  });

  test('for a walk-out loses the cover, until that is undone', async () => {
    const { id } = await serve(staff, await order());
    await writeOff(id, false);
    await order();
    expect(await covers()).toEqual([0]);
    await undo(id);
    expect(await covers()).toEqual([1, 0]);
  });

  test('never charges a cover that was on the house', async () => {
    await count(3);
    const { id, lines } = await serve(staff, await order());
    await staff.ok('setComp', { orderId: id, lineId: lines[1]!.id, compedQty: 1, reason: 'Regular' });
    await writeOff(id, true);
    expect(await covers()).toEqual([2]);
  });

  test('for a spill leaves a walk-in seated, for the glass to be poured again', async () => {
    const walkIn = { ...cartOf(glass), expectedTotalJpy: 1430, seat: null, served: true };
    const { id, visitId } = (await staff.ok('placeWalkInOrder', walkIn)).order;
    await writeOff(id, true);
    const again = await staff.ok('placeTabOrder', { ...cartOf(glass), holderId: visitId });
    expect(again.order.totalJpy).toBe(880);
  });
});

test.each<[string, number, () => Promise<unknown>, number]>([
  ['alone, before anything came, owes none', 1, async () => null, 0],
  ['after another glass came still owes their own', 1, async () => serve(staff, await order()), 1],
  ['leaves those of the friends who were counted with them', 3, async () => null, 2],
  ['leaves those of latecomers too', 1, () => count(3), 2],
])('of the covers, a guest who deletes their account %s', async (_, heads, meanwhile, owed) => {
  const { id: visitId } = await checkIn();
  await count(heads);
  await order();
  await meanwhile();
  await guest.ok('deleteAccount', {});
  const left = await bar.db.list(openOrdersOfVisit({ visitId, open: true }));
  expect(coversIn(left.flatMap(({ lines }) => lines))).toBe(owed);
  expect(await tracesOf(bar, guest.userId)).toEqual([]);
});

test('a guest whose friend did the ordering is billed it once, ready to pay', async () => {
  await checkIn();
  await atOnce(2, () => staff.ok('chargeCovers', { holderIds: [guest.userId, guest.userId] }));
  expect(await bar.db.list(ordersOfGuest({ userId: guest.userId }))).toMatchObject([
    { status: 'served', totalJpy: 550 },
  ]);
});

test('staff count heads before the first order, and latecomers are charged at once', async () => {
  await checkIn();
  await count(3);
  await order();
  await atOnce(2, () => count(5));
  await order();
  expect(await covers()).toEqual([3, 2, 0]);
  expect(verdictOf(await count(4))).toBe('cover_charged');
});

test('staff waive it beforehand, or take it off the bill for good', async () => {
  await checkIn();
  await count(0);
  await order();
  expect(await covers()).toEqual([0]);

  guest = await bar.member();
  await checkIn();
  await count(4);
  const first = await serve(staff, await order());
  await staff.ok('cutLine', { orderId: first.id, lineId: first.lines[1]!.id, qty: 3, reason: 'Miscounted' });
  await order();
  expect(await covers()).toEqual([3, 0]);
  expect(await bar.db.get('visits', guest.userId)).toMatchObject({ covers: { heads: 3, charged: 3 } });
});
