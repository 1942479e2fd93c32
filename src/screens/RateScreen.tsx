import { AwaitedRecord } from '../components/common';
import { RatingForm } from '../components/journal/RatingForm';
import { useTranslation } from '../i18n';
import { selectSake } from '../store/catalogue';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export default function RateScreen({ route }: ScreenProps<'Rate'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue', 'journal', 'profile');
  const sake = useAppSelector((state) => selectSake(state, route.params.sakeId));
  if (sake && loading.status === 'ready') return <RatingForm key={sake.id} sake={sake} />;
  return <AwaitedRecord closes title={t('journal.rate.title')} loading={loading} />;
}
