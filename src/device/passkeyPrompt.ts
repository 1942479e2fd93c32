import type { Assertion, Attestation } from '../../domain/account/passkeys';
import type { Outcome } from '../../domain/operations';
import type { RefusalCode } from '../../domain/refusal';

/** Closing the prompt is a choice and not an error: the result is then null. */
export type Prompted<Answer> = Promise<Outcome<Answer | null>>;

export type Ending = RefusalCode | 'dismissed';

export async function outcomeOfPrompt<Answer>(
  prompt: Promise<Answer>,
  endingOf: (error: unknown) => Ending | undefined,
): Prompted<Answer> {
  try {
    return { ok: true, result: await prompt };
  } catch (error) {
    const code = endingOf(error) ?? 'passkey_failed';
    return code === 'dismissed' ? { ok: true, result: null } : { ok: false, refusal: { code } };
  }
}

interface Credential<Field extends string> {
  id: string;
  response: Record<Field | 'clientDataJSON', string>;
}

export const toAttestation = (
  { challenge }: { challenge: string },
  { id, response: { clientDataJSON, attestationObject } }: Credential<'attestationObject'>,
  platform: Attestation['platform'],
): Attestation => ({ challenge, credentialId: id, clientDataJSON, attestationObject, platform });

export const toAssertion = (
  { challenge }: { challenge: string },
  {
    id,
    response: { clientDataJSON, authenticatorData, signature },
  }: Credential<'authenticatorData' | 'signature'>,
): Assertion => ({ challenge, credentialId: id, clientDataJSON, authenticatorData, signature });
