import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../common';

interface Props {
  text: string;
  /** How many sakes the text finds with no filters. */
  unfilteredCount: number;
  onClearFilters: () => void;
}

export function NoResults({ text, unfilteredCount: count, onClearFilters }: Props) {
  const { t } = useTranslation();
  return count === 0 ? (
    <EmptyState title={t('search.nothing.title', { text })} hint={t('search.nothing.hint')} />
  ) : (
    <EmptyState title={t('search.filteredOut.title')} hint={t('search.filteredOut.hint', { count })}>
      <Button label={t('search.filters.clearAll')} onPress={onClearFilters} />
    </EmptyState>
  );
}
