import type { Bar } from '../../../dev/harness';
import { serve } from '../../../dev/harness/service';
import { expect, test, type Open } from '../../support/fixtures';
import { ordersOf, seatedGuest } from '../steps/orders';

/** A guest looking at their first order: two glasses, served. */
async function servedGuest(bar: Bar, open: Open) {
  const [{ guest, member }, staff] = await Promise.all([
    seatedGuest(bar, open, { temperatures: ['nurukan'] }),
    bar.member('staff'),
  ]);
  await guest.order('Yukiakari Nama', 2);
  await guest.seesOrder(1);
  const [order] = await ordersOf(bar, member);
  await serve(staff, order!);
  await expect(guest.button('Pay · ¥1,760')).toBeVisible();
  return { guest, member, staff };
}

test('the same again is two taps, and the tab adds the night up', async ({ bar, open }) => {
  const { guest } = await servedGuest(bar, open);
  await guest.button('Order again').click();
  await guest.button('Place order').click();
  await guest.seesOrder(2);
  await expect(guest.text('90 ml × 2 · Nurukan')).toBeVisible();

  await guest.page.goto('/tonight');
  await expect(guest.fact('Due · tax incl.')).toContainText('¥1,760');
  await expect(guest.fact('Not served yet')).toContainText('¥1,760');
  await expect(guest.fact('Pure alcohol tonight')).toContainText('21.6 g');
});

test('asking twice for the bill makes one call, and check-out warns of the debt', async ({ bar, open }) => {
  const { guest, member, staff } = await servedGuest(bar, open);
  await guest.page.goto('/tonight');
  await guest.button('Bill, please').click();
  await guest.button('Bill, please').click();
  await expect(guest.button('Bill, please')).toBeEnabled();
  await expect(guest.text('The bill: we’ve told the staff')).toBeVisible();
  expect((await bar.db.get('visits', member.userId))?.calls).toHaveLength(1);
  await staff.ok('answerCall', { holderId: member.userId, reason: 'bill' });
  await expect(guest.text('The bill: someone is coming')).toBeVisible();

  await guest.button('Check out').click();
  await expect(guest.sheet).toContainText('You still owe ¥1,760');
  await guest.button('Check out anyway').click();
  await expect(guest.button('Check in')).toBeVisible();
  await expect(guest.button('Tonight’s tab')).toContainText('¥1,760 due');
});

test('offline, ordering and paying wait; back online, an approved payment opens the receipt', async ({
  bar,
  open,
}) => {
  bar.setGateway('approve');
  const { guest } = await servedGuest(bar, open);
  await guest.page.context().setOffline(true);
  await expect(guest.button('Pay · ¥1,760')).toBeDisabled();
  await guest.button('Order again').click();
  await expect(guest.button('Place order')).toBeDisabled();
  await guest.button('Back').click();

  await guest.page.context().setOffline(false);
  await guest.openPayment();
  await guest.button('Pay in the app').click();
  await expect(guest.fact('Payment method')).toContainText('In the app');
});
