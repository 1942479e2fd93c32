import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { Assertion, Attestation, CreationOptions, RequestOptions } from '../../domain/account/passkeys';
import { outcomeOfPrompt, toAssertion, toAttestation, type Ending, type Prompted } from './passkeyPrompt';
import { devicePlatform } from './platform';

const ENDINGS: Record<string, Ending> = {
  UserCancelled: 'dismissed',
  Interrupted: 'dismissed',
  TimedOut: 'passkey_expired',
  NoCredentials: 'passkey_unknown',
  CredentialAlreadyExists: 'passkey_exists',
};

// The library rejects with plain objects of this one shape.
const endingOf = (rejection: unknown) => ENDINGS[(rejection as PasskeyError).error];

export const supportsPasskeys = (): boolean => Passkey.isSupported();

export const createPasskey = (options: CreationOptions): Prompted<Attestation> =>
  outcomeOfPrompt(
    Passkey.create(options).then((made) => toAttestation(options, made, devicePlatform)),
    endingOf,
  );

export const presentPasskey = (options: RequestOptions): Prompted<Assertion> =>
  outcomeOfPrompt(
    Passkey.get(options).then((signed) => toAssertion(options, signed)),
    endingOf,
  );

/** Asks the password manager to stop offering a passkey that opens no account. It is free to decline. */
export const retirePasskey = (rpId: string, credentialId: string): Promise<void> =>
  Passkey.signalUnknownCredential({ rpId, credentialId }).catch(() => undefined);
