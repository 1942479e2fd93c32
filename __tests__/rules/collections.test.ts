import { existsSync, readdirSync, readFileSync } from 'node:fs';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACTIONS, TABLE, type Row } from './table';
import { EVERYONE, isAllowed, openWorld, type Who } from './world';

let world: Awaited<ReturnType<typeof openWorld>>;
beforeAll(async () => (world = await openWorld()));
afterAll(() => world.close());

const rows = Object.entries<Row>({ ...TABLE, anyOtherCollection: {} });

test.each(rows)('%s lets in exactly those whom its row names', async (name, row) => {
  const { document = { userId: 'owner' }, change = { note: 'changed' } } = row;
  const path = `${name}/owner`;
  const stamped = (fields: object) => ({ ...fields, changedAt: serverTimestamp() });
  const attempts = {
    get: (who: Who) => getDoc(doc(world.as(who), path)),
    list: (who: Who) => getDocs(collection(world.as(who), name)),
    listOwn: (who: Who) => getDocs(query(collection(world.as(who), name), where('userId', '==', 'owner'))),
    create: (who: Who) => setDoc(doc(world.as(who), path), stamped(document)),
    update: (who: Who) => updateDoc(doc(world.as(who), path), stamped(change)),
    delete: (who: Who) => deleteDoc(doc(world.as(who), path)),
  };

  for (const action of ACTIONS) {
    const prepare = async () => {
      await world.reset({ [path]: document });
      if (action === 'create') await world.remove(path);
    };
    const allowed: Who[] = [];
    await prepare();
    for (const who of EVERYONE) {
      if (!(await isAllowed(attempts[action](who)))) continue;
      allowed.push(who);
      if (action === 'create' || action === 'delete') await prepare();
    }
    expect({ action, allowed }).toEqual({ action, allowed: row[action] ?? [] });
  }
});

test('every collection has a row', () => {
  const collections = readdirSync('domain')
    .map((area) => `domain/${area}/records.ts`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/^export interface \w+Collections \{[^]*?^\}/m) ?? [])
    .flatMap((declaration) => declaration.match(/(?<=^ {2})\w+(?=:)/gm) ?? []);
  expect(Object.keys(TABLE).sort()).toEqual([...collections, 'edition', 'ledger'].sort());
});
