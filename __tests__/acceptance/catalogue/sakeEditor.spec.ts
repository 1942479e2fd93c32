import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { toBuffer } from 'qrcode';
import { cartOf } from '../../../dev/harness/service';
import { bottleLink } from '../../../domain/catalogue/links';
import { PHOTO_LIMITS } from '../../../domain/catalogue/operations';
import { japanDate } from '../../../domain/time';
import { readOffer } from '../../../functions/src/menu/offers';
import { expect, test } from '../../support/fixtures';
import { journalOf } from '../../support/journal';
import { button, field, shown } from '../../support/locators';
import { loseOnce } from '../steps/account';
import { chooseFile, codesIn, createSake, printLabels } from '../steps/catalogue';

const openRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return readFile(await file.path());
}

test('a sake is made, repriced during a sale, archived and restored', async ({ bar, open }) => {
  const staff = await bar.member('staff');
  const page = await open(staff, '/staff/sakes');
  const sake = await createSake(page, bar, { nameJa: '雪灯', nameEn: 'Yukiakari' });

  await openRow(page, 'Yukiakari');
  await field(page, 'Price before tax').fill('８５５');
  await expect(shown(page, 'Guests see ¥940 tax incl.')).toBeVisible();
  await button(page, '¥860 → ¥946').click();
  await field(page, 'SMV').fill('-2.5');
  await staff.ok('placeWalkInOrder', {
    ...cartOf([(await readOffer(bar.db, sake.id))!.items[0]!, 2]),
    seat: null,
  });
  await expect(shown(page, '8 left')).toBeVisible();

  await button(page, 'Add Other size').click();
  await field(page, 'Size').last().fill('90');
  await field(page, 'Price before tax').last().fill('500');
  await button(page, 'Save').click();
  await expect(shown(page, 'Two servings are the same size')).toBeVisible();
  await button(page, 'Remove this size').last().click();

  await loseOnce(page, 'saveSake', 'request');
  await button(page, 'Save').click();
  await expect(shown(page, 'We couldn’t reach the bar')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '90 ml ¥946')).toBeVisible();

  await openRow(page, 'Yukiakari');
  await button(page, 'Archive this sake').click();
  await button(page, 'Archive').click();
  await expect(shown(page, 'No sake matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await openRow(page, 'Yukiakari');
  await button(page, 'Restore this sake').click();
  await page.getByRole('switch', { name: 'On the menu' }).click();
  await button(page, 'Save').click();

  await expect
    .poll(() => readOffer(bar.db, sake.id))
    .toMatchObject({ onMenu: true, items: [{ priceJpy: 860, stockServings: 8 }] });
  expect(await bar.db.get('sakes', sake.id)).toEqual({ ...sake, smv: -2.5 });
});

test('after an edit, archiving and restoring, the switch says what is true', async ({ bar, open }) => {
  const { sake } = await bar.addSake();
  const page = await open(await bar.member('staff'), '/staff/sakes');
  await openRow(page, 'Yukiakari');
  await field(page, 'SMV').fill('3');
  await button(page, 'Archive this sake').click();
  await expect(shown(page, 'Archive “Yukiakari Nama”?')).toBeVisible();
  await button(page, 'Archive').click();
  await button(page, 'Restore this sake').click();

  const onMenu = page.getByRole('switch', { name: 'On the menu' });
  await expect(onMenu).not.toBeChecked();
  await onMenu.click();
  await button(page, 'Save').click();
  await expect.poll(() => readOffer(bar.db, sake.id)).toMatchObject({ onMenu: true });
});

test('a large label photo is shrunk before it is sent, and then shown', async ({ bar, open }) => {
  await bar.addSake();
  const page = await open(await bar.member('staff'), '/staff/sakes');
  await openRow(page, 'Yukiakari');
  await chooseFile(button(page, 'Choose a photo'), 'notes.png', 'not a picture');
  await expect(shown(page, 'That picture couldn’t be opened')).toBeVisible();
  await chooseFile(button(page, 'Choose a photo'), 'label.png', await toBuffer('label', { width: 1500 }));
  await button(page, 'Save').click();
  await expect(page.locator('img[src*="/photos/"]')).toHaveJSProperty('naturalWidth', PHOTO_LIMITS.pixels);
});

test('a sake named <b>&" has a QR image that scans, and stays text on its label and in an export', async ({
  bar,
  open,
}, testInfo) => {
  const { sake } = await bar.addSake({ nameJa: '<b>&"' });
  const page = await open(await bar.member('staff'), `/staff/qr/${sake.id}`);
  const link = bottleLink(bar.controls.siteUrl, sake.qrToken);
  expect(await codesIn(await download(page, 'Share or print the image'))).toEqual([link]);

  await button(page, 'Print many on A4 labels').click();
  expect(await printLabels(page, testInfo.outputPath('labels.pdf'))).toMatchObject({
    names: ['<b>&"'],
    firstPage: [link],
  });

  await page.goto('/staff/import');
  expect(String(await download(page, 'Export your list for Excel'))).toContain('\r\n"<b>&""",');
});

test('a brewery is edited, a twin is refused, and an unused one is deleted', async ({ bar, open }) => {
  const { brewery } = await bar.addSake({ brewery: { prefecture: null } });
  const page = await open(await bar.member('staff'), '/staff/breweries');
  await openRow(page, 'Yukiakari');
  await field(page, 'Year founded').fill('2148');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(japanDate(bar.now()).slice(0, 4));
  await field(page, 'Year founded').fill('1868');
  await button(page, 'Save').click();
  await expect.poll(() => bar.db.get('breweries', brewery.id)).toEqual({ ...brewery, founded: 1868 });

  await button(page, 'Add a brewery').click();
  await field(page, 'Brewery name').fill('雪灯酒造');
  await button(page, 'Save').click();
  await expect(shown(page, 'already has a brewery of that name')).toBeVisible();
  await field(page, 'Brewery name').fill('山眠酒造');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: '山眠酒造' }).click();
  await button(page, 'Delete this brewery').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Add a brewery')).toBeVisible();
  await expect(shown(page, '山眠酒造')).toHaveCount(0);
});

