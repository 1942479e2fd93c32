import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';

/** Asks before unsaved typing is left behind. Returns a function that leaves without asking, for after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
