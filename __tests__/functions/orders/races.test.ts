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
import { japanInstant } from '../../../domain/time';

// Consecutive calls go to different server processes.

let bar: Bar;
let guests: Member[];
let guest: Member;
let haru: Member;
let ken: Member;

beforeAll(async () => {
  bar = await openBar({ processes: 3 });
  bar.setClock(japanInstant('2027-01-08', '19:00'));
  [guests, haru, ken] = await Promise.all([
    atOnce(30, () => bar.member()),
    bar.member('staff'),
    bar.member('staff'),
  ]);
  await Promise.all(guests.map((member) => bar.seat(member)));
  guest = guests[0]!;
});
afterAll(() => bar.close());

test('of 30 guests who order the last glass at once, one gets it and 29 are told its name', async () => {
  const { item } = await bar.addSake({ items: [{ stockServings: 1 }] });
  const outcomes = await Promise.all(guests.map((member) => member.call('placeOrder', cartOf(item))));
  const told = outcomes.flatMap((outcome) => (outcome.ok ? [] : [outcome.refusal.details?.namesEn]));
  expect(told).toEqual(Array(29).fill('Yukiakari Nama 90 ml'));
  expect(await servingsLeft(bar, item)).toBe(0);
});

test('one order sent to every process at once is placed once', async () => {
  const { item } = await bar.addSake();
  const cart = cartOf(item);
  const placements = await atOnce(6, () => guest.ok('placeOrder', cart));
  expect(placements.filter(({ repeated }) => !repeated)).toHaveLength(1);
  expect(await servingsLeft(bar, item)).toBe(9);
});

test('when guest and staff cancel at once, stock returns once', async () => {
  const { item } = await bar.addSake();
  const { id: orderId } = await place(guest, [item, 3]);
  await Promise.all([
    guest.ok('cancelOrder', { orderId, reason: '' }),
    haru.ok('cancelOrder', { orderId, reason: 'Asked' }),
  ]);
  expect(await servingsLeft(bar, item)).toBe(10);
});

test('when a cancel races Ready, one of them wins and the stock agrees', async () => {
  const { item } = await bar.addSake();
  const endings = await atOnce(6, async (index) => {
    const { id: orderId } = await place(guests[index]!, item);
    const verdicts = await Promise.all([
      guests[index]!.call('cancelOrder', { orderId, reason: '' }).then(verdictOf),
      haru.call('advanceOrder', { orderId, to: 'ready' }).then(verdictOf),
    ]);
    const status = (await bar.db.get('orders', orderId))?.status;
    expect(verdicts).toEqual(status === 'ready' ? ['too_late_to_cancel', 'ok'] : ['ok', 'order_cancelled']);
    return status;
  });
  expect(await servingsLeft(bar, item)).toBe(10 - endings.filter((status) => status === 'ready').length);
});

test('two bartenders tapping Ready leave the order Ready, not Served', async () => {
  const { id: orderId } = await place(guest, (await bar.addSake()).item);
  await Promise.all([haru, ken].map((staff) => staff.ok('advanceOrder', { orderId, to: 'ready' })));
  expect(await bar.db.get('orders', orderId)).toMatchObject({ status: 'ready', servedAt: null });
});

test('of two bartenders taking the same bill, one is told that it is paid', async () => {
  const order = await serve(haru, await place(guest, (await bar.addSake()).item));
  const outcomes = await Promise.all(
    [haru, ken].map((staff) => staff.call('recordPayment', paymentFor([order]))),
  );
  expect(outcomes.map(verdictOf).sort()).toEqual(['already_paid', 'ok']);
});

test('200 orders across three processes are numbered 1 to 200, each once', async () => {
  bar.setClock(japanInstant('2027-01-07', '19:00'));
  const { item } = await bar.addSake({ items: [{ stockServings: 200 }] });
  const orders = await atOnce(200, (index) => place(guests[index % guests.length]!, item));
  const numbers = orders.map(({ number }) => number).sort((a, b) => a - b);
  expect(numbers).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
  expect(await servingsLeft(bar, item)).toBe(0);
});
