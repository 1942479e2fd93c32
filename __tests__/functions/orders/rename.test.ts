import { openBar, type Bar } from '../../../dev/harness';
import { place, serve } from '../../../dev/harness/service';
import { renameInOrders } from '../../../functions/src/orders/rename';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

test('a new name reaches the orders on the board', async () => {
  const [guest, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  await bar.seat(guest);
  const { id } = await serve(staff, await place(guest, item));
  await renameInOrders(bar, guest.userId, 'Sumire');
  expect(await bar.db.get('orders', id)).toMatchObject({ guestName: 'Sumire' });
});
