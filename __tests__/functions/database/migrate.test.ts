import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { openBar, type Bar } from '../../../dev/harness';
import { postCallable } from '../../../dev/harness/callers';
import { FORMAT } from '../../../domain/format';
import { openDatabase } from '../../../functions/src/database';
import type { MigrationStep } from '../../../functions/src/database/migrate';
import { eachRecord } from '../../../functions/src/migrations/eachRecord';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

const setHead = (head: object) => bar.firestore.doc('ledger/current').set(head);
afterEach(() => setHead({ format: FORMAT }));

const edition = () => bar.db.get('edition', 'current');
const migratingWith = (...steps: MigrationStep[]) =>
  openDatabase(bar.firestore, (format) => (format === 2 ? steps : []));

describe('a migration that must not run twice on a record', () => {
  const COUNT = 250;
  const doubling = (before: (id: string) => unknown = () => undefined) =>
    eachRecord<{ yen: number }>('prices', async ({ yen }, { id }) => {
      await before(id);
      return { doubled: yen * 2 };
    });
  const prices = async () =>
    (await bar.firestore.collection('prices').get()).docs.map((doc) => [doc.get('yen'), doc.get('doubled')]);
  const ALL_DOUBLED = Array(COUNT).fill([undefined, 1600]);

  beforeEach(async () => {
    const batch = bar.firestore.batch();
    for (let index = 0; index < COUNT; index++)
      batch.set(bar.firestore.doc(`prices/${1000 + index}`), { yen: 800 });
    await Promise.all([batch.commit(), setHead({})]);
  });

  test('carries on where it was interrupted, and nothing else is written meanwhile', async () => {
    const crashing = migratingWith(doubling((id) => id === '1150' && Promise.reject(new Error('Killed'))));
    await expect(crashing.upgrade()).rejects.toThrow('Killed');
    expect((await prices()).filter(([yen]) => yen)).toHaveLength(150);
    expect(await edition()).toMatchObject({ format: FORMAT, upgrading: true });
    await expect(bar.setSettings({ name: 'Too soon' })).rejects.toThrow('upgrading');

    await migratingWith(doubling()).upgrade();
    await migratingWith(doubling()).upgrade();
    expect(await prices()).toEqual(ALL_DOUBLED);
    expect(await edition()).toMatchObject({ format: FORMAT, upgrading: false });
    expect((await bar.db.get('settings', 'current'))?.name).not.toBe('Too soon');
  });

  test('is shared safely by three servers', async () => {
    await Promise.all([1, 2, 3].map(() => migratingWith(doubling()).upgrade()));
    expect(await prices()).toEqual(ALL_DOUBLED);
  });

  test('is finished by callers who each give it only a moment', async () => {
    const db = migratingWith(doubling());
    await expect(db.upgrade(1)).rejects.toThrow('upgrading');
    for (let tries = 0; tries < 10 * FORMAT; tries++) await db.upgrade(1).catch(() => undefined);
    await db.upgrade(0);
    expect(await prices()).toEqual(ALL_DOUBLED);
  });
});

test('an old backup restored beneath a running server is upgraded before anything is written', async () => {
  const staff = await bar.member('staff');
  await staff.ok('pauseOrdering', { paused: false });
  await setHead({});
  expect(await staff.call('pauseOrdering', { paused: true })).toEqual({
    ok: false,
    refusal: { code: 'upgrading' },
  });
  await staff.ok('pauseOrdering', { paused: true });
  expect(await bar.db.get('ledger', 'current')).toMatchObject({ format: FORMAT });
});

test('a database from a later release is never written', async () => {
  await setHead({ format: FORMAT + 1 });
  await expect(bar.setSettings({})).rejects.toThrow(`in format ${FORMAT + 1}`);
  await expect(openDatabase(bar.firestore).upgrade()).rejects.toThrow(`in format ${FORMAT + 1}`);
});

test.each([
  [undefined, 'update_required'],
  [FORMAT - 1, 'update_required'],
  [FORMAT, undefined],
  [FORMAT + 1, 'upgrading'],
])('a request in protocol %s meets the refusal %s', async (protocol, code) => {
  const { url, headers } = bar.route();
  const body = JSON.stringify({ data: { protocol, operation: 'ping', input: {} } });
  expect(await postCallable(`${url}/api`, headers, body)).toMatchObject({
    result: code ? { refusal: { code } } : { ok: true },
  });
});

test('the rebuild command remakes packs and search keys from the records, and starts a new edition', async () => {
  const [{ sake }, { sake: lost }] = [await bar.addSake(), await bar.addSake()];
  await bar.firestore.doc(`sakes/${sake.id}`).update({ searchKey: 'stale', abv: 17 });
  await bar.firestore.doc(`sakes/${lost.id}`).delete();
  const before = await edition();

  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '--silent',
    'rebuild',
    '--',
    '--project',
    bar.projectId,
  ]);
  expect(stdout).toContain('Rebuilt the catalogue');
  expect((await bar.db.get('catalogue', sake.packId))?.sakes).toEqual([{ ...sake, abv: 17 }]);
  expect((await edition())?.id).not.toBe(before?.id);
});
