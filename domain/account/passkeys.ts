import { string, type InferType } from 'yup';
import { choice, shape } from '../schema';
import { MINUTE } from '../time';
import { DEVICE_PLATFORMS, type Passkey } from './records';

export const CHALLENGE_LIFETIME = 5 * MINUTE;
export const MAX_PASSKEYS = 10;

// The options are WebAuthn's JSON forms, cut down to the fields that iOS, Android and browsers all take.

export interface CreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: { type: 'public-key'; id: string }[];
  authenticatorSelection: { residentKey: 'required'; requireResidentKey: true; userVerification: 'required' };
  attestation: 'none';
  timeout: number;
}

export interface RequestOptions {
  challenge: string;
  rpId: string;
  userVerification: 'required';
  timeout: number;
}

const base64url = (max: number) =>
  string()
    .required()
    .max(max)
    .matches(/^[\w-]+={0,2}$/);

const answer = shape({
  challenge: base64url(128),
  credentialId: base64url(1400),
  clientDataJSON: base64url(4000),
});

export const attestationSchema = answer.shape({
  attestationObject: base64url(16_000),
  platform: choice(DEVICE_PLATFORMS),
});

export const assertionSchema = answer.shape({
  authenticatorData: base64url(4000),
  signature: base64url(2000),
});

/** A device's answer when it makes a passkey. */
export type Attestation = InferType<typeof attestationSchema>;
/** A device's answer when it signs in with one. */
export type Assertion = InferType<typeof assertionSchema>;

export type PasskeySummary = Pick<Passkey, 'id' | 'platform' | 'createdAt' | 'lastUsedAt'>;
