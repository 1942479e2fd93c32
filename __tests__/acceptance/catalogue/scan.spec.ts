import { setTimeout as pause } from 'node:timers/promises';
import type { Bar } from '../../../dev/harness';
import { bottleLink } from '../../../domain/catalogue/links';
import type { Sake } from '../../../domain/catalogue/records';
import { readBooks } from '../../../dev/harness/audit';
import { expect, test, textsIn } from '../../support/fixtures';
import { button, field, heading, sakeRow, shown } from '../../support/locators';
import { answerQuestions, expectHome, fillCredentials, newAddress } from '../steps/account';
import { failCameraOnce, FAKE_CAMERA, holdUp } from '../steps/camera';
import { createSake } from '../steps/catalogue';

test.use(FAKE_CAMERA);

const HOLD_MS = 3000;

const labelOf = (bar: Bar, sake: Sake) => bottleLink(bar.controls.siteUrl, sake.qrToken);

async function scannedSakeIds(bar: Bar) {
  const { history } = await readBooks(bar);
  return history.sort((a, b) => a.at - b.at).map(({ sakeId }) => sakeId);
}

async function seatedGuest(bar: Bar, options?: Parameters<Bar['member']>[1]) {
  const guest = await bar.member('guest', options);
  await bar.seat(guest);
  return guest;
}

test('check 4: a scan during a visit opens the sake in the guest’s language and is logged', async ({
  bar,
  open,
}) => {
  const t = textsIn('ja');
  const sake = await createSake(await open(await bar.member('staff'), '/staff/sakes'), bar, {
    nameJa: '川風 辛口',
    nameEn: 'Kawakaze Dry',
    notesJa: 'きりりと冴える後口。',
    notesEn: 'A crisp finish.',
  });
  const page = await open(await seatedGuest(bar, { locale: 'ja' }), '/');

  holdUp(labelOf(bar, sake));
  await button(page, t('catalogue.scan.title')).first().click();
  await expect(heading(page, '川風 辛口')).toBeVisible();
  await expect(shown(page, 'きりりと冴える後口。')).toBeVisible();

  await expect.poll(() => scannedSakeIds(bar)).toEqual([sake.id]);
  await page.goto('/history');
  await page.getByRole('radio', { name: t('journal.history.views.scanned') }).click();
  await expect(shown(page, '川風 辛口')).toHaveCount(1);
});

test('a code held in view opens one screen and one entry, and the next bottle opens too', async ({
  bar,
  open,
}) => {
  const { sake: first } = await bar.addSake();
  const { sake: second } = await bar.addSake({
    nameJa: '山眠',
    nameEn: 'Yamanemuri',
    archived: true,
    onMenu: false,
  });
  holdUp(labelOf(bar, first));
  const page = await open(await seatedGuest(bar), '/scan');
  await expect(heading(page, first.nameEn)).toBeVisible();
  await page.waitForTimeout(HOLD_MS);

  await button(page, 'Back').click();
  await page.waitForTimeout(HOLD_MS);
  await expect(heading(page, 'Scan a bottle')).toBeVisible();
  await sakeRow(page, first.nameEn).click();
  await expect(heading(page, first.nameEn)).toBeVisible();
  await page.waitForFunction(() => !(document.querySelector('video')?.srcObject as MediaStream).active);

  holdUp(second.qrToken);
  await button(page, 'Back').click();
  await expect(heading(page, second.nameEn)).toBeVisible();
  await expect.poll(() => scannedSakeIds(bar)).toEqual([first.id, second.id]);
});

test('a scan with no connection opens the stored sake, and is logged with its note on reconnecting', async ({
  bar,
  open,
}) => {
  const { sake } = await bar.addSake();
  holdUp('0123456789abcdef');
  const guest = await seatedGuest(bar);
  const page = await open(guest, '/menu');
  await expect(shown(page, sake.nameEn)).toBeVisible();
  // A browser fetches its decoder for its first scan.
  await button(page, 'Scan a bottle').click();
  await expect(shown(page, /This bottle isn.t in our list/)).toBeVisible();
  await page.goBack();

  holdUp(labelOf(bar, sake));
  await page.context().setOffline(true);
  await button(page, 'Scan a bottle').click();
  await expect(heading(page, sake.nameEn)).toBeVisible();
  for (const next of [heading(page, 'Scan a bottle'), page.getByRole('tab', { name: 'My sake' })]) {
    await button(page, 'Back').click();
    await expect(next).toBeVisible();
  }
  await page.getByRole('tab', { name: 'My sake' }).click();
  await button(page, 'My sake list 0 sakes').click();
  await page.getByRole('radio', { name: 'Scanned' }).click();
  await button(page, `Note on ${sake.nameEn}`).click();
  await field(page, 'Only you can see this').fill('The blue bottle');
  await button(page, 'Save').click();
  expect(await scannedSakeIds(bar)).toEqual([]);

  // A function that starts cold answers long after Firestore does.
  await page.route('**/functions/api', (route) => pause(HOLD_MS).then(() => route.fallback()));
  await page.context().setOffline(false);
  await expect.poll(() => scannedSakeIds(bar)).toEqual([sake.id]);
  await expect
    .poll(async () => Object.values((await bar.db.get('notebooks', guest.userId))?.notes ?? {}))
    .toEqual(['The blue bottle']);
});

test('a refused camera and an unknown code each lead onward', async ({ bar, open }) => {
  holdUp('0000000000000000');
  const page = await open(await bar.member(), '/search');
  await failCameraOnce(page, 'NotAllowedError');
  await button(page, 'Scan a bottle').click();
  await expect(shown(page, 'Allow the camera to scan bottles')).toBeVisible();

  await button(page, 'Try again').click();
  await expect(shown(page, "This bottle isn't in our list")).toBeVisible();

  await button(page, 'Search by name').click();
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a bottle’s link counts as a scan, and has Home behind it', async ({ bar, open }) => {
  const { sake } = await bar.addSake();
  const page = await open(await seatedGuest(bar), `/s/${sake.qrToken}`);
  await expect(heading(page, sake.nameEn)).toBeVisible();
  await expect.poll(() => scannedSakeIds(bar)).toEqual([sake.id]);
  await button(page, 'Back').click();
  await expectHome(page);
});

test('a bottle’s page survives signing up, and outside a visit logs nothing', async ({ bar, open }) => {
  const { sake } = await bar.addSake();
  const page = await open(null, `/s/${sake.qrToken}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await button(page, 'Sign up').click();
  await answerQuestions(page);
  await button(page, 'Next').click();
  await button(page, 'Use e-mail instead').click();
  await fillCredentials(page, newAddress());
  await button(page, 'Create my account').click();
  await expect(page.getByRole('tab', { name: 'Reviews', selected: true })).toBeVisible();
  await expect(heading(page, sake.nameEn)).toBeVisible();

  await page.goto('/s/0000000000000000');
  await expect(shown(page, "This bottle isn't in our list")).toBeVisible();
  expect(await scannedSakeIds(bar)).toEqual([]);
});
