import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';

function useDiscardQuestion(): (discard: () => void) => void {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  return (discard) =>
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    }).then((confirmed) => confirmed && discard());
}

/** Asks before a screen's unsaved typing is left behind. Returns a function that leaves without asking, for after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const ask = useDiscardQuestion();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) leave();
    else ask(leave);
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}

/** The same for a sheet: returns an `onClose` that asks first. */
export function useSheetGuard(dirty: boolean, onClose: () => void): () => void {
  const ask = useDiscardQuestion();
  return () => (dirty ? ask(onClose) : onClose());
}
