import type { Locator } from '@playwright/test';
import { PHONE, TABLET } from '../../../dev/harness/browser';
import { atOnce, place } from '../../../dev/harness/service';
import { expect, test } from '../../support/fixtures';
import { button, shown } from '../../support/locators';
import { cardOf, ordersOf } from '../steps/orders';
import { setVisibility } from '../steps/phone';

const SAKE = 'Yukiakari Nama';

test.use({ barOptions: { settings: { seats: ['Counter 1', 'Table A'] } } });

async function tap(...controls: Locator[]) {
  for (const control of controls) await control.click();
}

test('taps: from a phone’s board, a ticket takes 1, a call 1, another glass 4 and the same again 3', async ({
  bar,
  open,
}) => {
  const [staff, guest, { item }] = await Promise.all([
    bar.member('staff'),
    bar.member(),
    bar.addSake({ items: [{}, { servingMl: 180, priceJpy: 1500 }] }),
  ]);
  await bar.seat(guest, 'Counter 1');
  await place(guest, item);
  await guest.ok('callStaff', { reason: 'water' });
  const [board, phone] = [await open(staff, '/staff/board'), await open(guest)];
  const served = button(board, 'Already served').last();

  await tap(button(cardOf(board, 1), 'Served'));
  await expect(shown(phone, '¥880 due')).toBeVisible();

  await tap(board.getByRole('button', { name: 'Counter 1 asks for water' }));
  await expect(shown(phone, 'Water: someone is coming')).toBeVisible();
  await expect(shown(board, 'asks for water')).toBeHidden();

  await tap(
    button(board, 'Spoken order'),
    board.getByRole('radio', { name: 'Aoi' }),
    button(board, `${SAKE} 180 ml`),
    served,
  );
  await expect(shown(phone, '¥2,530 due')).toBeVisible();

  await tap(board.getByRole('tab', { name: 'Served' }), button(board, 'Same again'), served);
  await expect(shown(phone, '¥4,180 due')).toBeVisible();
  expect((await ordersOf(bar, guest)).map(({ status }) => status)).toEqual(['served', 'served', 'served']);
});

test('a spoken order’s “Sold out” goes once the quantity is corrected, and running out keeps the sake off sale', async ({
  bar,
  open,
}) => {
  const [staff] = await Promise.all([bar.member('staff'), bar.addSake({ items: [{ stockServings: 1 }] })]);
  const page = await open(staff, '/staff/board', { viewport: TABLET });
  const start = [button(page, 'Spoken order'), page.getByRole('radio', { name: 'Table A' })];
  const [glass, send] = [button(page, `${SAKE} 90 ml`), button(page, 'Put on the board')];
  await tap(...start, glass, glass, send);
  await expect(shown(page, 'Sold out or not enough left')).toBeVisible();
  await tap(button(page, `One fewer: ${SAKE}`));
  await expect(shown(page, 'Sold out or not enough left')).toBeHidden();

  await tap(send, button(page, 'Cancel order 1'), page.getByRole('radio', { name: 'We’ve run out' }));
  await expect(page.getByRole('switch', { name: SAKE })).toBeChecked();
  await tap(button(page, 'Cancel the order'));
  await expect(cardOf(page, 1)).toBeHidden();
  await tap(...start);
  await expect(glass).toContainText('Sold out');
});

test('eight one-line tickets fit whole on a tablet, above the strips, and scroll on a phone', async ({
  bar,
  open,
}) => {
  const [staff, guest, { item }] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  await bar.seat(guest, 'Counter 1');
  await atOnce(8, () => place(guest, item));
  await guest.ok('callStaff', { reason: 'water' });
  const page = await open(staff, '/staff/board', { viewport: TABLET });
  await expect(shown(page, '8 new orders')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(8);
  for (const ticket of await page.getByRole('article').all())
    await expect(ticket).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(PHONE);
  await expect(page.getByRole('tablist')).toBeVisible();
  await cardOf(page, 1).hover();
  await page.mouse.wheel(0, 2000);
  await expect(cardOf(page, 8)).toBeInViewport({ ratio: 1 });
});

test('a browser says that sound is off until one tap, chimes after it, and keeps asking to stay awake', async ({
  bar,
  open,
}) => {
  const [staff, guest, { item }] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  await bar.seat(guest, 'Counter 1');
  const page = await open(staff, '/staff/stock');
  // Playwright's own scripts count as a tap, so the page is made to start as an untouched one does.
  await page.addInitScript(`
    globalThis.counts = { chimes: 0, wakeLocks: 0 };
    globalThis.AudioContext = class extends AudioContext { constructor() { super(); this.suspend(); } };
    AudioBufferSourceNode.prototype.start = function () { counts.chimes += this.buffer.duration > 1 };
    navigator.wakeLock.request = async () => (counts.wakeLocks += document.visibilityState === 'visible', {});`);
  await page.reload();
  const counts = () => page.evaluate('counts');

  await tap(page.getByRole('button', { name: 'Sound is off' }));
  await expect(shown(page, 'Sound is off')).toBeHidden();
  await expect.poll(counts).toEqual({ chimes: 1, wakeLocks: 1 });
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await place(guest, item);
  await expect.poll(counts).toEqual({ chimes: 2, wakeLocks: 2 });
  await tap(button(page, 'Show the orders'));
  await expect(cardOf(page, 1)).toBeVisible();
});
