import { openBar, type Bar, type TestCaller } from '../../../dev/harness';
import { CHALLENGE_LIFETIME, MAX_PASSKEYS, type Assertion } from '../../../domain/account/passkeys';
import { HOUR, japanDate } from '../../../domain/time';
import { creationOptions, verifyAttestation } from '../../../functions/src/account/webauthn';
import { ADULT, newAuthenticator, passkeyMember, redeem } from '../../support/authenticator';
import { tracesOf } from '../../support/traces';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

const refused = (code: string) => ({ ok: false, refusal: { code } });
const beginSignIn = () => bar.visitor.ok('beginPasskeySignIn', {});
const finishSignIn = (assertion: Assertion) => bar.visitor.call('finishPasskeySignIn', assertion);

async function addPasskey(member: TestCaller) {
  const device = newAuthenticator(bar.controls.siteUrl);
  const attestation = device.create(await member.ok('beginAddingPasskey', {}));
  await member.ok('finishAddingPasskey', attestation);
  return { device, attestation };
}

test('challenges differ, asking for them stores nothing, and spent ones are cleared once expired', async () => {
  const { device } = await passkeyMember(bar);
  const head = () => bar.firestore.doc('ledger/current').get();
  const before = await head();
  const asked = await Promise.all(Array.from({ length: 10 }, beginSignIn));
  expect(new Set(asked.map(({ challenge }) => challenge)).size).toBe(10);
  expect((await head()).updateTime).toEqual(before.updateTime);

  const spent = async () => (await bar.firestore.collection('spentChallenges').get()).size;
  await Promise.all(asked.map((options) => finishSignIn(device.present(options))));
  expect(await spent()).toBe(11);
  bar.setClock(bar.now() + HOUR);
  await finishSignIn(device.present(await beginSignIn()));
  expect(await spent()).toBe(1);
});

test('a passkey signs its owner in with no name given, by a token that carries no role of its own', async () => {
  const { userId, device } = await passkeyMember(bar);
  const entry = await bar.visitor.ok('finishPasskeySignIn', device.present(await beginSignIn()));
  const payload = JSON.parse(Buffer.from(entry.token.split('.')[1]!, 'base64url').toString());
  expect([payload.uid, payload.claims]).toEqual([userId, undefined]);
  const session = await redeem(bar, entry);
  expect(await session.ok('listPasskeys', {})).toMatchObject([{ lastUsedAt: expect.any(Number) }]);
});

describe('signing in is refused', () => {
  let device: ReturnType<typeof newAuthenticator>;
  beforeAll(async () => ({ device } = await passkeyMember(bar)));

  test('for a replay, even one sent at the same moment', async () => {
    const assertion = device.present(await beginSignIn());
    const outcomes = await Promise.all([finishSignIn(assertion), finishSignIn(assertion)]);
    expect(outcomes.filter(({ ok }) => ok)).toHaveLength(1);
    expect(await finishSignIn(assertion)).toEqual(refused('passkey_expired'));
  });

  test('from another origin', async () => {
    const assertion = device.present(await beginSignIn(), { origin: 'https://mokkiri.example' });
    expect(await finishSignIn(assertion)).toEqual(refused('passkey_invalid'));
  });

  test('for another relying party', async () => {
    const assertion = device.present({ ...(await beginSignIn()), rpId: 'mokkiri.example' });
    expect(await finishSignIn(assertion)).toEqual(refused('passkey_invalid'));
  });

  test('with a signature by another key', async () => {
    const options = await beginSignIn();
    const { signature } = newAuthenticator(bar.controls.siteUrl).present(options);
    expect(await finishSignIn({ ...device.present(options), signature })).toEqual(refused('passkey_invalid'));
  });

  test('if the phone was not unlocked', async () => {
    const assertion = device.present(await beginSignIn(), { verified: false });
    expect(await finishSignIn(assertion)).toEqual(refused('passkey_invalid'));
  });

  test('once the challenge has expired', async () => {
    const assertion = device.present(await beginSignIn());
    bar.setClock(bar.now() + CHALLENGE_LIFETIME);
    expect(await finishSignIn(assertion)).toEqual(refused('passkey_expired'));
  });

  test('for a challenge that was made up, or issued for something else', async () => {
    const [options, signUp] = await Promise.all([beginSignIn(), bar.visitor.ok('beginPasskeySignUp', ADULT)]);
    for (const challenge of ['c2FrZQ', signUp.options.challenge])
      expect(await finishSignIn(device.present({ ...options, challenge }))).toEqual(
        refused('passkey_invalid'),
      );
  });

  test('for a passkey that the bar does not know', async () => {
    const assertion = newAuthenticator(bar.controls.siteUrl).present(await beginSignIn());
    expect(await finishSignIn(assertion)).toEqual(refused('passkey_unknown'));
  });
});

