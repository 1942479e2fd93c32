import { openBar, signIn, type Bar, type TestCaller } from '../../../dev/harness';
import { verdictOf } from '../../../dev/harness/service';
import { newAuthenticator, passkeyMember } from '../../support/authenticator';
import { signedInEarlier } from '../../support/sessions';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

const tryEverythingGrave = async (phone: TestCaller) =>
  [
    await phone.call('beginAddingPasskey', {}),
    await phone.call('removePasskey', { passkeyId: 'any' }),
    await phone.call('deleteAccount', {}),
  ].map(verdictOf);

test('changing the ways in, and deletion, need a recent sign-in', async () => {
  const member = await signedInEarlier(bar, await bar.member());
  expect(await member.ok('listPasskeys', {})).toEqual([]);
  expect(await tryEverythingGrave(member)).toEqual(Array(3).fill('sign_in_again'));
  expect(await tryEverythingGrave(bar.as(await signIn(member.email)))).toEqual(Array(3).fill('ok'));
});

test('once the password has changed, another phone’s token can do none of them', async () => {
  const member = await bar.member();
  const begun = await member.ok('beginAddingPasskey', {});
  const otherPhone = await signedInEarlier(bar, member);
  // The server now remembers this token as good, which production would take it for in any case.
  await otherPhone.ok('listPasskeys', {});
  await bar.auth.updateUser(member.userId, { password: 'atsukan-please' });

  const attestation = newAuthenticator(bar.controls.siteUrl).create(begun);
  expect(verdictOf(await otherPhone.call('finishAddingPasskey', attestation))).toBe('signed_out');
  expect(await tryEverythingGrave(otherPhone)).toEqual(Array(3).fill('signed_out'));
});

test('a member cannot confirm who they are with another account’s passkey', async () => {
  const [member, other] = await Promise.all([passkeyMember(bar), passkeyMember(bar)]);
  const confirmWith = async ({ device }: typeof member) =>
    verdictOf(
      await member.call('finishPasskeySignIn', device.present(await member.ok('beginPasskeySignIn', {}))),
    );
  expect([await confirmWith(other), await confirmWith(member)]).toEqual(['passkey_of_another', 'ok']);
});
