import { openBar, signIn, type Bar } from '../../../dev/harness';
import { verdictOf } from '../../../dev/harness/service';
import { japanInstant } from '../../../domain/time';
import { ADULT, newAuthenticator } from '../../support/authenticator';
import { spendEvening } from '../../support/evening';
import { tracesOf } from '../../support/traces';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterEach(() => bar.setClock(Date.now()));
afterAll(() => bar.close());

test('sign-up makes a guest whose next token opens the bar, with content notifications off', async () => {
  const newcomer = await bar.member(null);
  await newcomer.ok('createProfile', ADULT);
  expect(await bar.db.get('users', newcomer.userId)).toMatchObject({
    ...ADULT,
    role: 'guest',
    notifyOrders: true,
    notifyContent: false,
  });
  expect(await bar.as(await signIn(newcomer.email)).ok('listPasskeys', {})).toEqual([]);
});

test.each([
  ['2008-02-29', '2028-02-29'],
  ['2080-02-29', '2100-03-01'],
])('born %s: refused with nothing left behind until %s begins in Tokyo', async (birthDate, firstDay) => {
  const [early, punctual] = await Promise.all([bar.member(null), bar.member(null)]);
  bar.setClock(japanInstant(firstDay) - 1, { frozen: true });
  expect(await early.call('createProfile', { ...ADULT, birthDate })).toMatchObject({
    refusal: { code: 'under_age' },
  });
  expect(await tracesOf(bar, early.userId, early.email, birthDate)).toEqual([]);

  bar.setClock(japanInstant(firstDay), { frozen: true });
  await punctual.ok('createProfile', { ...ADULT, birthDate });
  expect(await bar.db.get('users', punctual.userId)).toMatchObject({ birthDate });
});

test('a birth date still to come is a mistake to correct, not an age', async () => {
  bar.setClock(japanInstant('2027-01-08'));
  const [newcomer, slip] = [await bar.member(null), { ...ADULT, birthDate: '2030-04-01' }];
  expect(verdictOf(await bar.visitor.call('beginPasskeySignUp', slip))).toBe('born_in_future');
  expect(verdictOf(await newcomer.call('createProfile', slip))).toBe('born_in_future');
  expect(verdictOf(await newcomer.call('createProfile', ADULT))).toBe('ok');
});

test('signing up again changes no birth date, takes no role and deletes nobody', async () => {
  const staff = await bar.member('staff');
  const before = await bar.db.get('users', staff.userId);
  await staff.ok('createProfile', { ...ADULT, birthDate: '2020-01-01' });
  await staff.ok('abandonSignUp', {});
  expect(await bar.db.get('users', staff.userId)).toEqual(before);
  expect((await bar.auth.getUser(staff.userId)).customClaims).toEqual({ role: 'staff' });
});

test.each([
  { birthDate: '1990-02-30' },
  { birthDate: '1066-10-14' },
  { displayName: 'A' },
  { role: 'admin' },
])('a profile with %j is refused', async (fault) => {
  const newcomer = await bar.member(null);
  expect(await newcomer.call('createProfile', { ...ADULT, ...fault })).toMatchObject({
    refusal: { code: 'invalid_input' },
  });
  expect(await newcomer.ok('resumeAccount', {})).toBe('new');
});

test('a name with a filtered word is refused at every way in, and on renaming', async () => {
  const [newcomer, guest, staff] = await Promise.all([bar.member(null), bar.member(), bar.member('staff')]);
  await staff.ok('setWordFiltered', { word: 'ぼったくり', filtered: true });
  const profile = { ...ADULT, displayName: 'ボッタクリ太郎' };
  const { userId, options } = await bar.visitor.ok('beginPasskeySignUp', ADULT);
  const attestation = newAuthenticator(bar.controls.siteUrl).create(options);

  const outcomes = await Promise.all([
    newcomer.call('createProfile', profile),
    bar.visitor.call('beginPasskeySignUp', profile),
    bar.visitor.call('finishPasskeySignUp', { userId, profile, attestation }),
    guest.call('renameProfile', { displayName: profile.displayName }),
  ]);
  expect(outcomes.map(verdictOf)).toEqual(outcomes.map(() => 'name_not_allowed'));
  expect(await tracesOf(bar, profile.displayName)).toEqual([]);
});

test('a sign-up cut short between the profile and its role is mended at the next launch', async () => {
  const { userId, email } = await bar.member();
  await bar.auth.setCustomUserClaims(userId, {});
  expect(await bar.as(await signIn(email)).ok('resumeAccount', {})).toBe('member');
  expect((await bar.auth.getUser(userId)).customClaims).toEqual({ role: 'guest' });
});

test('an abandoned sign-up leaves nothing', async () => {
  const newcomer = await bar.member(null);
  await newcomer.ok('abandonSignUp', {});
  expect(await tracesOf(bar, newcomer.userId)).toEqual([]);
});

test('reviews, the seat and open orders follow a new display name', async () => {
  const [guest, staff] = await Promise.all([bar.member(), bar.member('staff')]);
  const { sake, unpaid } = await spendEvening(bar, guest, staff);
  await guest.ok('saveRating', {
    sakeId: sake.id,
    stars: 4,
    text: 'Melon.',
    editedAt: bar.now(),
    acceptsTerms: true,
  });

  await guest.ok('renameProfile', { displayName: 'あおい' });
  const { reviews } = await guest.ok('sakeReviews', { sakeId: sake.id, order: 'newest', after: null });
  expect(reviews).toMatchObject([{ author: { name: 'あおい' } }]);
  expect(await bar.db.get('visits', guest.userId)).toMatchObject({ guestName: 'あおい' });
  expect(await bar.db.get('orders', unpaid)).toMatchObject({ guestName: 'あおい' });
});
