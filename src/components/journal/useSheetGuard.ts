import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';

/** Wraps a sheet's `onClose`, so that a stray tap outside it asks before dropping what was typed. */
export function useSheetGuard(dirty: boolean, onClose: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  return async () => {
    const {
      keep: cancelLabel,
      confirm: confirmLabel,
      ...question
    } = t('common.discard', { returnObjects: true });
    if (!dirty || (await confirm({ ...question, confirmLabel, cancelLabel, destructive: true }))) onClose();
  };
}
