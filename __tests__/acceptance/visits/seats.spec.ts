import { cartOf, place, serve, servingsLeft, verdictOf } from '../../../dev/harness/service';
import { openOrders } from '../../../domain/orders/queries';
import { expect, test } from '../../support/fixtures';
import { button } from '../../support/locators';
import { loseOnce } from '../steps/account';
import { addToSlip } from '../steps/orders';
import { settleTab } from '../steps/till';
import { partyAt } from '../steps/visits';

test.use({ barOptions: { settings: { seats: ['Counter 1', 'Table A'] } } });

test('a tab follows its guest to another seat, and stays in sight after the visit ends', async ({
  bar,
  open,
}) => {
  const [staff, guest, { item }] = await Promise.all([
    bar.member('staff'),
    bar.member('guest'),
    bar.addSake(),
  ]);
  await bar.seat(guest, 'Counter 1');
  const orders = [
    await serve(staff, await place(guest, item)),
    await serve(staff, await place(guest, [item, 2])),
  ];
  const page = await open(staff, '/staff/seats');
  await expect(partyAt(page, 'Counter 1')).toContainText('¥2,640 due');

  await page.getByRole('button', { name: 'Aoi' }).click();
  await button(page, 'Move to another seat').click();
  await page.getByRole('radio', { name: 'Table A' }).click();
  await expect(partyAt(page, 'Table A')).toContainText('¥2,640 due');

  await page.getByRole('button', { name: 'Aoi' }).click();
  await button(page, 'End visit').click();
  const question = page.getByRole('dialog', { name: 'End this visit?' });
  await expect(question).toContainText('¥2,640 is still open');
  await button(question, 'End visit').click();
  await expect(page.getByRole('heading', { name: 'Left with orders open' })).toBeVisible();

  await settleTab(page, 'Table A', 'E-money');
  await expect(partyAt(page, 'Table A')).toBeHidden();
  for (const { id } of orders)
    expect((await bar.db.get('orders', id))?.receipt?.methods).toEqual(['e_money']);
});

test('a guest who checks in again has one tab, the same as on their own phone', async ({ bar, open }) => {
  const [staff, guest, { item }] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  for (const seat of ['Counter 1', 'Table A']) {
    await bar.seat(guest, seat);
    await serve(staff, await place(guest, item));
  }
  const [page, phone] = [await open(staff, '/staff/seats'), await open(guest)];
  await expect(phone.getByText('¥1,760')).toBeVisible();
  await expect(partyAt(page, 'Table A')).toContainText('¥1,760 due');
  await expect(page.getByRole('heading', { name: 'Left with orders open' })).toBeHidden();

  await settleTab(page, 'Table A', 'E-money');
  await expect.poll(() => bar.db.list(openOrders({ open: true }))).toEqual([]);
});

test('pausing holds back guests’ orders until it is switched off', async ({ bar, open }) => {
  const [staff, guest, { item }] = await Promise.all([
    bar.member('staff'),
    bar.member('guest'),
    bar.addSake(),
  ]);
  await bar.seat(guest, 'Counter 1');
  const pause = (await open(staff, '/staff/seats')).getByRole('switch', { name: 'Pause ordering' });
  await pause.click();
  await expect(pause).toBeChecked();
  expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('ordering_paused');
  await pause.click();
  await expect(pause).not.toBeChecked();
  expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('ok');
});

test('a walk-in’s order whose reply is lost is placed once', async ({ bar, open }) => {
  const [staff, { item }] = await Promise.all([bar.member('staff'), bar.addSake()]);
  const page = await open(staff, '/staff/seats');
  await button(page, 'Table A').click();
  await addToSlip(page, 'Yukiakari Nama', 2);
  await loseOnce(page, 'placeWalkInOrder', 'reply');
  await button(page, 'Put on the board').click();
  await expect(page.getByText('We couldn’t reach the bar')).toBeVisible();
  await button(page, 'Put on the board').click();
  await expect(partyAt(page, 'Table A')).toContainText('¥1,760 not served yet');
  expect(await servingsLeft(bar, item)).toBe(8);
});
