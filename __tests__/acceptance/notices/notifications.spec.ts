import type { Bar } from '../../../dev/harness';
import { place, serve } from '../../../dev/harness/service';
import { localPushSender } from '../../../dev/server/adapters';
import { expect, test, type Open } from '../../support/fixtures';
import { button, field } from '../../support/locators';
import { answer, signInFromWelcome, signOut } from '../steps/account';
import { tokensOf, watchNotifications } from '../steps/phone';

async function waitingGuest(bar: Bar, open: Open, permission?: NotificationPermission) {
  const [guest, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  await bar.seat(guest);
  const page = await open(guest);
  const tray = await watchNotifications(page, permission);
  const order = await place(guest, item);
  await expect(page.getByText('In Preparation')).toBeVisible();
  await expect.poll(() => tokensOf(bar, guest)).toHaveLength(1);
  const [token] = await tokensOf(bar, guest);
  return { guest, staff, order, page, tray, token: token! };
}

test('each change is told once, whichever way it arrives, and a tap opens the order', async ({
  bar,
  open,
}) => {
  const { staff, order, page, tray, token } = await waitingGuest(bar, open);
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  // Only the channel knows of this one, and it comes after the channel's copy of the first.
  await localPushSender.send(token.channelId, {
    key: 'last',
    title: 'By push',
    body: '',
    target: { kind: 'order', id: order.id },
  });
  await expect.poll(tray.titles).toEqual(['Order 1 is ready', 'By push']);

  await tray.tapLatest();
  await expect(page.getByRole('heading', { name: 'Order 1 is ready' })).toBeVisible();
});

test('a phone that no push reaches is told by its listeners', async ({ bar, open }) => {
  const { staff, order, tray, token } = await waitingGuest(bar, open);
  await bar.db.atomically((tx) => tx.delete('deviceTokens', token.id));
  await staff.ok('cancelOrder', { orderId: order.id, reason: 'Corked' });
  await expect.poll(tray.titles).toEqual(['Order 1 was cancelled']);
});

test('with permission denied, the status still moves and Settings says that notifications are off', async ({
  bar,
  open,
}) => {
  const { staff, order, page, tray } = await waitingGuest(bar, open, 'denied');
  await serve(staff, order);
  await expect(page.getByText('Served', { exact: true })).toBeVisible();
  expect(await tray.titles()).toEqual([]);

  await page.goto('/settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
});

test('the switches decide: order updates go quiet, and a notice arrives once opted in', async ({
  bar,
  open,
}) => {
  const { guest, staff, order, page, tray } = await waitingGuest(bar, open);
  await button(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'News from the bar' })).not.toBeChecked();
  for (const name of ['Order updates', 'News from the bar']) await page.getByRole('switch', { name }).click();
  await expect
    .poll(() => bar.db.get('users', guest.userId))
    .toMatchObject({ notifyOrders: false, notifyContent: true });
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });

  const desk = await open(staff, '/staff/notices');
  await button(desk, 'Write a notice').click();
  await field(desk, 'English title').fill('First pressings');
  await button(desk, 'Publish').click();
  await expect(desk.getByRole('alert')).toHaveText('Write this in Japanese or in English');
  await field(desk, 'English text').fill('Six new sakes, this week only.');
  await button(desk, 'Publish').click();
  await button(desk, 'Publish now').click();

  await expect.poll(tray.titles).toEqual(['First pressings']);
  await tray.tapLatest();
  await expect(page.getByRole('heading', { name: 'First pressings' })).toBeVisible();

  await button(desk, 'Take down “First pressings”').click();
  await button(desk, 'Take down').click();
  await expect(page.getByText('This notice is no longer up')).toBeVisible();
  expect(await tray.titles()).toEqual([]);
});

test('signing out removes the phone’s token', async ({ bar, open }) => {
  const { guest, page } = await waitingGuest(bar, open);
  await signOut(page);
  await expect.poll(() => tokensOf(bar, guest)).toEqual([]);
});

test('signing out offline clears the tray, and nothing of that guest’s reaches the next', async ({
  bar,
  open,
}) => {
  const { guest, staff, order, page, tray } = await waitingGuest(bar, open);
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });
  await expect.poll(tray.titles).toHaveLength(1);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.context().setOffline(true);
  await answer(page, 'Sign out');
  await expect.poll(tray.titles).toEqual([]);

  await page.context().setOffline(false);
  const next = await bar.member();
  await signInFromWelcome(page, next.email);
  await expect.poll(() => tokensOf(bar, next)).toHaveLength(1);
  expect(await tokensOf(bar, guest)).toEqual([]);

  await button(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Order updates' })).toBeChecked();
  const [token] = await tokensOf(bar, next);
  for (const { userId } of [guest, next]) {
    const target = { kind: 'order', id: order.id } as const;
    await localPushSender.send(token!.channelId, { key: userId, title: userId, body: '', target, userId });
  }
  await expect.poll(tray.titles).toEqual([next.userId]);
});
