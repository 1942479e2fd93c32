import { stockSampleBar, type Bar } from '../../dev/harness';
import { cartOf, paymentFor, place, serve } from '../../dev/harness/service';
import type { Locale } from '../../domain/language';
import { japanInstant, type ClockTime } from '../../domain/time';

export const WORDS = {
  en: {
    counter: 'Counter ',
    table: 'Table ',
    names: ['Aoi', 'Sam', 'Mika', 'Alexandria Featherstonehaugh'],
    note: 'Two cups, please',
    reason: 'Spilt',
  },
  ja: {
    counter: 'カウンター',
    table: 'テーブル',
    names: ['あおい', 'Sam', 'みか', '日本酒だいすき長谷川さん'],
    note: 'お猪口を2つください',
    reason: 'こぼした',
  },
};

/** A Friday at ten past ten, with something of everything. Returns its admin. */
export async function busyNight(bar: Bar, locale: Locale) {
  const { counter, table, names, note, reason } = WORDS[locale];
  const seats = [...[1, 2, 3, 4, 5, 6].map((n) => counter + n), ...[1, 2, 3].map((n) => table + n)];
  const at = (time: ClockTime) => bar.setClock(japanInstant('2031-01-31', time));
  at('18:20');
  await bar.setSettings({
    seats,
    weeklyHours: [null, ...Array(6).fill({ opens: '18:00', closes: '02:00' })],
  });
  const { offers, sakes } = await stockSampleBar(bar.db);
  const admin = await bar.member('admin');
  await admin.ok('setPasscode', {
    passcodeId: 'p',
    code: '482913',
    validFrom: bar.now(),
    validTo: japanInstant('2031-02-01', '02:00'),
  });

  async function arrive(index: number, seat: string) {
    const guest = await bar.member('guest', { displayName: names[index] });
    if (index === 1) await guest.ok('checkIn', { code: '482913' });
    else await bar.seat(guest);
    await guest.ok('chooseSeat', { seat });
    return guest;
  }
  const [aoi, sam, mika, leaver] = await Promise.all([
    arrive(0, table + 1),
    arrive(1, counter + 6),
    arrive(2, counter + 3),
    arrive(3, counter + 1),
  ]);
  const glass = (index: number) => offers[index]!.items[1]!;

  for (const [time, index, qty, method] of [
    ['18:30', 0, 2, 'cash'],
    ['19:10', 1, 4, 'card_terminal'],
    ['20:05', 3, 5, 'cash'],
    ['20:40', 5, 3, 'e_money'],
  ] as const) {
    at(time);
    await admin.ok(
      'recordPayment',
      paymentFor([await serve(admin, await place(aoi, [glass(index), qty]))], method),
    );
  }
  await admin.ok('writeOff', { orderId: (await serve(admin, await place(mika, glass(6)))).id, reason });
  await admin.ok('cancelOrder', { orderId: (await place(mika, glass(6))).id, reason });
  const debt = await serve(admin, await place(leaver, glass(7)));
  await leaver.ok('checkOut', { visitId: debt.visitId });
  at('21:35');
  await serve(
    admin,
    (await admin.ok('placeWalkInOrder', { ...cartOf([glass(9), 3]), seat: table + 3 })).order,
  );
  const tab = [
    await serve(admin, await place(mika, glass(10))),
    await serve(admin, await place(mika, glass(12))),
  ];
  await mika.ok('payAtCounter', { orderIds: [tab[0]!.id] });
  at('22:01');
  await place(mika, glass(14));
  at('22:04');
  const warm = sakes.findIndex(
    (sake, index) => sake.temperatures.includes('nurukan') && glass(index).stockServings > 10,
  );
  const cart = cartOf([offers[warm]!.items[2]!, 2], glass(13));
  await aoi.ok('placeOrder', {
    ...cart,
    note,
    lines: [{ ...cart.lines[0]!, temperature: 'nurukan' }, cart.lines[1]!],
  });
  at('22:08');
  await admin.ok('advanceOrder', { orderId: (await place(aoi, [glass(0), 2])).id, to: 'ready' });
  await aoi.ok('callStaff', { reason: 'water' });
  at('22:10');
  await place(sam, offers[2]!.items[0]!);
  await sam.ok('callStaff', { reason: 'advice' });
  await admin.ok('answerCall', { holderId: sam.userId, reason: 'advice' });
  return admin;
}
