import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { leaveLineBrowser } from './lineBrowser';
import type * as native from './passkey';
import { outcomeOfPrompt, toAssertion, toAttestation, type Ending } from './passkeyPrompt';

const ENDINGS: Record<string, Ending> = {
  // For privacy, a browser reports a closed prompt, a timeout and having no passkey alike.
  NotAllowedError: 'dismissed',
  AbortError: 'dismissed',
  InvalidStateError: 'passkey_exists',
};

const endingOf = (error: unknown) => (error instanceof Error ? ENDINGS[error.name] : undefined);

/** LINE's browser may have the interface, yet ends every prompt as though the guest had closed it. */
export const supportsPasskeys: typeof native.supportsPasskeys = () =>
  !leaveLineBrowser && browserSupportsWebAuthn();

export const createPasskey: typeof native.createPasskey = (options) =>
  outcomeOfPrompt(
    startRegistration({ optionsJSON: options }).then((made) => toAttestation(options, made, 'web')),
    endingOf,
  );

export const presentPasskey: typeof native.presentPasskey = (options) =>
  outcomeOfPrompt(
    startAuthentication({ optionsJSON: options }).then((signed) => toAssertion(options, signed)),
    endingOf,
  );

export const retirePasskey: typeof native.retirePasskey = async (rpId, credentialId) => {
  if (!('signalUnknownCredential' in PublicKeyCredential)) return;
  await PublicKeyCredential.signalUnknownCredential({ rpId, credentialId }).catch(() => undefined);
};
