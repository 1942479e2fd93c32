import type { Locator } from '@playwright/test';
import { place } from '../../dev/harness/service';
import { DOUBLE_TAP } from '../../src/components/common/useSingleTap';
import { expect, test, textsIn } from '../support/fixtures';
import { button, heading } from '../support/locators';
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
  await page.waitForTimeout(1500);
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
  await doubleTap(button(cardOf(page, 1), 'Ready'), button(cardOf(page, 1), 'Write off order 1'));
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
