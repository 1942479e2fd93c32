import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { addressSchema } from '../../domain/account/credentials';
import { EMAIL_INPUT } from '../components/account/CredentialFields';
import { useHandedOver } from '../components/account/handover';
import { HostMessage } from '../components/account/HostMessage';
import { Button, FormField, Question, RefusalNote, Screen, TopBar } from '../components/common';
import { useTranslation } from '../i18n';
import { sendPasswordReset } from '../store/account/email';
import { useAction } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export default function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { credentials } = useHandedOver();
  const form = useForm({ resolver: yupResolver(addressSchema), defaultValues: { email: credentials.email } });
  const { run, busy, refusal } = useAction(sendPasswordReset);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const submit = form.handleSubmit(async ({ email }) => (await run(email)).ok && setSentTo(email));
  const toSignIn = () => navigation.popTo('SignIn');

  const footer = sentTo ? (
    <>
      <Button size="large" label={t('account.reset.back')} onPress={toSignIn} />
      <Button kind="plain" size="small" label={t('account.reset.again')} onPress={() => setSentTo(null)} />
    </>
  ) : (
    <>
      <RefusalNote refusal={refusal} />
      <Button size="large" label={t('account.reset.action')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" gap="xxl" header={<TopBar />} footer={footer}>
      {sentTo ? (
        <HostMessage
          pose="writing"
          title={t('account.reset.sent')}
          line={t('account.reset.sentLine', { email: sentTo })}
        />
      ) : (
        <>
          <Question title={t('account.reset.title')} hint={t('account.reset.hint')} />
          <FormField
            control={form.control}
            name="email"
            label={t('account.email')}
            {...EMAIL_INPUT}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        </>
      )}
    </Screen>
  );
}
