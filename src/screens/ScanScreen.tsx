import { useTranslation } from 'react-i18next';
import { Scanner } from '../components/catalogue/scan/Scanner';
import { Loadable, Screen, TopBar } from '../components/common';
import { useFeedLoading } from '../store/hooks';

export default function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen wide header={<TopBar title={t('catalogue.scan.title')} />}>
      <Loadable {...useFeedLoading('catalogue')}>
        <Scanner />
      </Loadable>
    </Screen>
  );
}
