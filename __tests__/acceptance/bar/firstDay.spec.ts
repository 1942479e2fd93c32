import { memberCodeOf } from '../../../domain/account/profile';
import { makeAdmin } from '../../../functions/src/account/makeAdmin';
import { expect, test } from '../../support/fixtures';
import { button, field, heading, shown } from '../../support/locators';
import { OWNERS_LIST } from '../../support/sheets';
import { signUp } from '../steps/account';
import { describeBar } from '../steps/bar';
import { FAKE_CAMERA, holdUp } from '../steps/camera';
import { chooseFile, printLabels, storedSakes } from '../steps/catalogue';
import { guestAt, markReady, markServed, ordersOf } from '../steps/orders';
import { setPasscode } from '../steps/visits';

test.use({ ...FAKE_CAMERA, barOptions: { settings: null } });

const SAKE = { nameJa: '山泉 純米', spoken: 'Yamaizumi Junmai' };

test('first day: from an empty database to a served order', async ({ bar, open }, testInfo) => {
  test.slow();
  const owner = await open(null);
  const bartender = await open(null);

  await test.step('the owner signs up, and the operator makes them the first admin', async () => {
    const { userId } = await signUp(owner, bar, 'Okami');
    await makeAdmin(bar, memberCodeOf((await bar.db.get('users', userId))!));
    await owner.getByRole('tab', { name: 'My sake' }).click();
    await owner.getByRole('button', { name: 'Staff Console' }).last().click();
    await expect(button(owner, 'Add your first sake')).toBeVisible();
  });

  await test.step('they describe the bar', () =>
    describeBar(owner, { name: '酒亭 もっきり', seats: 'Counter 1-8' }));

  await test.step('they make a bartender staff', async () => {
    await signUp(bartender, bar, 'Haru');
    await owner.goto('/staff/accounts');
    await field(owner, 'Name, e-mail or member code').fill('Haru');
    await owner.getByRole('button', { name: 'Haru' }).click();
    await owner.getByRole('radio', { name: /^Staff/ }).click();
    await button(owner, 'Save').click();
    await expect(owner.getByRole('dialog')).toBeHidden();
  });

  await test.step('they import 300 sakes', async () => {
    await owner.goto('/staff');
    await button(owner, 'Import a spreadsheet').click();
    await chooseFile(button(owner, 'Choose a file'), '日本酒.csv', OWNERS_LIST.join('\r\n'));
    await button(owner, 'Next').click();
    await expect(button(owner, 'Next')).toBeDisabled();
    await owner.getByRole('radio', { name: 'Tax included' }).click();
    await button(owner, 'Next').click();
    await expect(shown(owner, '120 sakes will go on the menu')).toBeVisible();
    expect(await storedSakes(bar)).toEqual([]);

    await button(owner, 'Import 300 sakes').click();
    await expect(owner.getByRole('progressbar', { name: 'Importing…' })).toBeVisible();
    await expect(shown(owner, '300 added, 0 changed')).toBeVisible();
    expect(await storedSakes(bar)).toHaveLength(300);
  });

  await test.step('they fill in a reading', async () => {
    await owner.getByRole('button', { name: '300 sakes have words with no reading' }).click();
    await field(owner, 'Reading of 山泉').fill('やまいずみ');
    // Two more are suggested: 雪鶴 and 山鶴 happen to be real brands.
    await button(owner, 'Confirm 3 readings').click();
    await expect(shown(owner, 'Confirmed (3)')).toBeVisible();
    await button(owner, 'Back').click();
  });

  await test.step('they print the labels', async () => {
    await button(owner, 'Print bottle labels').click();
    const { names, pages, firstPage, firstLabel } = await printLabels(
      owner,
      testInfo.outputPath('labels.pdf'),
    );
    expect([names.length, pages, new Set(firstPage).size, firstLabel.length]).toEqual([300, 13, 24, 1]);
    expect(names[0]).toBe(SAKE.nameJa);
    holdUp(firstLabel[0]!);
  });

  await test.step('the bartender sets tonight’s passcode', () => setPasscode(bartender, '482913'));

  await test.step('a guest checks in, scans the first label, orders that sake and is served', async () => {
    const guest = guestAt(await open(null));
    const member = await signUp(guest.page, bar);
    await guest.button('Check in').click();
    await guest.enterPasscode('482913');
    await guest.takeSeat('Counter 3');
    await guest.button('Scan').last().click();
    await expect(heading(guest.page, SAKE.spoken)).toBeVisible();
    await guest.button('Add to cart').click();
    await guest.button('Order now').click();
    await guest.button('Place order').click();
    await guest.seesOrder(1);

    await markReady(bartender, 1);
    await markServed(bartender, 1);
    await expect(guest.button('Pay · ¥770')).toBeVisible();
    expect(await ordersOf(bar, member)).toMatchObject([
      { status: 'served', seat: 'Counter 3', totalJpy: 770 },
    ]);
  });
});