describe('signing up', () => {
  test('is refused under age at either step, or from another origin, and leaves nothing', async () => {
    const young = { ...ADULT, birthDate: japanDate(bar.now()) };
    expect(await bar.visitor.call('beginPasskeySignUp', young)).toEqual(refused('under_age'));

    const { userId, options } = await bar.visitor.ok('beginPasskeySignUp', ADULT);
    const finish = (profile: typeof ADULT, origin: string) =>
      bar.visitor.call('finishPasskeySignUp', {
        userId,
        profile,
        attestation: newAuthenticator(origin).create(options),
      });
    expect(await finish(young, bar.controls.siteUrl)).toEqual(refused('under_age'));
    expect(await finish(ADULT, 'https://mokkiri.example')).toEqual(refused('passkey_invalid'));
    expect(await tracesOf(bar, userId)).toEqual([]);
  });

  test('gives no second token for a replay', async () => {
    const { signUp } = await passkeyMember(bar);
    expect(await bar.visitor.call('finishPasskeySignUp', signUp)).toEqual(refused('passkey_exists'));
  });

  test('works only for the id that the server chose', async () => {
    const [member, { options }] = await Promise.all([
      bar.member(),
      bar.visitor.ok('beginPasskeySignUp', ADULT),
    ]);
    const attestation = newAuthenticator(bar.controls.siteUrl).create(options);
    const signUp = { userId: member.userId, profile: ADULT, attestation };
    expect(await bar.visitor.call('finishPasskeySignUp', signUp)).toEqual(refused('passkey_invalid'));
    expect(await member.ok('listPasskeys', {})).toEqual([]);
  });

  test('takes the Android app whose certificate is configured', async () => {
    const site = { url: 'https://bar.example', androidCertSha256: [Array(32).fill('FB').join(':')] };
    const app = newAuthenticator(`android:apk-key-hash:${'-_v7'.repeat(10)}-_s`);
    const attestation = app.create(creationOptions(site, 'c2FrZQ', { id: 'aoi', displayName: 'Aoi' }, []));
    expect(await verifyAttestation(site, attestation, 'aoi', 0)).toMatchObject({
      credentialId: attestation.credentialId,
    });
  });
});

describe('a member’s own passkeys', () => {
  test('one added twice is held once, and signs in until it is removed', async () => {
    const member = await bar.member();
    const { device, attestation } = await addPasskey(member);
    await member.ok('finishAddingPasskey', attestation);
    const held = await member.ok('listPasskeys', {});
    expect(held).toHaveLength(1);
    expect(await finishSignIn(device.present(await beginSignIn()))).toMatchObject({ ok: true });

    await member.ok('removePasskey', { passkeyId: held[0]!.id });
    expect(await finishSignIn(device.present(await beginSignIn()))).toEqual(refused('passkey_unknown'));
  });

  test('the last way in stays, even when two are removed at once', async () => {
    const member = await passkeyMember(bar);
    await addPasskey(member);
    const held = await member.ok('listPasskeys', {});
    const outcomes = await Promise.all(held.map(({ id }) => member.call('removePasskey', { passkeyId: id })));
    expect(outcomes).toContainEqual(refused('last_way_in'));
    expect(await member.ok('listPasskeys', {})).toHaveLength(1);
  });

  test('nobody else can remove or claim one', async () => {
    const [owner, other] = await Promise.all([passkeyMember(bar), bar.member()]);
    const held = await owner.ok('listPasskeys', {});
    await other.ok('removePasskey', { passkeyId: held[0]!.id });
    const claim = owner.device.create(await other.ok('beginAddingPasskey', {}));
    expect(await other.call('finishAddingPasskey', claim)).toEqual(refused('passkey_exists'));
    expect(await owner.ok('listPasskeys', {})).toEqual(held);
  });

  test('their number is limited', async () => {
    const member = await bar.member();
    await Promise.allSettled(Array.from({ length: MAX_PASSKEYS + 2 }, () => addPasskey(member)));
    expect(await member.ok('listPasskeys', {})).toHaveLength(MAX_PASSKEYS);
    expect(await member.call('beginAddingPasskey', {})).toMatchObject(refused('too_many_passkeys'));
  });
});
