import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { signOut } from '../../store/account/leave';
import { useAction, useAppSelector } from '../../store/hooks';
import { Button, SettingsRow } from '../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const { run, busy } = useAction(signOut);
  return <Button kind="plain" label={t('account.signOut.action')} busy={busy} onPress={() => run()} />;
}

export function SignOutRow() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { run, busy } = useAction(signOut);
  const unsent = useAppSelector(({ outbox }) => Object.keys(outbox.edits).length > 0);

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('account.signOut.title'),
      message: t(unsent ? 'account.signOut.unsent' : 'account.signOut.line'),
      confirmLabel: t('account.signOut.action'),
    });
    if (sure) await run();
  }

  return <SettingsRow label={t('account.signOut.action')} disabled={busy} onPress={ask} />;
}
