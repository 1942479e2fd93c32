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
    <EmptyState
      title={t('discover.search.nothing.title', { text })}
      hint={t('discover.search.nothing.hint')}
    />
  ) : (
    <EmptyState
      title={t('discover.search.filteredOut.title')}
      hint={t('discover.search.filteredOut.hint', { count })}
    >
      <Button label={t('discover.filters.clearAll')} onPress={onClearFilters} />
    </EmptyState>
  );
}
