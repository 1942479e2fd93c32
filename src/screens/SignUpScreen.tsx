import { yupResolver } from '@hookform/resolvers/yup';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { newCredentialsSchema } from '../../domain/account/credentials';
import type { NewProfile } from '../../domain/account/profile';
import type { Outcome } from '../../domain/operations';
import { CredentialFields } from '../components/account/CredentialFields';
import { easiestSignUp, useHandedOver, useHandOver, type SignUpMethod } from '../components/account/handover';
import { HostMessage } from '../components/account/HostMessage';
import { LineNote } from '../components/account/LineNote';
import { PasskeyPoints } from '../components/account/Points';
import { SignUpSteps } from '../components/account/SignUpSteps';
import { Button, Callout, Question, Stack } from '../components/common';
import { supportsPasskeys } from '../device/passkey';
import { useTranslation } from '../i18n';
import { newPasskeySignUp } from '../store/account/passkeys';
import { selectUserId } from '../store/account/session';
import { createProfile, signUpWithEmail } from '../store/account/signUp';
import { useAction, useAppSelector } from '../store/hooks';

/** Also stands in for Check-in until there is an account. A glass is waiting then, so it takes two steps, not four. */
export default function SignUpScreen() {
  const { t } = useTranslation();
  const start = useHandedOver();
  const handOver = useHandOver();
  const ordering = useRoute().name === 'CheckIn';
  const [chosenMethod, chooseMethod] = useState<SignUpMethod>();
  const signUpMethod = chosenMethod ?? (ordering ? easiestSignUp() : start.signUpMethod);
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
  const passkeyAtOnce = ordering && ending === 'passkey' && !chosenMethod;
  const otherWay = signUpMethod === 'email' ? 'passkey' : 'email';
  const title = t(`account.signUp.${ending}.title`);
  const hint = t(`account.signUp.${ending}.hint`);

  async function finish(profile: NewProfile): Promise<Outcome<unknown> | null> {
    // A refusal and the ways on from it need the keyboard's room.
    Keyboard.dismiss();
    if (ending !== 'email') return actions[ending].run(profile);
    let outcome = null;
    await form.handleSubmit(
      async (credentials) => (outcome = await actions.email.run(profile, credentials)),
    )();
    return outcome;
  }

  const lastStep = (submit: () => void) => (
    <>
      {ending === 'halfway' ? (
        <HostMessage pose="sorry" title={title} line={hint} />
      ) : (
        <Question title={title} hint={hint} />
      )}
      {ending === 'passkey' && <PasskeyPoints />}
      {ending === 'email' && <CredentialFields form={form} password="new" onSubmit={submit} />}
    </>
  );
  const opening = ordering && (
    <Stack gap="sm">
      <Callout text={t('account.signUp.toOrder')} />
      <Button kind="plain" label={t('account.welcome.signIn')} onPress={() => handOver('SignIn', {})} />
      <LineNote />
    </Stack>
  );
  const withTyped = (screen: 'SignIn' | 'ResetPassword') => () =>
    handOver(screen, { credentials: form.getValues() });
  const taken = actions[ending].refusal?.code === 'email_taken';
  const remedy = taken && (
    <Button
      kind="secondary"
      size="small"
      label={t('account.signUp.email.signIn')}
      onPress={withTyped('SignIn')}
    />
  );
  const closing = ending !== 'halfway' && (
    <Stack gap="sm">
      {passkeyAtOnce && <Callout text={t('account.signUp.passkey.next')} />}
      {taken && (
        <Button
          kind="plain"
          size="small"
          label={t('account.signIn.forgot')}
          onPress={withTyped('ResetPassword')}
        />
      )}
      {supportsPasskeys() && (
        <Button
          kind="plain"
          size="small"
          label={t(`account.signUp.${otherWay}.instead`)}
          disabled={actions[ending].busy}
          onPress={() => chooseMethod(otherWay)}
        />
      )}
    </Stack>
  );
  return (
    <SignUpSteps
      opening={opening}
      lastStep={passkeyAtOnce ? undefined : lastStep}
      closing={closing}
      remedy={remedy}
      finishLabel={t(`account.signUp.${ending}.action`)}
      onFinish={finish}
      busy={actions[ending].busy}
      refusal={actions[ending].refusal}
    />
  );
}
