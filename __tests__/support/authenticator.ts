import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { API_KEY, AUTH_URL } from '../../dev/addresses';
import type { Bar } from '../../dev/harness';
import { callerWith } from '../../dev/harness/callers';
import type { Assertion, Attestation, CreationOptions, RequestOptions } from '../../domain/account/passkeys';
import type { NewProfile } from '../../domain/account/profile';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { present: 0x01, verified: 0x04, attested: 0x40 };

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const cbor = (...entries: [string | number, Cbor][]) => Buffer.from(isoCBOR.encode(new Map(entries)));
// The use count stays at zero, as a synced passkey's does, so only the challenge stands in a replay's way.
const header = (rpId: string, flags: number) =>
  Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

/** One passkey with a real P-256 key, answering as a phone would. */
export function newAuthenticator(usualOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const answerTo = (type: string, challenge: string, origin: string) => ({
    challenge,
    credentialId: id.toString('base64url'),
    clientDataJSON: Buffer.from(JSON.stringify({ type, challenge, origin })).toString('base64url'),
  });

  return {
    create({ challenge, rp }: CreationOptions): Attestation {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const bytes = (coordinate?: string) => new Uint8Array(Buffer.from(coordinate!, 'base64url'));
      const authData = Buffer.concat([
        header(rp.id, FLAGS.present | FLAGS.verified | FLAGS.attested),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        cbor([1, 2], [3, -7], [-1, 1], [-2, bytes(x)], [-3, bytes(y)]),
      ]);
      const attestation = cbor(
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authData)],
      );
      return {
        ...answerTo('webauthn.create', challenge, usualOrigin),
        attestationObject: attestation.toString('base64url'),
        platform: 'ios',
      };
    },

    present({ challenge, rpId }: RequestOptions, { origin = usualOrigin, verified = true } = {}): Assertion {
      const answer = answerTo('webauthn.get', challenge, origin);
      const authData = header(rpId, FLAGS.present | (verified ? FLAGS.verified : 0));
      const signed = Buffer.concat([authData, sha256(Buffer.from(answer.clientDataJSON, 'base64url'))]);
      return {
        ...answer,
        authenticatorData: authData.toString('base64url'),
        signature: sign('sha256', signed, privateKey).toString('base64url'),
      };
    },
  };
}

/** Trades a custom token for a session, as the app does. */
export async function redeem(bar: Bar, { token }: { token: string }) {
  const reply = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token, returnSecureToken: true }),
    },
  );
  return callerWith(bar.route, (await reply.json()).idToken);
}

export const ADULT: NewProfile = { displayName: 'Aoi', birthDate: '1990-04-01', locale: 'en' };

export async function passkeyMember(bar: Bar, displayName = ADULT.displayName) {
  const profile = { ...ADULT, displayName };
  const device = newAuthenticator(bar.controls.siteUrl);
  const { userId, options } = await bar.visitor.ok('beginPasskeySignUp', profile);
  const signUp = { userId, profile, attestation: device.create(options) };
  return {
    userId,
    device,
    signUp,
    ...(await redeem(bar, await bar.visitor.ok('finishPasskeySignUp', signUp))),
  };
}
