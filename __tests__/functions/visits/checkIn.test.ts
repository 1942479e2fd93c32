import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, verdictOf } from '../../../dev/harness/service';
import { HOUR, japanInstant, MINUTE } from '../../../domain/time';

const NOW = japanInstant('2027-01-08', '23:50');

let bar: Bar;
let staff: Member;
let guest: Member;

const setCode = (code: string, validFrom = NOW, validTo = NOW + 6 * HOUR) =>
  staff.call('setPasscode', { passcodeId: randomUUID(), code, validFrom, validTo });
const enter = (code: string) => guest.call('checkIn', { code }).then(verdictOf);
const at = (instant: number) => bar.setClock(instant, { frozen: true });

beforeAll(async () => {
  const weeklyHours = Array.from({ length: 7 }, () => ({ opens: '18:00', closes: '02:00' }));
  bar = await openBar({ processes: 2, settings: { weeklyHours } });
  staff = await bar.member('staff');
});
beforeEach(async () => {
  at(NOW);
  [guest] = await Promise.all([bar.member(), setCode('482913')]);
});
afterAll(() => bar.close());

test('checking in at 23:50 starts a first visit that ends at closing, 02:00', async () => {
  expect(await guest.ok('checkIn', { code: '４８２９１３' })).toMatchObject({
    userId: guest.userId,
    status: 'active',
    firstVisit: true,
    endsAt: japanInstant('2027-01-09', '02:00'),
  });
});

test('a seat card chooses the seat if the bar still has it, and is no way past the passcode', async () => {
  const { weeklyHours } = (await bar.db.get('settings', 'current'))!;
  await bar.setSettings({ weeklyHours, seats: ['Counter 1'] });
  expect(verdictOf(await guest.call('checkIn', { code: '000000', seat: 'Counter 1' }))).toBe(
    'passcode_invalid',
  );
  expect(await guest.ok('checkIn', { code: '482913', seat: 'Counter 1' })).toMatchObject({
    seat: 'Counter 1',
  });
  guest = await bar.member();
  expect(await guest.ok('checkIn', { code: '482913', seat: 'Terrace' })).toMatchObject({ seat: null });
});

test('checking in several times at once makes one visit', async () => {
  const visits = await atOnce(4, () => guest.ok('checkIn', { code: '482913' }));
  expect(new Set(visits.map(({ id }) => id)).size).toBe(1);
});

test('the fifth wrong code locks out even the right one for five minutes, and then the count starts again', async () => {
  for (const triesLeft of [4, 3, 2, 1]) {
    expect(await guest.call('checkIn', { code: '000000' })).toMatchObject({
      refusal: { code: 'passcode_invalid', details: { triesLeft } },
    });
  }
  const locked = { refusal: { code: 'check_in_locked', details: { lockedUntil: NOW + 5 * MINUTE } } };
  expect(await guest.call('checkIn', { code: '000000' })).toMatchObject(locked);
  at(NOW + 5 * MINUTE - 1);
  expect(await guest.call('checkIn', { code: '482913' })).toMatchObject(locked);

  at(NOW + 5 * MINUTE);
  expect(await enter('000000')).toBe('passcode_invalid');
  expect(await enter('482913')).toBe('ok');
});

test.each([
  [HOUR - 1, { code: 'check_in_locked' }],
  [HOUR, { code: 'passcode_invalid', details: { triesLeft: 4 } }],
])('four wrong codes are forgotten after an hour: one more, %d ms on', async (later, refusal) => {
  await atOnce(4, () => enter('000000'));
  at(NOW + later);
  expect(await guest.call('checkIn', { code: '000000' })).toMatchObject({ refusal });
});

test('guesses sent in parallel all count, and lock nobody else', async () => {
  const verdicts = await atOnce(12, (guess) => enter(String(100000 + guess)));
  expect(verdicts.filter((verdict) => verdict === 'passcode_invalid')).toHaveLength(4);
  expect(verdicts.filter((verdict) => verdict === 'check_in_locked')).toHaveLength(8);
  expect(await enter('482913')).toBe('check_in_locked');

  guest = await bar.member();
  expect(await enter('482913')).toBe('ok');
});

test('a new passcode ends the old at once, works only within its window, and ends no visit', async () => {
  const visit = await guest.ok('checkIn', { code: '482913' });
  await setCode('111111', NOW + HOUR, NOW + 2 * HOUR);
  expect(await bar.db.get('visits', guest.userId)).toEqual(visit);

  guest = await bar.member();
  expect([await enter('482913'), await enter('111111')]).toEqual(['passcode_invalid', 'passcode_invalid']);
  at(NOW + 2 * HOUR);
  expect(await enter('111111')).toBe('passcode_invalid');
  at(NOW + HOUR);
  expect(await enter('111111')).toBe('ok');
});

test('a passcode that could never work is refused, and the old one stays', async () => {
  expect(verdictOf(await setCode('111111', NOW + HOUR, NOW + HOUR))).toBe('passcode_window');
  expect(verdictOf(await setCode('111111', NOW - HOUR, NOW))).toBe('passcode_window');
  expect(verdictOf(await setCode('11111'))).toBe('invalid_input');
  expect(await enter('482913')).toBe('ok');
});

test('a late repeat of checking out does not end the next visit', async () => {
  const { id: visitId } = await guest.ok('checkIn', { code: '482913' });
  await guest.ok('checkOut', { visitId });
  expect(await bar.db.get('visits', guest.userId)).toMatchObject({ status: 'ended', endsAt: NOW });

  const next = await guest.ok('checkIn', { code: '482913' });
  await guest.ok('checkOut', { visitId });
  expect(await bar.db.get('visits', guest.userId)).toEqual({ ...next, status: 'active' });
});
