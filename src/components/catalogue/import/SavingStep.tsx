import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../utils/format';
import { EmptyState, ProgressBar, Text } from '../../common';

export function SavingStep({ done, total, stopped }: { done: number; total: number; stopped: boolean }) {
  const { t } = useTranslation();
  const state = stopped ? 'stopped' : 'saving';
  const shown = Math.min(done, total);
  return (
    <EmptyState
      pose={stopped ? 'sorry' : 'pouring'}
      title={t(`catalogue.import.${state}`)}
      hint={t(`catalogue.import.${state}Hint`)}
    >
      <ProgressBar label={t('catalogue.import.saving')} done={shown} total={total} />
      <Text aria-live="polite" align="center">
        {formatNumber(shown)} / {formatNumber(total)}
      </Text>
    </EmptyState>
  );
}
