import { randomUUID } from 'node:crypto';
import { toBuffer } from 'qrcode';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { cartOf } from '../../../dev/harness/service';
import { NO_OFFER_EDIT } from '../../../domain/catalogue/edits';
import { TEXT_LIMITS } from '../../../domain/catalogue/fields';
import { sakeEditOf, sakeForm, sakeFormOf, type SakeForm } from '../../../domain/catalogue/forms';
import { FOODS, METHOD_TAGS, TEMPERATURES } from '../../../domain/catalogue/vocabulary';
import type { InputOf } from '../../../domain/operations';
import { PACK_SIZE } from '../../../functions/src/catalogue/packs';
import { readOffer } from '../../../functions/src/menu/offers';

let bar: Bar;
let staff: Member;

beforeAll(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
});
afterAll(() => bar.close());

const save = (sakeId: string, edit: Partial<InputOf<'saveSake'>>) =>
  staff.call('saveSake', { sakeId, fields: {}, offer: NO_OFFER_EDIT, photo: null, ...edit });

/** A sake with five glasses left, and an editor that stays open on it. */
async function openEditor() {
  const { sake, offer, item } = await bar.addSake({ items: [{ stockServings: 5 }] });
  const opened = sakeFormOf(sake, offer);
  return {
    sake,
    opened,
    sell: (qty: number) => staff.ok('placeWalkInOrder', { ...cartOf([item, qty]), seat: null }),
    save: (typed: Partial<SakeForm>) =>
      staff.ok('saveSake', sakeEditOf(sake.id, opened, { ...opened, ...typed })),
    offer: () => readOffer(bar.db, sake.id),
  };
}

test('a size that is removed and added again opens with its new stock, once', async () => {
  const editor = await openEditor();
  const servings = [{ id: randomUUID(), servingMl: 90, priceJpy: 800, countedMl: null, openingStock: 12 }];
  await editor.save({ servings });
  await staff.ok('placeWalkInOrder', { ...cartOf([(await editor.offer())!.items[0]!, 1]), seat: null });
  await editor.save({ servings });
  expect((await editor.offer())!.items).toMatchObject([{ stockServings: 11 }]);
});

test('a size that is made another needs a count, and a cancelled order of the old size adds nothing to it', async () => {
  const editor = await openEditor();
  const { order } = await editor.sell(2);
  const resized = { ...editor.opened.servings[0]!, servingMl: 720 };
  await expect(sakeForm.validate({ ...editor.opened, servings: [resized] })).rejects.toMatchObject({
    path: 'servings[0].openingStock',
  });
  await editor.save({ servings: [{ ...resized, openingStock: 1 }] });
  await staff.ok('cancelOrder', { orderId: order.id, reason: 'Mistake' });
  expect(await editor.offer()).toMatchObject({ onMenu: true, items: [{ servingMl: 720, stockServings: 1 }] });
});

test('a new sake, sent twice, is made once with one QR token and one opening stock', async () => {
  const { brewery } = await bar.addSake();
  const [sakeId, blank] = [randomUUID(), sakeFormOf(undefined, undefined)];
  const servings = [{ id: randomUUID(), servingMl: 90, priceJpy: 800, countedMl: null, openingStock: 6 }];
  const edit = sakeEditOf(sakeId, blank, {
    ...blank,
    nameJa: '山眠',
    breweryId: brewery.id,
    designation: 'junmai_daiginjo',
    servings,
  });

  await staff.ok('saveSake', edit);
  const sake = await bar.db.get('sakes', sakeId);
  await staff.ok('placeWalkInOrder', {
    ...cartOf([(await readOffer(bar.db, sakeId))!.items[0]!, 1]),
    seat: null,
  });
  await staff.ok('saveSake', edit);

  expect(sake).toMatchObject({
    style: 'daiginjo',
    sweetDry: null,
    qrToken: expect.stringMatching(/^[\w-]{16}$/),
  });
  expect((await bar.db.get('catalogue', sake!.packId))!.sakes.filter(({ id }) => id === sakeId)).toEqual([
    sake,
  ]);
  expect(await readOffer(bar.db, sakeId)).toMatchObject({ onMenu: true, items: [{ stockServings: 5 }] });
});

test('saving a description never undoes a sale made while the editor was open', async () => {
  const editor = await openEditor();
  await editor.sell(2);
  await editor.save({ notesEn: 'Melon and snow.' });
  expect(await bar.db.get('sakes', editor.sake.id)).toMatchObject({ notesEn: 'Melon and snow.' });
  expect(await editor.offer()).toMatchObject({ items: [{ stockServings: 3 }] });
});

test('nor does a new price or a new size', async () => {
  const editor = await openEditor();
  await editor.sell(2);
  const carafe = { id: randomUUID(), servingMl: 180, priceJpy: 1500, countedMl: null, openingStock: 4 };
  await editor.save({ servings: [{ ...editor.opened.servings[0]!, priceJpy: 900 }, carafe] });
  expect((await editor.offer())!.items).toMatchObject([
    { priceJpy: 900, stockServings: 3 },
    { priceJpy: 1500, stockServings: 4 },
  ]);
});

