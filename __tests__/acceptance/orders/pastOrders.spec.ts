import { place } from '../../../dev/harness/service';
import { DAY } from '../../../domain/time';
import { expect, test } from '../../support/fixtures';
import { button, shown } from '../../support/locators';

test('a new phone fetches the latest orders and any still open, and earlier ones when they are wanted', async ({
  bar,
  open,
}) => {
  const [guest, other, { item }] = await Promise.all([bar.member(), bar.member(), bar.addSake()]);
  await bar.seat(guest);
  const order = await place(guest, item);
  await bar.db.atomically((tx) => {
    for (let age = 1; age < 120; age++)
      tx.set('orders', `old-${age}`, {
        ...order,
        id: `old-${age}`,
        number: age,
        open: age === 119,
        createdAt: order.createdAt - age * DAY,
      });
  });
  const [first] = await guest.ok('poll', { positions: [{ feed: 'orders', cursor: 0 }] });
  expect([Object.keys(first!.records).length, 'old-119' in first!.records]).toEqual([51, true]);
  expect(await other.ok('ownOrder', { orderId: 'old-110' })).toBeNull();

  const page = await open(guest, '/orders/old-110');
  await expect(shown(page, 'Order 110', { exact: true })).toBeVisible();
  await page.goto('/orders');
  for (const count of ['Your latest 50 orders', 'Your latest 100 orders']) {
    await expect(shown(page, count)).toBeVisible();
    await button(page, 'Show earlier orders').click();
  }
  await expect(shown(page, '120 orders', { exact: true })).toBeVisible();
  await place(guest, item);
  await expect(shown(page, '121 orders', { exact: true })).toBeVisible();
});
