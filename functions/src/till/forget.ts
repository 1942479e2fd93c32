import { CURRENT } from '../../../domain/collections';
import type { Order } from '../../../domain/orders/records';
import { staffNumberOf, withoutSigner } from '../../../domain/till/stamps';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { readTill } from './books';

/** Their entries keep the staff number, which no longer leads to a name. */
export const forgetInTill = ({ db }: Pick<Services, 'db'>, userId: string): Promise<void> =>
  db.atomically(async (tx) => {
    const till = await readTill(tx);
    if (staffNumberOf(till, userId) !== null) tx.set('till', CURRENT, withoutSigner(till, userId));
  });

/** A receipt for these orders may be made out to their guest. */
export async function forgetAddressees(tx: Transaction, orders: readonly Order[]): Promise<void> {
  const receipts = orders.flatMap(({ receipt, voidedReceipts }) => [receipt ?? [], voidedReceipts].flat());
  const paymentIds = new Set(receipts.map(({ paymentId }) => paymentId));
  for (const payment of await Promise.all([...paymentIds].map((id) => tx.get('payments', id)))) {
    if (payment?.addressee) tx.set('payments', payment.id, { ...payment, addressee: '' });
  }
}
