import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '../../../domain/time';
import { expect, test } from '../../support/fixtures';
import { guestAt } from '../steps/orders';
import { setPasscode } from '../steps/visits';

test('check 2: the fifth wrong passcode locks entry for five minutes', async ({ bar, open }) => {
  const [member, staff] = await Promise.all([bar.member('guest'), bar.member('staff')]);
  await staff.ok('setPasscode', {
    passcodeId: randomUUID(),
    code: '482913',
    validFrom: 0,
    validTo: bar.now() + HOUR,
  });
  const guest = guestAt(await open(member));
  const countdown = guest.page.getByRole('timer');
  await guest.button('Check in').click();

  for (const warning of ['4 tries left', '3 tries left', '2 tries left', /One more try/]) {
    await guest.enterPasscode('000000');
    await expect(guest.text(warning)).toBeVisible();
    await expect(guest.text('Passcode not valid')).toBeVisible();
  }
  await guest.enterPasscode('000000');
  await expect(countdown).toHaveText(/Try again in (5:00|4:5\d)/);
  await expect(guest.button('Check in')).toBeDisabled();

  await guest.button('Back').click();
  await guest.button('Check in').click();
  await expect(countdown).toBeVisible();

  bar.setClock(bar.now() + 3 * MINUTE);
  await guest.page.reload();
  await expect(countdown).toHaveText(/Try again in [01]:\d\d/);

  const otherPhone = guestAt(await open(member, '/check-in'));
  await otherPhone.enterPasscode('482913');
  await expect(otherPhone.page.getByRole('timer')).toHaveText(/Try again in [01]:\d\d/);

  bar.setClock(bar.now() + 2 * MINUTE);
  await guest.page.clock.setSystemTime(Date.now() + 2 * MINUTE);
  await expect(countdown).toBeHidden();
  await guest.enterPasscode('４８２９１３');
  await expect(guest.page).toHaveURL('/menu');
});

test('check 3: the passcode that staff set opens a visit, and the Menu takes orders', async ({
  bar,
  open,
}) => {
  const [member, staff] = await Promise.all([bar.member('guest'), bar.member('staff'), bar.addSake()]);
  await bar.setSettings({ seats: ['Counter 1', 'Counter 2'] });
  await setPasscode(await open(staff, '/staff/passcode'), '482913');

  const guest = guestAt(await open(member, '/menu'));
  await guest.button('Check in to order').click();
  await guest.enterPasscode('482913');
  await guest.takeSeat('Counter 2');
  await expect(guest.page).toHaveURL('/menu');
  await expect(guest.button('Check in to order')).toBeHidden();
  expect(await bar.db.get('visits', member.userId)).toMatchObject({ status: 'active', seat: 'Counter 2' });

  await guest.order('Yukiakari Nama');
  await guest.seesOrder(1);
});