test('after a merge, a guest’s history, rating, list and old label all lead to the sake that is kept', async ({
  bar,
  open,
}) => {
  const [staff, guest, kept] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  const duplicate = await bar.addSake({ nameJa: '雪あかり', nameEn: 'Snowlight' });
  const journal = journalOf(bar);
  await journal.serve(staff, guest, [duplicate]);
  await journal.rate(guest, duplicate.sake, 4);
  await bar.db.atomically((tx) => tx.set('lists', guest.userId, { wantToTry: [duplicate.sake.id] }));

  const desk = await open(staff, '/staff/merge');
  for (const name of ['Yukiakari Nama', 'Snowlight']) await desk.getByRole('checkbox', { name }).click();
  await button(desk, 'Next').click();
  await expect(button(desk, 'Merge')).toBeDisabled();
  await desk.getByRole('radio', { name: 'Add the two together' }).click();
  await button(desk, 'Merge').click();
  await expect(shown(desk, 'Merged into “Yukiakari Nama”')).toBeVisible();
  await expect(desk.getByRole('checkbox')).toHaveCount(1);
  expect(await readOffer(bar.db, kept.sake.id)).toMatchObject({ items: [{ stockServings: 19 }] });

  const phone = await open(guest, '/history');
  await phone.getByRole('radio', { name: 'Rated', exact: true }).click();
  await expect(shown(phone, 'Yukiakari Nama')).toHaveCount(1);
  await expect(shown(phone, '90 ml')).toBeVisible();
  await phone.goto(`/s/${duplicate.sake.qrToken}`);
  await expect(phone).toHaveURL(new RegExp(kept.sake.id));
  await phone.getByLabel('Want to try').click();
  await expect.poll(() => bar.db.get('lists', guest.userId)).toEqual({ wantToTry: [] });
});
