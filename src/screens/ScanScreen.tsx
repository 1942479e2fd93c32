import { useTranslation } from 'react-i18next';
import { Loadable, Screen, TopBar } from '../components/common';
import { useFeedLoading } from '../store/hooks';
import { Scanner } from './parts/scan/Scanner';

export default function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen wide header={<TopBar title={t('discover.scan.title')} />}>
      <Loadable {...useFeedLoading('catalogue')}>
        <Scanner />
      </Loadable>
    </Screen>
  );
}
