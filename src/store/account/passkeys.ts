import type { NewProfile } from '../../../domain/account/profile';
import type { InputOf, Outcome } from '../../../domain/operations';
import { isTemporary } from '../../../domain/refusal';
import { firebase } from '../../api/firebase';
import { createPasskey, presentPasskey, retirePasskey } from '../../device/passkey';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';

/** Null once it is done. */
type Ceremony = AppThunk<Promise<Outcome<'dismissed' | null>>>;

const DISMISSED = { ok: true, result: 'dismissed' } as const;

export const signInWithPasskey = (): Ceremony => async (dispatch) => {
  const begun = await dispatch(askServer('beginPasskeySignIn', {}));
  if (!begun.ok) return begun;
  const presented = await presentPasskey(begun.result);
  if (!presented.ok) return presented;
  if (!presented.result) return DISMISSED;

  const finished = await dispatch(askServer('finishPasskeySignIn', presented.result));
  if (finished.ok) return firebase().enterWithToken(finished.result.token);
  if (finished.refusal.code === 'passkey_unknown')
    void retirePasskey(begun.result.rpId, presented.result.credentialId);
  return finished;
};

/**
 * Makes the action for one sign-up. It remembers a passkey that the device has made until the server has judged it,
 * so trying again after a lost reply makes neither a second passkey nor a second account.
 */
export function newPasskeySignUp(): (profile: NewProfile) => Ceremony {
  let made: Omit<InputOf<'finishPasskeySignUp'>, 'profile'> | undefined;
  return (profile) => async (dispatch) => {
    if (!made) {
      const begun = await dispatch(askServer('beginPasskeySignUp', profile));
      if (!begun.ok) return begun;
      const created = await createPasskey(begun.result.options);
      if (!created.ok) return created;
      if (!created.result) return DISMISSED;
      made = { userId: begun.result.userId, attestation: created.result };
    }
    const finished = await dispatch(askServer('finishPasskeySignUp', { ...made, profile }));
    if (finished.ok) return firebase().enterWithToken(finished.result.token);
    if (finished.refusal.code === 'passkey_exists') return dispatch(signInWithPasskey());
    if (!isTemporary(finished.refusal)) made = undefined;
    return finished;
  };
}

export const addPasskey = (): Ceremony => async (dispatch) => {
  const begun = await dispatch(askServer('beginAddingPasskey', {}));
  if (!begun.ok) return begun;
  const created = await createPasskey(begun.result);
  if (!created.ok) return created;
  return created.result ? dispatch(askServer('finishAddingPasskey', created.result)) : DISMISSED;
};
