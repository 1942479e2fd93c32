import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { deleteAccount } from '../../store/account/leave';
import { useAction } from '../../store/hooks';
import { useRecentSignIn } from './useRecentSignIn';

/** Deletes the account, then says goodbye over Welcome: by then the screen that asked has gone. */
export function useDeletion() {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const { run, busy, refusal } = useAction(deleteAccount);
  const { insist, question } = useRecentSignIn();

  async function erase(): Promise<void> {
    if (!(await insist(run))?.ok) return;
    await inform({ title: t('account.deletion.done.title'), message: t('account.deletion.done.line') });
  }

  return { erase, busy, refusal, question };
}
