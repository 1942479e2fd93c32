import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, servingsLeft, verdictOf } from '../../../dev/harness/service';
import { addWares, cartFor, draftCover, draftFlight, draftItem, lineOf } from '../../../dev/harness/wares';
import { wareOn } from '../../../domain/menu/portions';
import type { Item } from '../../../domain/menu/records';
import type { RequestedLine } from '../../../domain/orders/lines';
import { readMenu, readOffer } from '../../../functions/src/menu/offers';

let bar: Bar;
let admin: Member;
beforeAll(async () => {
  bar = await openBar();
  admin = await bar.member('admin');
});
afterAll(() => bar.close());

/** A walk-in's, so that no test owes anything to another. */
const tryOrder = async (...lines: RequestedLine[]) =>
  admin.call('placeWalkInOrder', { ...(await cartFor(bar.db, 'nobody', ...lines)), seat: null });

async function order(...lines: RequestedLine[]) {
  const outcome = await tryOrder(...lines);
  if (!outcome.ok) throw new Error(outcome.refusal.code);
  return outcome.result.order;
}

const cancel = ({ id }: { id: string }) => admin.ok('cancelOrder', { orderId: id, reason: 'Mistake' });
const stored = async ({ id }: { id: string }) => wareOn(await readMenu(bar.db), id);

describe('a flight', () => {
  test('draws millilitres from a bottle and the smallest serving that holds a pour, all or none', async () => {
    const [bottle, glasses] = await Promise.all([
      bar.addSake({ stockMl: 130 }),
      bar.addSake({ items: [{ servingMl: 30 }, { servingMl: 90 }, { servingMl: 180 }] }),
    ]);
    const flight = draftFlight({ nameEn: 'A pair', sakeIds: [glasses.sake.id, bottle.sake.id] });
    await addWares(bar.db, flight);
    const left = async () => [
      (await readOffer(bar.db, bottle.sake.id))?.stockMl,
      ...(await Promise.all(glasses.offer.items.map((item) => servingsLeft(bar, item)))),
    ];

    expect(await tryOrder(lineOf(flight), lineOf(bottle.item))).toMatchObject({
      refusal: { code: 'sold_out', details: { namesEn: 'A pair, Yukiakari Nama 90 ml' } },
    });
    expect(await left()).toEqual([130, 10, 10, 10]);
    expect(await order(lineOf(flight, { qty: 2 }))).toMatchObject({ totalJpy: 3300 });
    expect(await left()).toEqual([10, 10, 8, 10]);
  });

  test('that guests pick takes three different sakes that the bar allows and can pour', async () => {
    const [a, b, c, dear] = (await atOnce(4, () => bar.addSake())).map(({ sake }) => sake.id);
    const [off, thimble] = await Promise.all([
      bar.addSake({ onMenu: false }),
      bar.addSake({ items: [{ servingMl: 30 }] }),
    ]);
    const flight = draftFlight({ excludedIds: [dear!] });
    await addWares(bar.db, flight);
    const picking = (...others: string[]) => lineOf(flight, { sakeIds: [b!, a!, ...others] });

    const refused = [[], [a!], [dear!], [c!, dear!], [off.sake.id], [thimble.sake.id]];
    for (const others of refused) expect(verdictOf(await tryOrder(picking(...others)))).toBe('sold_out');
    expect((await order(picking(c!))).lines[0]!.pours.map(({ sakeId }) => sakeId)).toEqual([b, a, c]);
  });

  test('is not poured with other sakes than the guest saw', async () => {
    const [a, b, c] = (await atOnce(3, () => bar.addSake())).map(({ sake }) => sake.id);
    const flight = draftFlight({ sakeIds: [a!, b!] });
    await addWares(bar.db, { ...flight, sakeIds: [a!, c!] });
    expect(verdictOf(await tryOrder(lineOf(flight)))).toBe('sold_out');
  });
});

