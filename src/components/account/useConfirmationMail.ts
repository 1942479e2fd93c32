import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { sendFirstVerification } from '../../store/account/email';
import { useAppDispatch } from '../../store/hooks';

/** Mails a new member's address, and says where. If that fails, Home offers to send it again. */
export function useConfirmationMail(): () => Promise<void> {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const dispatch = useAppDispatch();
  return async () => {
    const email = await dispatch(sendFirstVerification());
    if (email) toast(t('account.verify.sent', { email }));
  };
}
