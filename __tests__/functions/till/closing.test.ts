import { openBar, type Bar, type Member } from '../../../dev/harness';
import { paymentFor, verdictOf } from '../../../dev/harness/service';
import { readDay, refundOf } from '../../../dev/harness/till';
import { dayOf, withChanges } from '../../../domain/till/books';
import { booksOf } from '../../support/books';

let bar: Bar;
let admin: Member;

const { at, csvOf, rowsOf, drink } = booksOf(() => ({ bar, admin }));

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
    await admin.ok('refund', refundOf(a));
  });

  test('is reported on the day that it began, as it stood at the cut-off', async () => {
    const { report, settledLater } = await readDay(admin, '2027-01-31');
    expect(report).toMatchObject({
      takings: { count: 3, taxJpy: 256, totalJpy: 2821 },
      cashExpectedJpy: 1879,
      refunds: { count: 0 },
      writeOffs: { count: 1, totalJpy: 1100 },
      unpaid: { count: 2, totalJpy: 233 + 550 },
    });
    expect(report.byMethod).toContainEqual({ method: 'card_terminal', count: 1, taxJpy: 86, totalJpy: 942 });
    expect(settledLater).toMatchObject({ count: 1, totalJpy: 233 });
  });

  test('leaves a late payment and a refund to the day that the money moved, whatever the cut-off becomes', async () => {
    await bar.setSettings({ dayCutOff: '00:00' });
    const day = await readDay(admin, '2027-02-01');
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
      'Payment 20270131-004 21 233 0',
      'Refund 20270131-001 -85 -939 0',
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

describe('closing the day', () => {
  let guest: Member;
  let staff: Member;
  const count = (businessDay: string, cashExpectedJpy: number, countedJpy = 30_000 + cashExpectedJpy) => ({
    businessDay,
    cashExpectedJpy,
    floatJpy: 30_000,
    countedJpy,
    note: '',
  });
  const takeCash = async (priceJpy: number) =>
    staff.ok('recordPayment', paymentFor([await drink(guest, priceJpy)]));

  async function openOn(date: string) {
    at(date, '19:00');
    await bar.seat(guest);
    await takeCash(800);
  }

  beforeAll(async () => {
    [guest, staff] = await Promise.all([bar.member(), bar.member('staff')]);
    await bar.setSettings({
      dayCutOff: '23:30',
      weeklyHours: Array(7).fill({ opens: '17:00', closes: '23:00' }),
    });
  });

  test('freezes its figures, and later money counts on the next day', async () => {
    await openOn('2027-05-01');
    const late = await drink(guest, 500);
    expect(verdictOf(await staff.call('closeDay', count('2027-05-01', 0)))).toBe('cash_changed');
    expect(verdictOf(await staff.call('closeDay', count('2027-05-02', 0)))).toBe('invalid_input');
    await staff.ok('closeDay', count('2027-05-01', 880));
    const { report } = await readDay(staff, '2027-05-01');

    at('2027-05-01', '19:30');
    await staff.ok('setDiscount', { orderIds: [late.id], discountJpy: 50, reason: 'Rounded' });
    await staff.ok('recordPayment', paymentFor([{ ...late, totalJpy: 500 }]));
    expect((await readDay(staff, '2027-05-01')).report).toEqual(report);
    await drink(guest, 100);
    const { sellers, poured, byHour, ...money } = report;
    expect(await readDay(staff, '2027-05-01')).toMatchObject({
      report: money,
      settledLater: { count: 1, totalJpy: 500 },
      orderedLater: { count: 1, totalJpy: 110 },
    });
    expect(
      (await rowsOf('2027-05')).map((row) =>
        [row['Business day'], row.Type, row.Number, row.Total, row['Given away']].join(' '),
      ),
    ).toEqual([
      '2027-05-01 Payment 20270501-001 880 0',
      '2027-05-02 Discount 20270501-002 0 50',
      '2027-05-02 Payment 20270501-002 500 0',
    ]);
    expect(verdictOf(await admin.call('reopenDay', { businessDay: '2027-05-01' }))).toBe(
      'too_late_to_reopen',
    );
  });

  test('keeps every count of the drawer, and lets only its counter or an admin add one', async () => {
    await openOn('2027-05-04');
    for (const countedJpy of [30_000, 30_000, 30_880])
      await staff.ok('closeDay', count('2027-05-04', 880, countedJpy));
    const colleague = await bar.member('staff');
    expect(verdictOf(await colleague.call('closeDay', count('2027-05-04', 880, 1)))).toBe('already_closed');
    expect((await readDay(staff, '2027-05-04')).summary?.counts).toMatchObject([
      { countedJpy: 30_000 },
      { countedJpy: 30_880 },
    ]);
  });

  test('too early is undone by an admin', async () => {
    await openOn('2027-05-06');
    await staff.ok('closeDay', count('2027-05-06', 880));
    await admin.ok('reopenDay', { businessDay: '2027-05-06' });
    await takeCash(100);
    expect(await readDay(staff, '2027-05-06')).toMatchObject({
      summary: null,
      report: { cashExpectedJpy: 990 },
    });
  });

  test('or leaving it to the cut-off gives Sales a summary that needs no orders', async () => {
    at('2027-05-08', '19:00');
    const week = await staff.ok('salesReport', { days: 7 });
    expect(week.map(({ businessDay, net }) => `${businessDay.slice(8)}:${net.totalJpy}`)).toEqual([
      '01:880',
      '02:500',
      '03:0',
      '04:880',
      '05:0',
      '06:990',
      '07:0',
    ]);
    await bar.firestore.recursiveDelete(bar.firestore.collection('orders'));
    expect(await staff.ok('salesReport', { days: 7 })).toEqual(week);
  });

  test('is counted against books that a phone keeps current from their changes alone', async () => {
    await openOn('2027-05-10');
    const [, last] = [await takeCash(100), await drink(guest, 200)];
    const held = await staff.ok('dayBooks', { businessDay: '2027-05-10', cursor: null });
    const first = held.orders.find(({ number }) => number === 1)!;
    await admin.ok('refund', refundOf(first));

    const changes = await staff.ok('dayBooks', { businessDay: '2027-05-10', cursor: held.cursor });
    // The commit that the cursor stands on may come once more.
    expect(changes.orders.filter(({ id }) => id !== last.id)).toMatchObject([{ id: first.id }]);
    expect(dayOf(withChanges(held, changes))).toMatchObject({
      entries: (await readDay(staff, '2027-05-10')).entries,
      report: { net: { totalJpy: 110 }, refunds: { totalJpy: -880 } },
    });
  });

  test('leaves what is ordered afterwards in its best sellers and hours, until the cut-off', async () => {
    await openOn('2027-05-12');
    await staff.ok('closeDay', count('2027-05-12', 880));
    at('2027-05-12', '20:30');
    const late = await drink(guest, 100);
    const reports = async () => [
      (await readDay(staff, '2027-05-12')).report,
      (await staff.ok('salesReport', { days: 7 })).at(-1),
    ];
    const whole = {
      net: { totalJpy: 880 },
      sellers: [{ subtotalJpy: 800 }, { subtotalJpy: 100 }],
      poured: [{ servings: 1 }, { servings: 1 }],
      byHour: [{ totalJpy: 880 }, { hour: 20, totalJpy: 110 }],
    };
    expect(await reports()).toMatchObject([whole, whole]);
    at('2027-05-13', '19:00');
    await staff.ok('writeOff', { orderId: late.id, reason: 'Left' });
    expect(await reports()).toMatchObject([whole, whole]);
  });
});
