import { useTranslation } from '../../i18n';
import type { Loading } from '../../types/loading';
import { EmptyState } from './EmptyState';
import { Loadable } from './Loadable';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  title: string;
  closes?: boolean;
  loading: Loading;
}

/** Stands in for a screen whose record has not arrived, or does not exist. */
export function AwaitedRecord({ loading, ...bar }: Props) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar {...bar} />}>
      <Loadable {...loading}>
        <EmptyState pose="sorry" title={t('common.refusals.not_found')} />
      </Loadable>
    </Screen>
  );
}
