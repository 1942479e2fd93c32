import Papa from 'papaparse';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { paymentFor, place, serve, servingsLeft } from '../../../dev/harness/service';
import type { Locale } from '../../../domain/language';
import { HOUR, japanInstant } from '../../../domain/time';
import { forgetInOrders } from '../../../functions/src/orders/forget';
import { renameInOrders } from '../../../functions/src/orders/rename';
import { forgetInVisits } from '../../../functions/src/visits/forget';

let bar: Bar;
let admin: Member;

const at = (date: string, time: string) => bar.setClock(japanInstant(date, time), { frozen: true });
const csvOf = async (month: string, locale: Locale = 'en') =>
  Buffer.from((await admin.ok('monthReport', { month, locale })).base64, 'base64').toString();
const rowsOf = async (month: string) =>
  Papa.parse<Record<string, string>>(await csvOf(month), { header: true }).data;

async function drink(guest: Member, ...prices: number[]) {
  const { offer } = await bar.addSake({ items: prices.map((priceJpy) => ({ priceJpy })) });
  return serve(admin, await place(guest, ...offer.items));
}

beforeAll(async () => {
  bar = await openBar();
  admin = await bar.member('admin', { displayName: '=Okami' });
});
afterAll(() => bar.close());

describe('a night across the end of a month', () => {
  beforeAll(async () => {
    const guest = await bar.member();
    at('2027-01-31', '23:30');
    await bar.seat(guest);
    const [a, b, c] = [await drink(guest, 854), await drink(guest, 855), await drink(guest, 856)];
    const [pair, spilt] = [await drink(guest, 106, 106), await drink(guest, 1000)];
    at('2027-02-01', '01:00');
    await drink(guest, 500);
    await admin.ok('recordPayment', paymentFor([a, b]));
    await admin.ok('recordPayment', paymentFor([c], 'card_terminal'));
    await admin.ok('writeOff', { orderId: spilt.id, reason: '=1+1\n"spilt", sorry' });
    at('2027-02-01', '18:00');
    await admin.ok('recordPayment', paymentFor([pair]));
    await admin.ok('refund', { orderId: a.id, reason: 'Corked' });
  });

  test('is reported on the day that it began', async () => {
    const { report, staffNames } = await admin.ok('dayReport', { businessDay: '2027-01-31' });
    expect(report).toMatchObject({
      takings: { count: 3, taxJpy: 256, totalJpy: 2821 },
      cashExpectedJpy: 1879,
      refunds: { count: 0 },
      writeOffs: { count: 1, totalJpy: 1100 },
      unpaid: { count: 1, totalJpy: 550 },
    });
    expect(report.byMethod).toContainEqual({ method: 'card_terminal', count: 1, taxJpy: 86, totalJpy: 942 });
    expect(staffNames).toEqual({ [admin.userId]: '=Okami' });
  });

  test('leaves a late payment and a refund to the day that the money moved, whatever the cut-off becomes', async () => {
    await bar.setSettings({ dayCutOff: '00:00' });
    const day = await admin.ok('dayReport', { businessDay: '2027-02-01' });
    expect(day.report).toMatchObject({
      takings: { totalJpy: 233 },
      refunds: { totalJpy: -939 },
      net: { taxJpy: -64, totalJpy: -706 },
      cashExpectedJpy: -706,
    });
    expect(day.orders.map(({ number }) => number)).toEqual([4, 1]);
  });

  test('is exported with the amounts that were stored', async () => {
    const summary = async (month: string) =>
      (await rowsOf(month)).map((row) =>
        [row.Type, row.Number, row.Tax, row.Total, row['Written off']].join(' '),
      );
    expect(await summary('2027-01')).toEqual([
      'Payment 20270131-001 85 939 0',
      'Payment 20270131-002 85 940 0',
      'Payment 20270131-003 86 942 0',
      'Write-off 20270131-005 0 0 1100',
    ]);
    expect(await summary('2027-02')).toEqual([
      'Refund 20270131-001 -85 -939 0',
      'Payment 20270131-004 21 233 0',
    ]);
  });

  test('opens in Excel as Japanese, with text that cannot run as a formula', async () => {
    expect(await csvOf('2027-01', 'ja')).toMatch(/^\uFEFF営業日,.*\r\n2027-01-31,2027-02-01 01:00,売上,/);
    expect((await rowsOf('2027-01'))[3]).toMatchObject({
      Reason: `'=1+1\n"spilt", sorry`,
      'Recorded by': "'=Okami",
    });
  });
});

describe('a forgotten account', () => {
  async function forget({ userId }: Member): Promise<void> {
    await forgetInOrders({ db: bar.db, clock: bar.now }, userId);
    await forgetInVisits(bar, userId);
  }

  async function everythingStored(): Promise<string> {
    const names = ['orders', 'tillEntries', 'visits', 'checkInLocks', 'passcode'];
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
    await admin.ok('recordPayment', paymentFor([paid]));
    await guest.call('checkIn', { code: '000000' });
    await Promise.all([forget(guest), forget(guest)]);

    expect((await admin.ok('dayReport', { businessDay: '2027-03-05' })).orders).toMatchObject([
      { number: 3, status: 'cancelled' },
      { number: 2, open: true, seat: 'Table 2', guestName: null },
      { number: 1, paymentStatus: 'paid', guestName: null },
    ]);
    expect(await servingsLeft(bar, item)).toBe(10);
    await admin.ok('refund', { orderId: paid.id, reason: 'Asked' });
    await admin.ok('recordPayment', paymentFor([due]));
    expect((await rowsOf('2027-03')).map((row) => row.Total)).toEqual(['880', '-880', '660']);
    expect(await everythingStored()).not.toMatch(new RegExp(`Tsubaki|${guest.userId}`));
  });

  test('of staff leaves their payments, write-offs and passcode unsigned', async () => {
    at('2027-04-02', '19:00');
    const [guest, staff] = await Promise.all([bar.member(), bar.member('staff')]);
    await bar.seat(guest);
    await staff.ok('setPasscode', {
      passcodeId: 'april',
      code: '123456',
      validFrom: 0,
      validTo: bar.now() + HOUR,
    });
    await staff.ok('recordPayment', paymentFor([await drink(guest, 800)]));
    await staff.ok('writeOff', { orderId: (await drink(guest, 800)).id, reason: 'Spilt' });
    await forget(staff);

    expect(await everythingStored()).not.toContain(staff.userId);
    expect((await rowsOf('2027-04')).map((row) => row['Recorded by'])).toEqual(['', '']);
  });
});

test('a new name reaches the orders on the board', async () => {
  const guest = await bar.member();
  await bar.seat(guest);
  const { id } = await drink(guest, 800);
  await renameInOrders(bar, guest.userId, 'Sumire');
  expect(await bar.db.get('orders', id)).toMatchObject({ guestName: 'Sumire' });
});
