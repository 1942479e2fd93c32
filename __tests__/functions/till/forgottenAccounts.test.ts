import { openBar, type Bar, type Member } from '../../../dev/harness';
import { paymentFor, place, servingsLeft } from '../../../dev/harness/service';
import { readDay, refundOf } from '../../../dev/harness/till';
import { openOrders } from '../../../domain/orders/queries';
import { HOUR } from '../../../domain/time';
import { partiesOf } from '../../../domain/visits/parties';
import type { Services } from '../../../functions/src/core/services';
import { forgetInOrders } from '../../../functions/src/orders/forget';
import { forgetInTill } from '../../../functions/src/till/forget';
import { forgetInVisits } from '../../../functions/src/visits/forget';
import { booksOf } from '../../support/books';

let bar: Bar;
let admin: Member;

const { at, rowsOf, drink } = booksOf(() => ({ bar, admin }));

beforeAll(async () => {
  bar = await openBar();
  admin = await bar.member('admin', { displayName: '=Okami' });
});
afterAll(() => bar.close());

describe('a forgotten account', () => {
  async function forget({ userId }: Member): Promise<void> {
    await forgetInOrders({ db: bar.db, clock: bar.now } as Services, userId);
    await forgetInVisits(bar, userId);
    await forgetInTill(bar, userId);
  }

  async function everythingStored(): Promise<string> {
    const names = ['orders', 'till', 'tillEntries', 'payments', 'visits', 'checkInLocks', 'passcode'];
    const found = await Promise.all(names.map((name) => bar.firestore.collection(name).get()));
    return JSON.stringify(found.flatMap(({ docs }) => docs.map((doc) => [doc.id, doc.data()])));
  }

  test('leaves orders that staff can open, settle, refund and export, with no name', async () => {
    at('2027-03-05', '19:00');
    const [guest, { item }] = await Promise.all([
      bar.member('guest', { displayName: 'Tsubaki' }),
      bar.addSake(),
    ]);
    await bar.seat(guest, 'Table 2');
    const [paid, due] = [await drink(guest, 800), await drink(guest, 600), await place(guest, item)];
    const payment = await admin.ok('recordPayment', paymentFor([paid]));
    await guest.ok('addressReceipt', { paymentId: payment.id, addressee: 'Tsubaki' });
    await guest.call('checkIn', { code: '000000' });
    await Promise.all([forget(guest), forget(guest)]);

    expect((await readDay(admin, '2027-03-05')).orders).toMatchObject([
      { number: 3, status: 'cancelled' },
      { number: 2, open: true, seat: 'Table 2', guestName: null },
      { number: 1, paymentStatus: 'paid', guestName: null },
    ]);
    expect(await servingsLeft(bar, item)).toBe(10);
    await admin.ok('refund', refundOf(paid));
    await admin.ok('recordPayment', paymentFor([due]));
    expect((await rowsOf('2027-03')).map((row) => row.Total)).toEqual(['880', '-880', '660']);
    expect(await everythingStored()).not.toMatch(new RegExp(`Tsubaki|${guest.userId}`));
  });

  test('with two unpaid visits leaves one tab', async () => {
    const guest = await bar.member();
    for (const [date, seat] of [
      ['2027-03-12', 'Table 7'],
      ['2027-03-19', 'Table 8'],
    ] as const) {
      at(date, '19:00');
      await bar.seat(guest, seat);
      await drink(guest, 800);
    }
    await forget(guest);
    const open = (await bar.db.list(openOrders({ open: true }))).filter(
      ({ businessDay }) => businessDay >= '2027-03-12',
    );
    expect(partiesOf([], open, [], bar.now()).gone).toMatchObject([
      { seat: 'Table 8', tab: { dueJpy: 1760 } },
    ]);
  });

  test('of staff keeps its number on its entries, and a new name changes none of them', async () => {
    at('2027-04-02', '19:00');
    const [guest, staff] = await Promise.all([bar.member(), bar.member('staff', { displayName: 'Haru' })]);
    await bar.seat(guest);
    await staff.ok('setPasscode', {
      passcodeId: 'april',
      code: '123456',
      validFrom: 0,
      validTo: bar.now() + HOUR,
    });
    await staff.ok('recordPayment', paymentFor([await drink(guest, 800)]));
    await staff.ok('renameProfile', { displayName: 'Mio' });
    at('2027-04-02', '19:30');
    await staff.ok('writeOff', { orderId: (await drink(guest, 800)).id, reason: 'Spilt' });
    const signatures = async () =>
      (await rowsOf('2027-04')).map((row) => `${row['Recorded by']} ${row['Staff no.']}`);
    expect(await signatures()).toEqual(['Haru 2', 'Mio 2']);

    await forget(staff);
    expect(await everythingStored()).not.toContain(staff.userId);
    expect(await signatures()).toEqual(['#2 2', '#2 2']);
  });
});
