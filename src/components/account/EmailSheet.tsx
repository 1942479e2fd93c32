import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialsSchema, newCredentialsSchema, NO_CREDENTIALS } from '../../../domain/account/credentials';
import { useDialogs } from '../../context/dialogs';
import { addEmail, changeEmail } from '../../store/account/email';
import { useAction } from '../../store/hooks';
import { Button, FormSheet, Text } from '../common';
import { CredentialFields } from './CredentialFields';

const TASKS = {
  add: { action: addEmail, schema: newCredentialsSchema, password: 'new' },
  change: { action: changeEmail, schema: credentialsSchema, password: 'current' },
} as const;

export type EmailTask = keyof typeof TASKS;

export function EmailSheet({ task, onClose }: { task: EmailTask; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { action, schema, password } = TASKS[task];
  const form = useForm({ resolver: yupResolver(schema), defaultValues: NO_CREDENTIALS });
  const { run, busy, refusal } = useAction(action);
  const submit = form.handleSubmit(async (credentials) => {
    if (!(await run(credentials)).ok) return;
    onClose();
    toast(t('account.mailSent', { email: credentials.email }));
  });
  return (
    <FormSheet
      title={t(`account.methods.${task}Email.title`)}
      action={<Button label={t(`account.methods.${task}Email.action`)} busy={busy} onPress={submit} />}
      dirty={form.formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <Text color="dim">{t(`account.methods.${task}Email.hint`)}</Text>
      <CredentialFields
        form={form}
        password={password}
        emailLabel={task === 'change' ? t('account.methods.changeEmail.label') : undefined}
        onSubmit={submit}
      />
    </FormSheet>
  );
}
