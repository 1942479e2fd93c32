import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';
import { refusalText } from '../../i18n/messages';
import { sendPasswordReset } from '../../store/account/email';
import { selectIdentity } from '../../store/account/session';
import { useAction, useAppSelector } from '../../store/hooks';
import { SettingsGroup, SettingsRow, Stack, Tag } from '../common';
import { EmailSheet, type EmailTask } from './EmailSheet';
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
  const [task, setTask] = useState<EmailTask | null>(null);
  return (
    <>
      <SettingsGroup title={t('account.methods.emailGroup')}>
        {identity?.email ? (
          <>
            <SettingsRow
              icon="mail-outline"
              label={identity.email}
              right={identity.emailVerified && <Tag label={t('account.methods.confirmed')} color="success" />}
            />
            <SettingsRow label={t('account.methods.changeEmail.title')} onPress={() => setTask('change')} />
            <PasswordRow email={identity.email} />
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
