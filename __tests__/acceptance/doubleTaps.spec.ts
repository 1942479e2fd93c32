import type { Locator } from '@playwright/test';
import { place, serve } from '../../dev/harness/service';
import { DOUBLE_TAP } from '../../src/components/common/useSingleTap';
import { expect, test, textsIn } from '../support/fixtures';
import { button, heading } from '../support/locators';
import { openReviewsTab, star } from './steps/journal';
import { cardOf, ordersOf, seatedGuest } from './steps/orders';

const t = textsIn('en');

/** The second tap is stamped 300 ms after the first, and sent once `next` shows, however slow the machine is. */
async function doubleTap(target: Locator, next: Locator) {
  const page = target.page();
  const devTools = await page.context().newCDPSession(page);
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 } as const;
  const tapAt = async (timestamp: number) => {
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await devTools.send('Input.dispatchMouseEvent', { type, timestamp, ...spot });
  };
  await page.waitForTimeout(DOUBLE_TAP.ms);
  const start = Date.now() / 1000;
  await tapAt(start);
  await next.hover();
  await tapAt(start + 0.3);
  await page.waitForTimeout(1000);
}

test('a double tap on Order now shows the cart, and places nothing', async ({ bar, open }) => {
  const { guest, member } = await seatedGuest(bar, open);
  await guest.choose('Yukiakari Nama');
  await doubleTap(guest.button('Order now'), guest.button('Place order'));
  await expect(guest.button('Place order')).toBeEnabled();
  expect(await ordersOf(bar, member)).toEqual([]);
});

test('a double tap on the top card’s Ready leaves the next order alone', async ({ bar, open }) => {
  const [member, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  await bar.seat(member);
  await place(member, item);
  const second = await place(member, item);
  const page = await open(staff, '/staff/board');
  await doubleTap(button(cardOf(page, 1), 'Ready'), page.getByRole('article').first().and(cardOf(page, 2)));
  expect(await bar.db.get('orders', second.id)).toMatchObject({ status: 'in_preparation' });
});

test('a double tap answers one question of the finder', async ({ bar, open }) => {
  await bar.addSake();
  const page = await open(await bar.member());
  await page.getByRole('button', { name: 'Not sure what to order?' }).click();
  const secondQuestion = heading(page, t('taste.finder.questions.body.title'));
  await doubleTap(page.getByRole('radio').first(), secondQuestion);
  await expect(secondQuestion).toBeVisible();
});

// Money has a second guard, which is enough by itself: the bill opens with no method chosen.
test('a double tap on Settle tab opens the bill, and records nothing', async ({ bar, open }) => {
  const [member, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  const { guestName } = await bar.seat(member);
  const order = await serve(staff, await place(member, item));
  const page = await open(staff, '/staff/seats');
  await page.getByRole('button', { name: guestName! }).first().click();
  const bill = page.getByRole('dialog', { name: 'Take payment' });
  await doubleTap(
    page.getByRole('dialog').getByRole('button', { name: 'Settle tab' }),
    heading(bill, 'Take payment'),
  );
  await expect(bill).toBeVisible();
  await expect(bill.getByRole('radio', { name: /Cash|Card|E-money/, checked: true })).toHaveCount(0);
  expect(await bar.db.get('orders', order.id)).toMatchObject({ paymentStatus: 'unpaid' });
});

test('a double tap on Save closes the review, and opens nothing beneath it', async ({ bar, open }) => {
  const [member, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(member);
  const page = await open(member, 'about:blank');
  await openReviewsTab(page, sake);
  await button(page, 'Write a review').click();
  await star(page, 3).click();
  await doubleTap(button(page, 'Save'), button(page, 'Edit your review'));
  await expect(page.getByRole('dialog')).toBeHidden();
});
