import { useTranslation } from '../../i18n';
import { Button, EmptyState } from '../common';

export function NoMatch({ searching, onReset }: { searching: boolean; onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('search.noMatch.title')} hint={searching ? t('search.noMatch.hint') : undefined}>
      <Button kind="secondary" label={t('search.noMatch.reset')} onPress={onReset} />
    </EmptyState>
  );
}
