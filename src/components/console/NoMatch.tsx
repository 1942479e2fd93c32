import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../common';

export function NoMatch({ searching, onReset }: { searching: boolean; onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('floor.noMatch.title')} hint={searching ? t('floor.noMatch.hint') : undefined}>
      <Button kind="secondary" label={t('floor.noMatch.reset')} onPress={onReset} />
    </EmptyState>
  );
}
