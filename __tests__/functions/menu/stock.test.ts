import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { draftOffer } from '../../../dev/harness/sakes';
import { atOnce, cartOf, place, servingsLeft, verdictOf } from '../../../dev/harness/service';
import { MAX_MENU_SAKES, MAX_SERVING_SIZES, withServings } from '../../../domain/menu/offers';
import type { MenuItem } from '../../../domain/menu/records';
import { readMenu, readOffer, writeOffers } from '../../../functions/src/menu/offers';

let bar: Bar;
let staff: Member;
let guest: Member;

const edit = ({ id, sakeId }: MenuItem, delta: number, expected: number | null = null) => ({
  editId: randomUUID(),
  sakeId,
  menuItemId: id,
  delta,
  expected,
});
const toggle = ({ sakeId }: MenuItem, onMenu: boolean) =>
  staff.call('setOnMenu', { sakeId, onMenu }).then(verdictOf);

beforeAll(async () => {
  bar = await openBar();
  [staff, guest] = await Promise.all([bar.member('staff'), bar.member()]);
  await bar.seat(guest);
});
afterAll(() => bar.close());

test('a bottle is open from its first pour, until staff open another or restock after the last glass', async () => {
  const { item } = await bar.addSake({ stockMl: 270 });
  const { sakeId } = item;
  const openedAt = async () => (await readOffer(bar.db, sakeId))!.openedAt;
  const { createdAt } = await place(guest, item);
  await place(guest, item);
  expect(await openedAt()).toBe(createdAt);
  await staff.ok('openBottle', { editId: randomUUID(), sakeId });
  expect(await openedAt()).toBeGreaterThan(createdAt);
  await place(guest, item);
  await staff.ok('adjustStock', { ...edit(item, 720), menuItemId: null });
  expect(await openedAt()).toBeNull();
});

test('a house pick, and the day a sake was first listed, outlast a night off the menu', async () => {
  const { item } = await bar.addSake({ onMenu: false });
  await toggle(item, true);
  await staff.ok('setHousePick', { sakeId: item.sakeId, housePick: true });
  const listed = await readOffer(bar.db, item.sakeId);
  expect(listed).toMatchObject({ housePick: true, listedAt: expect.any(Number) });
  for (const onMenu of [false, true]) await toggle(item, onMenu);
  expect(await readOffer(bar.db, item.sakeId)).toEqual(listed);
});

test('a delivery sent three times, beside a sale, is added once', async () => {
  const { item } = await bar.addSake();
  const delivery = edit(item, 20);
  await Promise.all([place(guest, [item, 2]), atOnce(2, () => staff.ok('adjustStock', delivery))]);
  await staff.ok('adjustStock', delivery);
  expect(await servingsLeft(bar, item)).toBe(28);
});

test('a count typed before a sale is refused, and applies once it starts from the new figure', async () => {
  const { item } = await bar.addSake({ items: [{ stockServings: 5 }] });
  await place(guest, [item, 2]);
  expect(verdictOf(await staff.call('adjustStock', edit(item, 1, 5)))).toBe('stock_changed');
  expect(await servingsLeft(bar, item)).toBe(3);
  await staff.ok('adjustStock', edit(item, 1, 3));
  expect(await servingsLeft(bar, item)).toBe(4);
});

describe('an open bottle', () => {
  const items = [{ servingMl: 60 }, { servingMl: 90 }, { servingMl: 180 }];
  const levels = async (sakeId: string) => {
    const offer = (await readOffer(bar.db, sakeId))!;
    return [offer.stockMl, ...offer.items.map((item) => item.stockServings)];
  };

  test('with 200 ml left refuses 180 ml and 90 ml together', async () => {
    const { offer } = await bar.addSake({ stockMl: 200, items });
    expect(verdictOf(await guest.call('placeOrder', cartOf(...offer.items.slice(1))))).toBe('sold_out');
    expect(await levels(offer.sakeId)).toEqual([200, 3, 2, 1]);
  });

  test('is shared by every size through sales, a new bottle and a cancel', async () => {
    const { offer, item } = await bar.addSake({ items });
    await staff.ok('setStockUnit', { editId: randomUUID(), sakeId: offer.sakeId, stockMl: 1800 });
    const order = await place(guest, ...offer.items);
    expect(await levels(offer.sakeId)).toEqual([1470, 24, 16, 8]);

    await staff.ok('adjustStock', { ...edit(item, 720), menuItemId: null });
    await guest.ok('cancelOrder', { orderId: order.id, reason: '' });
    expect(await levels(offer.sakeId)).toEqual([2520, 42, 28, 14]);
  });
});

describe('the menu', () => {
  test('keeps the stock of a sake that goes off and on again', async () => {
    const { item } = await bar.addSake({ onMenu: false });
    await toggle(item, true);
    await place(guest, item);
    await toggle(item, false);
    expect((await readMenu(bar.db)).offers).not.toHaveProperty(item.sakeId);
    await toggle(item, true);
    expect((await readMenu(bar.db)).offers[item.sakeId]?.items).toEqual([{ ...item, stockServings: 9 }]);
  });

  test('takes no archived sake, and none without a serving', async () => {
    const [archived, bare] = await Promise.all([
      bar.addSake({ archived: true, onMenu: false }),
      bar.addSake(),
    ]);
    await bar.db.atomically((tx) => writeOffers(tx, [withServings(bare.offer, [])]));
    expect([await toggle(archived.item, true), await toggle(bare.item, true)]).toEqual([
      'menu_archived',
      'menu_no_serving',
    ]);
  });

  test('at its largest still takes orders, and refuses one more sake', async () => {
    const [{ item }, extra] = await Promise.all([bar.addSake(), bar.addSake({ onMenu: false })]);
    const room = MAX_MENU_SAKES - Object.keys((await readMenu(bar.db)).offers).length;
    const items = Array.from({ length: MAX_SERVING_SIZES }, (_, index) => ({ servingMl: 30 * (index + 1) }));
    const fillers = Array.from({ length: room }, () => draftOffer(randomUUID(), { items }));
    await bar.db.atomically((tx) => writeOffers(tx, fillers));

    expect(await toggle(extra.item, true)).toBe('menu_full');
    expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('ok');
  });
});
