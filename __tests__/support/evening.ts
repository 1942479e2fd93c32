import { randomUUID } from 'node:crypto';
import type { Bar, Member } from '../../dev/harness';
import { paymentFor } from '../../dev/harness/service';

/** Leaves a seated guest with three orders of ¥880: the first paid, the second served, the third in preparation. */
export async function spendEvening(bar: Bar, guest: Member, staff: Member) {
  const [{ sake, item }] = await Promise.all([bar.addSake(), bar.seat(guest, 'Counter 3')]);
  const [paid, unpaid, preparing] = [randomUUID(), randomUUID(), randomUUID()];
  const lines = [{ sakeIds: [sake.id], menuItemId: item.id, qty: 1, temperature: null }];
  for (const orderId of [paid, unpaid, preparing])
    await guest.ok('placeOrder', { orderId, lines, note: '', expectedTotalJpy: 880 });
  for (const to of ['ready', 'served'] as const)
    await Promise.all([paid, unpaid].map((orderId) => staff.ok('advanceOrder', { orderId, to })));
  await staff.ok('recordPayment', paymentFor([{ id: paid, totalJpy: 880 }]));
  const { businessDay } = (await bar.db.get('orders', paid))!;
  return { sake, paid, unpaid, preparing, businessDay };
}