test('two open editors keep each other’s changes', async () => {
  const editor = await openEditor();
  await editor.save({ abv: 17, onMenu: false, servings: [{ ...editor.opened.servings[0]!, priceJpy: 950 }] });
  await editor.save({ rice: '雄町' });
  expect(await bar.db.get('sakes', editor.sake.id)).toMatchObject({ abv: 17, rice: '雄町' });
  expect(await editor.offer()).toMatchObject({ onMenu: false, items: [{ priceJpy: 950 }] });
});

test('archiving takes a sake off the menu, and restoring brings it back with its QR and stock', async () => {
  const { sake, offer } = await bar.addSake();
  await save(sake.id, { fields: { archived: true } });
  await save(sake.id, { offer: { ...NO_OFFER_EDIT, onMenu: true } });
  expect(await readOffer(bar.db, sake.id)).toEqual({ ...offer, onMenu: false });

  await save(sake.id, { fields: { archived: false } });
  expect(await bar.db.get('sakes', sake.id)).toEqual(sake);
});

test.each<[object, string]>([
  [{ nameJa: '', nameEn: '' }, 'name_missing'],
  [{ breweryId: 'nowhere' }, 'brewery_missing'],
  [{ polishingRatio: 0 }, 'invalid_input'],
  [{ reading: '雪灯' }, 'invalid_input'],
  [{ nameJa: null }, 'invalid_input'],
  [{ qrToken: 'A'.repeat(16) }, 'invalid_input'],
])('an edit of %j is refused as %s', async (fields, code) => {
  const { sake } = await bar.addSake();
  expect(await save(sake.id, { fields })).toMatchObject({ refusal: { code } });
  expect(await bar.db.get('sakes', sake.id)).toEqual(sake);
});

test('only a brewery without sakes can be deleted', async () => {
  const { brewery } = await bar.addSake();
  expect(await staff.call('deleteBrewery', { breweryId: brewery.id })).toMatchObject({
    refusal: { code: 'brewery_in_use' },
  });

  const breweryId = randomUUID();
  await staff.ok('saveBrewery', { breweryId, fields: { nameJa: '山眠酒造', prefecture: 'akita' } });
  const { packId, region } = (await bar.db.get('breweries', breweryId))!;
  expect(region).toBe('tohoku');
  await staff.ok('deleteBrewery', { breweryId });
  expect((await bar.db.get('catalogue', packId))!.breweries.map(({ id }) => id)).not.toContain(breweryId);
});

describe('a label photo', () => {
  const fetchPhoto = (photoId: string) =>
    fetch(`${bar.route().url}/site/photos/${photoId}`, { headers: bar.route().headers });

  async function attach(sakeId: string, picture: Buffer) {
    await save(sakeId, { photo: { base64: picture.toString('base64') } });
    return (await bar.db.get('sakes', sakeId))!.photoId!;
  }

  test('is served for caching, survives other edits, and goes when it is replaced or removed', async () => {
    const { sake } = await bar.addSake();
    const picture = await toBuffer('front');
    const first = await attach(sake.id, picture);
    await save(sake.id, { fields: { abv: 16 } });

    const reply = await fetchPhoto(first);
    expect(Buffer.from(await reply.arrayBuffer()).equals(picture)).toBe(true);
    expect(reply.headers.get('content-type')).toBe('image/png');
    expect(reply.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');

    const second = await attach(sake.id, await toBuffer('back'));
    await save(sake.id, { photo: { base64: null } });
    for (const photoId of [first, second, 'a%2Fb']) expect((await fetchPhoto(photoId)).status).toBe(404);
  });

  test('must be an image', async () => {
    const { sake } = await bar.addSake();
    const photo = { base64: Buffer.from('<svg></svg>').toString('base64') };
    expect(await save(sake.id, { photo })).toMatchObject({ refusal: { code: 'photo_not_image' } });
  });
});

test('a pack of records with every text at its limit fits a Firestore document', async () => {
  // Names swell when they are folded for search: ㌖ becomes kiromētoru.
  const longest = (limit: keyof typeof TEXT_LIMITS, letter = '𠮷') => letter.repeat(TEXT_LIMITS[limit]);
  const names = {
    nameJa: longest('name', '㌖'),
    nameEn: longest('name', '㌕'),
    reading: longest('reading', '㌗'),
  };
  const [sakeId, breweryId] = [randomUUID(), randomUUID()];
  await staff.ok('saveBrewery', {
    breweryId,
    fields: {
      ...names,
      prefecture: 'kagoshima',
      historyJa: longest('history'),
      historyEn: longest('history'),
    },
  });
  const terms = { tags: METHOD_TAGS, temperatures: TEMPERATURES, pairings: FOODS };
  await save(sakeId, {
    fields: {
      ...names,
      ...terms,
      breweryId,
      rice: longest('rice', '㌖'),
      notesJa: longest('notes'),
      notesEn: longest('notes'),
    },
  });

  for (const record of [await bar.db.get('sakes', sakeId), await bar.db.get('breweries', breweryId)]) {
    expect(PACK_SIZE * Buffer.byteLength(JSON.stringify({ [record!.id]: record }))).toBeLessThan(1024 * 1024);
  }
});

test('a brewery cannot be founded in a year to come', async () => {
  const { brewery } = await bar.addSake();
  const foundIn = async (founded: number) =>
    (await staff.call('saveBrewery', { breweryId: brewery.id, fields: { founded } })).ok;
  expect([await foundIn(2148), await foundIn(1848)]).toEqual([false, true]);
});
