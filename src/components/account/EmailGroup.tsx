import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { credentialsSchema, newCredentialsSchema, NO_CREDENTIALS } from '../../../domain/account/credentials';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { addEmail, changeEmail, selectNextEmail, sendPasswordReset } from '../../store/account/email';
import { selectIdentity } from '../../store/account/session';
import { useAction, useAppSelector } from '../../store/hooks';
import { Button, FormSheet, SettingsGroup, SettingsRow, Stack, Tag, Text } from '../common';
import { CredentialFields } from './CredentialFields';
import { useRecentSignIn } from './useRecentSignIn';
import { VerifyEmailNote } from './VerifyEmailNote';

function PasswordRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { confirm, inform, toast } = useDialogs();
  const { run, busy } = useAction(sendPasswordReset);
  const title = t('account.methods.changePassword.title');

  async function offerLink(): Promise<void> {
    const message = t('account.methods.changePassword.line', { email });
    if (!(await confirm({ title, message, confirmLabel: t('account.reset.action') }))) return;
    const sent = await run(email);
    if (sent.ok) toast(t('account.mailSent', { email }));
    else await inform({ title, message: refusalText(t, sent.refusal) });
  }

  return <SettingsRow label={title} disabled={busy} onPress={offerLink} />;
}

export function EmailGroup() {
  const { t } = useTranslation();
  const identity = useAppSelector(selectIdentity);
  const next = useAppSelector(selectNextEmail);
  const [task, setTask] = useState<EmailTask | null>(null);
  return (
    <>
      <SettingsGroup title={t('account.methods.emailGroup')}>
        {identity?.email ? (
          <>
            <SettingsRow
              icon="mail-outline"
              label={identity.email}
              hint={next ? t('account.methods.changeEmail.waiting', { email: next }) : undefined}
              right={identity.emailVerified && <Tag label={t('account.methods.confirmed')} color="success" />}
            />
            <SettingsRow label={t('account.methods.changeEmail.title')} onPress={() => setTask('change')} />
            {/* A mistyped address may be a stranger's, who must not be sent a way in. */}
            {(identity.emailVerified || !next) && <PasswordRow email={identity.email} />}
          </>
        ) : (
          <SettingsRow
            icon="add-circle-outline"
            label={t('account.methods.addEmail.title')}
            hint={t('account.methods.addEmail.hint')}
            onPress={() => setTask('add')}
          />
        )}
      </SettingsGroup>
      <Stack padding="xl">
        <VerifyEmailNote />
      </Stack>
      {task && <EmailSheet task={task} onClose={() => setTask(null)} />}
    </>
  );
}

const TASKS = {
  add: { action: addEmail, schema: newCredentialsSchema, password: 'new' },
  change: { action: changeEmail, schema: credentialsSchema, password: 'current' },
} as const;

type EmailTask = keyof typeof TASKS;

function EmailSheet({ task, onClose }: { task: EmailTask; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { action, schema, password } = TASKS[task];
  const form = useForm({ resolver: yupResolver(schema), defaultValues: NO_CREDENTIALS });
  const { run, busy, refusal } = useAction(action);
  const { insist, question } = useRecentSignIn();
  const submit = form.handleSubmit(async (credentials) => {
    if (!(await insist(() => run(credentials)))?.ok) return;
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
      {question}
    </FormSheet>
  );
}
