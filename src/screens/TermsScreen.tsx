import { AgeWarning } from '../components/bar/AgeWarning';
import { BarContact } from '../components/bar/BarContact';
import { Clauses } from '../components/bar/Clauses';
import { Screen, TopBar } from '../components/common';
import { useTranslation } from '../i18n';

export default function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll padding="xxl" gap="section" header={<TopBar title={t('bar.legal.titles.Terms')} />}>
      <Clauses {...t('bar.legal.terms', { returnObjects: true })} />
      <AgeWarning />
      <BarContact />
    </Screen>
  );
}
