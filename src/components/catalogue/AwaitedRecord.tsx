import { useTranslation } from 'react-i18next';
import type { Loading } from '../../types/loading';
import { EmptyState, Loadable, Screen, TopBar } from '../common';

/** Stands in for a screen whose record has not arrived, or does not exist. */
export function AwaitedRecord({ title, loading }: { title: string; loading: Loading }) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={title} />}>
      <Loadable {...loading}>
        <EmptyState pose="sorry" title={t('common.refusals.not_found')} />
      </Loadable>
    </Screen>
  );
}
