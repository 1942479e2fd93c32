import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { japanInstant } from '../../../domain/time';
import { tracesOf } from '../../support/traces';

let bar: Bar, staff: Member, guest: Member, noticeId: string;
beforeAll(async () => {
  bar = await openBar({ processes: 2 });
  staff = await bar.member('staff');
});
beforeEach(async () => {
  bar.setClock(japanInstant('2027-01-08', '20:00'));
  [guest, noticeId] = [await bar.member('guest', { displayName: 'Ren' }), randomUUID()];
  await publish({ date: '2027-01-15', places: 2 });
  await come(guest);
});
afterAll(() => bar.close());

const publish = (event: { date: string; places: number | null } | null) =>
  staff.call('publishNotice', {
    id: noticeId,
    titleJa: '',
    titleEn: 'Brewer’s night',
    bodyJa: '',
    bodyEn: 'From seven.',
    event,
  });
const come = (member: Member, coming = true) => member.call('setComing', { noticeId, coming });
const refused = (code: string) => ({ refusal: { code } });

test('the last place goes to one guest, whoever races, and can be given up for the next', async () => {
  const others = await Promise.all(Array.from({ length: 8 }, () => bar.member()));
  const outcomes = await Promise.all([...others, guest].map((each) => come(each)));
  expect(outcomes.filter(({ ok }) => !ok)).toMatchObject(Array(7).fill(refused('event_full')));
  expect(await staff.ok('eventGuests', { noticeId })).toMatchObject([{ name: 'Ren' }, {}]);

  await Promise.all([come(guest, false), come(guest, false)]);
  expect(await guest.ok('attendance', { noticeId })).toEqual({ taken: 1, coming: false });
  expect(await come(staff)).toMatchObject({ result: { taken: 2, coming: true } });
});

test('an edit takes no place from anyone, and moves no event into the past', async () => {
  await come(staff);
  for (const event of [null, { date: '2027-01-15', places: 1 }])
    expect(await publish(event)).toMatchObject(refused('places_taken'));
  expect(await publish({ date: '2027-01-07', places: 2 })).toMatchObject(refused('event_in_past'));
  await publish({ date: '2027-01-22', places: null });
  expect(await guest.ok('attendance', { noticeId })).toEqual({ taken: 2, coming: true });
});

test('an event takes names until its night ends', async () => {
  bar.setClock(japanInstant('2027-01-16', '05:00'));
  expect(await come(staff)).toMatchObject(refused('event_over'));
  bar.setClock(japanInstant('2027-01-16', '01:00'));
  expect(await come(staff)).toMatchObject({ ok: true });
});

test('a deleted account frees its place, and an event withdrawn once it is over keeps no list and tells nobody', async () => {
  await come(staff);
  await guest.ok('deleteAccount', {});
  expect(await staff.ok('attendance', { noticeId })).toMatchObject({ taken: 1 });
  bar.setClock(japanInstant('2027-01-16', '05:00'));
  await staff.ok('withdrawNotice', { id: noticeId });
  expect(await tracesOf(bar, noticeId, guest.userId)).toEqual(['notices']);
});