describe('an item', () => {
  const editOf = ({ kind, onMenu, ...item }: Item, changes: Partial<typeof item>) => ({
    ...item,
    editId: randomUUID(),
    stockSeen: item.stock,
    ...changes,
  });

  test('keeps its sales through an edit, a stale count and a repeated one', async () => {
    const item = draftItem({ stock: 5 });
    await addWares(bar.db, item);
    await order(lineOf(item));
    await admin.ok('saveItem', editOf(item, { priceJpy: 450 }));
    expect(verdictOf(await admin.call('saveItem', editOf(item, { stock: 9 })))).toBe('stock_changed');
    expect(await stored(item)).toMatchObject({ stock: 4, priceJpy: 450 });

    const oneMore = editOf({ ...item, stock: 4 }, { stock: 5 });
    await admin.ok('saveItem', oneMore);
    await order(lineOf(item));
    await admin.ok('saveItem', oneMore);
    expect(await stored(item)).toMatchObject({ stock: 4 });
    expect(verdictOf(await tryOrder(lineOf(item, { qty: 5 })))).toBe('sold_out');
  });

  test('ordered before anyone counted it returns nothing to the count', async () => {
    const item = draftItem();
    await addWares(bar.db, item);
    const uncounted = await order(lineOf(item, { qty: 2 }));
    await admin.ok('saveItem', editOf(item, { stock: 3 }));
    await cancel(uncounted);
    expect(await stored(item)).toMatchObject({ stock: 3 });
  });

  test('cannot be ordered warm, off the menu or deleted, and its orders outlive it', async () => {
    const item = draftItem({ stock: 5 });
    await addWares(bar.db, item);
    const earlier = await order(lineOf(item));
    expect(verdictOf(await tryOrder(lineOf(item, { temperature: 'atsukan' })))).toBe(
      'temperature_unavailable',
    );
    await admin.ok('setWareOnMenu', { wareId: item.id, onMenu: false });
    expect(await tryOrder(lineOf(item))).toMatchObject({ refusal: { details: { namesJa: '枝豆' } } });
    await admin.ok('deleteWare', { wareId: item.id });
    expect(verdictOf(await tryOrder(lineOf(item)))).toBe('off_menu');
    await cancel(earlier);
    expect(await stored(item)).toBeUndefined();
  });

  test('is never left without a category', async () => {
    await admin.ok('saveCategory', { id: 'oden', nameJa: 'おでん', nameEn: '', place: 2 });
    expect((await readMenu(bar.db)).categories.map(({ id }) => id)).toEqual(['food', 'oden', 'drinks']);
    const item = draftItem({ categoryId: 'oden' });
    await admin.ok('saveItem', editOf(item, {}));
    expect(verdictOf(await admin.call('deleteCategory', { categoryId: 'oden' }))).toBe('category_in_use');
    await admin.ok('saveItem', editOf(item, { categoryId: 'food' }));
    await admin.ok('deleteCategory', { categoryId: 'oden' });
    expect(verdictOf(await admin.call('saveItem', editOf(item, {})))).toBe('category_gone');
  });

  test('is no way for staff to change the cover', async () => {
    const staff = await bar.member('staff');
    const cover = draftCover({ onMenu: false });
    await addWares(bar.db, cover);
    const attempts = await Promise.all([
      staff.call('saveItem', editOf(draftItem({ id: cover.id }), {})),
      staff.call('setWareOnMenu', { wareId: cover.id, onMenu: true }),
      staff.call('deleteWare', { wareId: cover.id }),
    ]);
    expect(attempts.map(verdictOf)).toEqual(['invalid_input', 'forbidden', 'forbidden']);
    expect(await stored(cover)).toEqual(cover);
  });
});

test('switching to prices that include tax keeps what guests see, in the cellar too, and leaves orders alone', async () => {
  const item = draftItem();
  const [listed, cellared] = await Promise.all([
    bar.addSake({ items: [{ priceJpy: 818 }] }),
    bar.addSake({ onMenu: false }),
    addWares(bar.db, item),
  ]);
  const prices = async () => [
    (await readOffer(bar.db, listed.sake.id))?.items[0]?.priceJpy,
    (await readOffer(bar.db, cellared.sake.id))?.items[0]?.priceJpy,
    (await stored(item))?.priceJpy,
  ];
  const four = lineOf(listed.item, { qty: 4 });
  const before = await order(four);
  expect(before).toMatchObject({ pricesIncludeTax: false, totalJpy: 3599 });

  await atOnce(2, () => admin.ok('switchPricing', { pricesIncludeTax: true }));
  expect(await prices()).toEqual([900, 880, 440]);
  expect(await order(four)).toMatchObject({
    pricesIncludeTax: true,
    subtotalJpy: 3273,
    taxJpy: 327,
    totalJpy: 3600,
  });
  expect(await bar.db.get('orders', before.id)).toEqual(before);

  await admin.ok('switchPricing', { pricesIncludeTax: false });
  expect(await prices()).toEqual([818, 800, 400]);
});
