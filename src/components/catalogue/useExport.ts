import { useDialogs } from '../../context/dialogs';
import { shareFile } from '../../device/share';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { useAppDispatch } from '../../store/hooks';
import { askServer } from '../../store/sync/requests';
import { useSharing } from '../common/useSharing';

export function useExport(operation: 'exportCatalogue' | 'exportJournal') {
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const { inform } = useDialogs();
  return useSharing(async () => {
    const outcome = await dispatch(askServer(operation, { locale }));
    if (outcome.ok) await shareFile(outcome.result);
    else void inform({ title: t('common.notShared.title'), message: refusalText(t, outcome.refusal) });
  });
}
