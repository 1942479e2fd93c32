import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../components/common';
import { AgeWarning } from '../components/legal/AgeWarning';
import { Clauses } from '../components/legal/Clauses';
import { BarContact } from './parts/legal/BarContact';

export default function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll padding="xxl" gap="section" header={<TopBar title={t('legal.titles.Terms')} />}>
      <Clauses {...t('legal.terms', { returnObjects: true })} />
      <AgeWarning />
      <BarContact />
    </Screen>
  );
}
