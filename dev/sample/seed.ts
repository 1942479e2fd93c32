import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY, MINUTE } from '../../domain/time';
import { importFile } from '../../functions/src/catalogue/importFile';
import { readCatalogue } from '../../functions/src/catalogue/readCatalogue';
import type { Database } from '../../functions/src/database';
import { writeOffers } from '../../functions/src/menu/offers';
import { FUNCTIONS_URL, PROJECT_ID } from '../addresses';
import { openBar } from '../harness/bar';
import { addRegulars } from './regulars';
import { inventOffer, stockSampleBar } from './stock';

const ON_MENU = 60;
const SEATS = [
  'Counter 1',
  'Counter 2',
  'Counter 3',
  'Counter 4',
  'Counter 5',
  'Counter 6',
  'Table 1',
  'Table 2',
  'Table 3',
];

/** Imports a real list as the console would, and invents prices and stock for sixty sakes spread through it. */
async function stockFromFile(db: Database, path: string) {
  const { saved, problems } = await importFile(
    db,
    { name: path, bytes: await readFile(path) },
    { pricesIncludeTax: false },
  );
  console.log(
    `Imported ${saved} sakes, with ${problems.length} remarks (npm run catalogue:check lists them).`,
  );
  const sakes = [...(await readCatalogue(db)).sakes.values()].filter(({ archived }) => !archived);
  const stride = Math.max(1, Math.floor(sakes.length / ON_MENU));
  const offers = sakes
    .filter((_, index) => index % stride === 0)
    .slice(0, ON_MENU)
    .map(({ id, polishingRatio }, position) =>
      inventOffer(id, Math.max(500, 2300 - 25 * (polishingRatio ?? 70)), position),
    );
  await db.atomically((tx) => writeOffers(tx, offers));
  return { offers };
}

/** Fills the emulators with a bar that has no opening hours, and so is open at any hour. */
export async function seedSampleBar(cataloguePath: string | undefined) {
  const bar = await openBar({
    projectId: PROJECT_ID,
    functionsUrl: FUNCTIONS_URL,
    settings: { seats: SEATS },
  });
  const { offers } = await (cataloguePath ? stockFromFile(bar.db, cataloguePath) : stockSampleBar(bar.db));
  const [guest, staff, admin] = await Promise.all([
    bar.member('guest', { email: 'guest@mokkiri.test' }),
    bar.member('staff', { email: 'staff@mokkiri.test' }),
    bar.member('admin', { email: 'admin@mokkiri.test' }),
  ]);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await staff.ok('setPasscode', {
    passcodeId: randomUUID(),
    code,
    validFrom: Date.now() - MINUTE,
    validTo: Date.now() + DAY,
  });
  await addRegulars(
    bar,
    staff,
    offers.map(({ sakeId }) => sakeId),
  );
  return { logins: [guest, staff, admin], passcode: code };
}
