import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newCredentialsSchema } from '../../domain/account/credentials';
import type { NewProfile } from '../../domain/account/profile';
import type { Outcome } from '../../domain/operations';
import { CredentialFields } from '../components/account/CredentialFields';
import { useHandedOver } from '../components/account/handover';
import { HostMessage } from '../components/account/HostMessage';
import { PasskeyPoints } from '../components/account/Points';
import { SignUpSteps } from '../components/account/SignUpSteps';
import { Button, Question } from '../components/common';
import { supportsPasskeys } from '../device/passkey';
import { newPasskeySignUp } from '../store/account/passkeys';
import { selectUserId } from '../store/account/session';
import { createProfile, signUpWithEmail } from '../store/account/signUp';
import { useAction, useAppSelector } from '../store/hooks';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const start = useHandedOver();
  const [signUpMethod, setWayIn] = useState(start.signUpMethod);
  const form = useForm({ resolver: yupResolver(newCredentialsSchema), defaultValues: start.credentials });
  const [signUpWithPasskey] = useState(newPasskeySignUp);
  const actions = {
    passkey: useAction(signUpWithPasskey),
    email: useAction(signUpWithEmail),
    halfway: useAction(createProfile),
  };

  // By e-mail, the Auth user is made before the profile. If the profile then fails, only that is tried again.
  const signedIn = useAppSelector(selectUserId) !== null;
  const [arrivedSignedIn] = useState(signedIn);
  const ending = signedIn && (arrivedSignedIn || actions.email.refusal) ? 'halfway' : signUpMethod;
  const otherWay = signUpMethod === 'email' ? 'passkey' : 'email';
  const title = t(`account.signUp.${ending}.title`);
  const hint = t(`account.signUp.${ending}.hint`);

  async function finish(profile: NewProfile): Promise<Outcome<unknown> | null> {
    if (ending !== 'email') return actions[ending].run(profile);
    let outcome = null;
    await form.handleSubmit(
      async (credentials) => (outcome = await actions.email.run(profile, credentials)),
    )();
    return outcome;
  }

  return (
    <SignUpSteps
      finishLabel={t(`account.signUp.${ending}.action`)}
      onFinish={finish}
      busy={actions[ending].busy}
      refusal={actions[ending].refusal}
      lastStep={(submit) => (
        <>
          {ending === 'halfway' ? (
            <HostMessage pose="sorry" title={title} line={hint} />
          ) : (
            <Question title={title} hint={hint} />
          )}
          {ending === 'passkey' && <PasskeyPoints />}
          {ending === 'email' && <CredentialFields form={form} password="new" onSubmit={submit} />}
          {ending !== 'halfway' && supportsPasskeys() && (
            <Button
              kind="plain"
              size="small"
              label={t(`account.signUp.${otherWay}.instead`)}
              disabled={actions[ending].busy}
              onPress={() => setWayIn(otherWay)}
            />
          )}
        </>
      )}
    />
  );
}
