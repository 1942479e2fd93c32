import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialsSchema, NO_CREDENTIALS } from '../../domain/account/credentials';
import { CredentialFields } from '../components/account/CredentialFields';
import { Question } from '../components/account/Question';
import { Button, RefusalNote, Screen, TopBar } from '../components/common';
import { signInWithEmail } from '../store/account/email';
import { useAction } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(credentialsSchema), defaultValues: NO_CREDENTIALS });
  const { run, busy, refusal } = useAction(signInWithEmail);
  const submit = form.handleSubmit((credentials) => run(credentials));
  return (
    <Screen
      scroll
      color="deepPage"
      padding="xxl"
      gap="xl"
      header={<TopBar onBack={() => navigation.popTo('Welcome')} />}
      footer={
        <>
          <RefusalNote refusal={refusal} />
          <Button size="large" label={t('account.signIn.action')} busy={busy} onPress={submit} />
        </>
      }
    >
      <Question title={t('account.signIn.title')} hint={t('account.signIn.hint')} />
      <CredentialFields form={form} password="current" onSubmit={submit} />
    </Screen>
  );
}
