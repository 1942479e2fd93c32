import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../common';

export function NoMatch({ searching, onReset }: { searching: boolean; onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('staff.noMatch.title')} hint={searching ? t('staff.noMatch.hint') : undefined}>
      <Button kind="secondary" label={t('staff.noMatch.reset')} onPress={onReset} />
    </EmptyState>
  );
}
