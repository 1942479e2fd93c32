import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useSending } from '../../context/sending';
import { useTranslation } from '../../i18n';

/** A request cannot be called back, so Discard is not offered while one is on its way. */
function useDiscardQuestion(): (discard: () => void) => void {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const { isSending } = useSending();
  return (discard) => {
    if (isSending()) return toast(t('common.discard.sending'));
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    }).then((confirmed) => confirmed && discard());
  };
}

/**
 * Asks before a screen's unsaved typing is left behind, having first called `onAsk`. Returns a function that leaves
 * without asking, for after a save.
 */
export function useDiscardGuard(dirty: boolean, onAsk?: () => void): () => void {
  const navigation = useNavigation();
  const ask = useDiscardQuestion();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) return leave();
    onAsk?.();
    ask(leave);
  });

  return () => {
    saved.current = true;
    // A slow save may end after its form has been closed, and must not close whatever is showing by then.
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** The same for a sheet: returns an `onClose` that asks first. */
export function useSheetGuard(dirty: boolean, onClose: () => void): () => void {
  const ask = useDiscardQuestion();
  return () => (dirty ? ask(onClose) : onClose());
}
