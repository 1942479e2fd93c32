import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { credentialsSchema } from '../../domain/account/credentials';
import { CredentialFields } from '../components/account/CredentialFields';
import { useHandedOver, useHandOver, type SignUpMethod } from '../components/account/handover';
import { LineNote } from '../components/account/LineNote';
import { Button, Question, RefusalNote, Row, Rule, Screen, Stack, Text, TopBar } from '../components/common';
import { supportsPasskeys } from '../device/passkey';
import { useTranslation } from '../i18n';
import { signInWithEmail } from '../store/account/email';
import { signInWithPasskey } from '../store/account/passkeys';
import { useAction } from '../store/hooks';

function OrRule() {
  const { t } = useTranslation();
  const half = (
    <Stack fill>
      <Rule />
    </Stack>
  );
  return (
    <Row gap="md">
      {half}
      <Text variant="small">{t('account.signIn.or')}</Text>
      {half}
    </Row>
  );
}

export default function SignInScreen() {
  const { t } = useTranslation();
  const handOver = useHandOver();
  const form = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: useHandedOver().credentials,
  });
  const actions = { email: useAction(signInWithEmail), passkey: useAction(signInWithPasskey) };
  // Cleared when typing resumes: a small phone has no room for the fields, a refusal and the keyboard together.
  const [tried, setTried] = useState<SignUpMethod | null>(null);
  const refusal = tried && actions[tried].refusal;
  const busy = actions.email.busy || actions.passkey.busy;
  const noSuchAccount = refusal?.code === 'wrong_credentials' || refusal?.code === 'passkey_unknown';

  const tryEmail = form.handleSubmit((credentials) => {
    Keyboard.dismiss();
    setTried('email');
    return actions.email.run(credentials);
  });
  const tryPasskey = () => {
    Keyboard.dismiss();
    setTried('passkey');
    return actions.passkey.run();
  };

  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        size="large"
        label={t('account.signIn.action')}
        disabled={busy}
        busy={actions.email.busy}
        onPress={tryEmail}
      />
      {tried && noSuchAccount && (
        <Button
          kind="plain"
          size="small"
          label={t('account.signIn.startNew')}
          onPress={() => handOver('SignUp', { signUpMethod: tried, credentials: form.getValues() })}
        />
      )}
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" gap="xl" header={<TopBar />} footer={footer}>
      <Question title={t('account.signIn.title')} hint={t('account.signIn.hint')} />
      {supportsPasskeys() && (
        <>
          <Button
            kind="light"
            icon="finger-print"
            label={t('account.signIn.withPasskey')}
            disabled={busy}
            busy={actions.passkey.busy}
            onPress={tryPasskey}
          />
          <OrRule />
        </>
      )}
      <Stack>
        <CredentialFields form={form} password="current" onFocus={() => setTried(null)} onSubmit={tryEmail} />
        <Button
          kind="plain"
          size="small"
          label={t('account.signIn.forgot')}
          onPress={() => handOver('ResetPassword', { credentials: form.getValues() })}
        />
      </Stack>
      <LineNote />
    </Screen>
  );
}
