import { readFile } from 'node:fs/promises';
import { Refused } from '../../domain/refusal';
import { importFile } from '../../functions/src/catalogue/importFile';
import { readCatalogue } from '../../functions/src/catalogue/readCatalogue';
import type { Database } from '../../functions/src/database';
import { writeOffers } from '../../functions/src/menu/offers';
import { Advice } from '../../scripts/processes';
import type { Bar } from '../harness/bar';
import { signIn } from '../harness/members';
import { addRegulars } from './regulars';
import { inventOffer, stockSampleBar } from './stock';
import { testerEmail } from './testers';
import { stockSampleWares } from './wares';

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
    { pricesIncludeTax: false, servingMl: 90 },
  ).catch((error: unknown) => {
    throw error instanceof Refused
      ? new Advice(`${path} cannot be imported: npm run catalogue:check says why.`)
      : error;
  });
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

/** Fills a bar that has its testers. It gets no opening hours, and so is open at any hour. */
export async function seedSampleBar(bar: Bar, cataloguePath: string | undefined): Promise<void> {
  await bar.setSettings({ seats: SEATS });
  const { offers } = await (cataloguePath ? stockFromFile(bar.db, cataloguePath) : stockSampleBar(bar.db));
  await stockSampleWares(bar.db);
  const staff = bar.as(await signIn(testerEmail('staff')));
  await addRegulars(
    bar,
    staff,
    offers.map(({ sakeId }) => sakeId),
  );
}
