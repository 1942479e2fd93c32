import { CURRENT } from '../../../domain/collections';
import { expect, test } from '../../support/fixtures';
import { button } from '../../support/locators';

test.use({ barOptions: { settings: null } });

test('an admin describes a new bar, typing as people really do', async ({ bar, open }) => {
  const page = await open(await bar.member('admin'), '/staff');
  const field = (name: string) => page.getByRole('textbox', { name });
  await expect(button(page, 'Add your first sake')).toBeVisible();
  await page.getByRole('button', { name: 'Describe your bar' }).click();

  await field('Bar name').fill(' 酒亭 雪見 ');
  await field('Invoice registration number').fill('T123');
  await field('Seat name').fill('カウンター１〜３');
  await button(page, 'Add').click();
  await button(page, 'Remove カウンター2').click();
  for (const name of ['Monday', 'Friday', 'Saturday', 'Monday'])
    await page.getByRole('switch', { name }).click();
  await field('Opens').first().fill('１７３０');
  await field('Closes').first().fill('26:00');
  await button(page, 'Use Friday’s hours for every open day').click();
  await field('Seat name').fill('Terrace');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter T followed by 13 digits')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await field('Invoice registration number').fill('ｔ1-2345-6789-0123');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Getting ready: 1 of 5 done' })).toBeVisible();

  const late = { opens: '17:30', closes: '02:00' };
  expect(await bar.db.get('settings', CURRENT)).toEqual({
    name: '酒亭 雪見',
    address: '',
    contact: '',
    registrationNumber: 'T1234567890123',
    seats: ['カウンター1', 'カウンター3', 'Terrace'],
    weeklyHours: [null, null, null, null, null, late, late],
    dayCutOff: '05:00',
    lastOrdersMinutes: 0,
    temperatures: [],
  });

  await button(page, 'Bar settings').click();
  await page.getByRole('switch', { name: 'Friday' }).click();
  await button(page, 'Save').click();
  await expect(field('Bar name')).toBeHidden();
  expect((await bar.db.get('settings', CURRENT))?.weeklyHours).toEqual([...Array(6).fill(null), late]);
});
