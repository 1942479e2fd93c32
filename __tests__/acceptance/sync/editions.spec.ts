import { place } from '../../../dev/harness/service';
import { ratingsOfGuest } from '../../../domain/journal/queries';
import { rebuildCaches } from '../../../functions/src/catalogue/packs';
import { expect, test } from '../../support/fixtures';
import { journalOf } from '../../support/journal';
import { button, shown } from '../../support/locators';
import { ownStars, rateFromHistory } from '../steps/journal';
import { asOlderBuild } from '../steps/phone';

test('a browser whose build is too old reloads itself, and its unsent rating waits for the new one', async ({
  bar,
  open,
}) => {
  const [staff, guest, glass] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  await journalOf(bar).serve(staff, guest, [glass]);
  const stars = async () =>
    (await bar.db.list(ratingsOfGuest({ userId: guest.userId }))).map((rating) => rating.stars);
  const page = await open(guest, '/history');
  await expect(button(page, `Rate ${glass.sake.nameEn}`)).toBeVisible();

  const update = await asOlderBuild(page);
  await Promise.all([page.waitForEvent('load'), rateFromHistory(page, glass.sake, 4)]);
  // The site still serves the same build, so the browser stops reloading and says why.
  await expect(shown(page, 'Time to update Mokkiri')).toBeVisible();
  expect(await stars()).toEqual([]);

  await update();
  await button(page, 'Update').click();
  await expect(ownStars(page, glass.sake, 4)).toBeVisible();
  await expect.poll(stars).toEqual([4]);
});

test('after a restore and a rebuild, an order that the backup lacks leaves the phone', async ({
  bar,
  open,
}) => {
  const [guest, { item }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(guest);
  const order = await place(guest, item);
  const page = await open(guest);
  const storage = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(storage).toContain(order.id);

  await page.goto('about:blank');
  await bar.firestore.doc(`orders/${order.id}`).delete();
  await page.goto('/');
  await expect(shown(page, 'In Preparation')).toBeVisible();

  await rebuildCaches(bar.db);
  await expect(page.getByText('In Preparation')).toBeHidden();
  await expect.poll(storage).not.toContain(order.id);
});
