import { useTranslation } from '../../i18n';
import { useExport } from '../catalogue/useExport';
import { Button } from '../common';

export function ExportButton() {
  const { t } = useTranslation();
  const { share, sharing } = useExport('exportJournal');
  return (
    <Button
      kind="secondary"
      icon="share-outline"
      label={t('journal.export')}
      busy={sharing}
      onPress={share}
    />
  );
}
