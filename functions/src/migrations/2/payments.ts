import { eachRecord, type Records } from '../eachRecord';

interface Stamp {
  at: number;
  businessDay: string;
  /** A user's id. */
  by: string | null;
}

interface Order {
  id: string;
  totalJpy: number;
  paymentRef: string | null;
  receipt: (Stamp & { number: string; method: string; issuer: object }) | null;
  writeOff: Stamp | null;
  refund: Stamp | null;
}

interface Payment {
  number: string;
  orderIds: string[];
  tenders: { method: string; amountJpy: number }[];
}

interface Till {
  signers: { userId: string | null; names: { since: number; name: string }[] }[];
}

/** Swaps the user's id for a staff number, giving out the next one if they have none. */
async function numbered<Old extends Stamp>(tx: Records, stamp: Old) {
  const { by: userId } = stamp;
  if (userId === null) return stamp;
  const { signers = [] } = ((await tx.get('till', 'current')) ?? {}) as Partial<Till>;
  const place = signers.findIndex((signer) => signer.userId === userId);
  if (place >= 0) return { ...stamp, by: place + 1 };

  const user = (await tx.get('users', userId)) as { displayName: string } | undefined;
  if (!user) return { ...stamp, by: null };
  const signer = { userId, names: [{ since: 0, name: user.displayName }] };
  tx.set('till', 'current', {
    lastSerial: 0,
    frozenThrough: null,
    floatJpy: null,
    signers: [...signers, signer],
  });
  return { ...stamp, by: signers.length + 1 };
}

/** Orders that one request settled share its id and its instant, and become one payment. */
async function withPayment(tx: Records, order: Order, { method, ...old }: NonNullable<Order['receipt']>) {
  const receipt = await numbered(tx, old);
  const id = method === 'gateway' ? order.id : `${old.at}-${order.paymentRef}`.slice(0, 128);
  const earlier = (await tx.get('payments', id)) as Payment | undefined;
  const payment: Payment = {
    number: earlier?.number ?? `P${receipt.number}`,
    orderIds: [...(earlier?.orderIds ?? []), order.id],
    tenders: [{ method, amountJpy: (earlier?.tenders[0]?.amountJpy ?? 0) + order.totalJpy }],
  };
  tx.set('payments', id, { ...receipt, ...payment, id, addressee: '', revision: 0, voided: null });
  return { ...receipt, paymentId: id, paymentNumber: payment.number, methods: [method], voided: null };
}

/** Format 1 had no record of a payment beyond each order's receipt, and named staff by their accounts. */
export const addPayments = [
  eachRecord<Order>('orders', async (order, { tx }) => ({
    ...order,
    receipt: order.receipt && (await withPayment(tx, order, order.receipt)),
    writeOff: order.writeOff && (await numbered(tx, order.writeOff)),
    refund: order.refund && { ...(await numbered(tx, order.refund)), id: order.id },
    voidedReceipts: [],
    reinstatements: 0,
    takenOff: [],
  })),
  eachRecord<Stamp & { orderId: string }>('tillEntries', async (entry, { tx }) => {
    const order = (await tx.get('orders', entry.orderId)) as
      { receipt: { paymentNumber: string } | null } | undefined;
    const paymentNumber = order?.receipt?.paymentNumber ?? null;
    return { ...(await numbered(tx, entry)), serial: 0, reversal: false, corrects: null, paymentNumber };
  }),
];
