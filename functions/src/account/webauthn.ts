import { createHash } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {
  CHALLENGE_LIFETIME,
  type Assertion,
  type Attestation,
  type CreationOptions,
  type RequestOptions,
} from '../../../domain/account/passkeys';
import type { Passkey, User } from '../../../domain/account/records';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Services } from '../core/services';

type Site = Services['site'];

/** ES256 and RS256, by their COSE numbers: between them, every passkey provider. */
const ALGORITHMS = [-7, -257];

/** We ask for no attestation. Checking the other formats would fetch addresses named in the sender's certificates. */
const ATTESTATION_FORMATS = ['none', 'packed'];

// The library takes a quarter of a second to load, which an order's cold start should not pay.
const loadVerifiers = () => import('@simplewebauthn/server');
const loadDecoders = () => import('@simplewebauthn/server/helpers');

const relyingPartyId = ({ url }: Site): string => new URL(url).hostname;

/** Browsers and iOS sign as the site. Android signs as the certificate that the app was signed with. */
const originsOf = ({ url, androidCertSha256 }: Site): string[] => [
  new URL(url).origin,
  ...androidCertSha256.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  ),
];

export const passkeyIdOf = (credentialId: string): string =>
  createHash('sha256').update(Buffer.from(credentialId, 'base64url')).digest('hex');

export const creationOptions = (
  site: Site,
  challenge: string,
  { id, displayName }: Pick<User, 'id' | 'displayName'>,
  held: Passkey[],
): CreationOptions => ({
  challenge,
  rp: { id: relyingPartyId(site), name: 'Mokkiri' },
  user: { id: Buffer.from(id).toString('base64url'), name: displayName, displayName },
  pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
  excludeCredentials: held.map(({ credentialId }) => ({ type: 'public-key', id: credentialId })),
  authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
  attestation: 'none',
  timeout: CHALLENGE_LIFETIME,
});

/** Names no passkey, so the device offers whichever it holds and nobody types a name. */
export const requestOptions = (site: Site, challenge: string): RequestOptions => ({
  challenge,
  rpId: relyingPartyId(site),
  userVerification: 'required',
  timeout: CHALLENGE_LIFETIME,
});

const toVerify = <Answer extends Attestation | Assertion>(site: Site, answer: Answer) => ({
  response: {
    id: answer.credentialId,
    rawId: answer.credentialId,
    type: 'public-key' as const,
    clientExtensionResults: {},
    response: answer,
  },
  expectedChallenge: answer.challenge,
  expectedOrigin: originsOf(site),
  expectedRPID: relyingPartyId(site),
  requireUserVerification: true,
});

/** The reason goes to the log, where an operator can see that a fingerprint or the site's address is wrong. */
function refuseAnswer(error: unknown): never {
  logger.warn('Refused a passkey', { reason: String(error) });
  return refuse('passkey_invalid');
}

async function attestedCredential(site: Site, attestation: Attestation) {
  const [verifiers, decoders] = await Promise.all([loadVerifiers(), loadDecoders()]);
  const format = decoders
    .decodeAttestationObject(Buffer.from(attestation.attestationObject, 'base64url'))
    .get('fmt');
  if (!ATTESTATION_FORMATS.includes(format)) throw new Error('Unwanted attestation format');
  const { registrationInfo } = await verifiers.verifyRegistrationResponse({
    ...toVerify(site, attestation),
    supportedAlgorithmIDs: ALGORITHMS,
  });
  if (!registrationInfo) throw new Error('Bad attestation signature');
  return registrationInfo.credential;
}

export async function verifyAttestation(
  site: Site,
  attestation: Attestation,
  userId: string,
  now: Instant,
): Promise<Passkey> {
  const { id, publicKey, counter } = await attestedCredential(site, attestation).catch(refuseAnswer);
  return {
    id: passkeyIdOf(id),
    userId,
    credentialId: id,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    counter,
    platform: attestation.platform,
    createdAt: now,
    lastUsedAt: null,
  };
}

/** Returns the passkey's new use count. */
export async function verifyAssertion(site: Site, assertion: Assertion, passkey: Passkey): Promise<number> {
  const { verifyAuthenticationResponse } = await loadVerifiers();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...toVerify(site, assertion),
    credential: {
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, 'base64url'),
      counter: passkey.counter,
    },
  }).catch(refuseAnswer);
  return verified ? authenticationInfo.newCounter : refuseAnswer('Bad signature');
}
