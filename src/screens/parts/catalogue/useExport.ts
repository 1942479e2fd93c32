import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../context/dialogs';
import { shareFile } from '../../../device/share';
import { useLocale } from '../../../i18n';
import { refusalText } from '../../../i18n/messages';
import { call } from '../../../store/call';
import { useAppDispatch } from '../../../store/hooks';
import { useSharing } from './useSharing';

export function useExport() {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { inform } = useDialogs();
  return useSharing(async () => {
    const outcome = await dispatch(call('exportCatalogue', { locale }));
    if (outcome.ok) await shareFile(outcome.result);
    else void inform({ title: t('catalogue.shareFailed'), message: refusalText(t, outcome.refusal) });
  });
}
