import { BarContact } from '../components/bar/BarContact';
import { Clauses } from '../components/bar/Clauses';
import { Button, Screen, TopBar } from '../components/common';
import { useTranslation } from '../i18n';
import { selectRole } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const isMember = useAppSelector(selectRole) !== null;
  return (
    <Screen scroll padding="xxl" gap="section" header={<TopBar title={t('bar.legal.titles.Privacy')} />}>
      <Clauses {...t('bar.legal.privacy', { returnObjects: true })} />
      {isMember && (
        <Button
          kind="secondary"
          label={t('bar.legal.deleteData')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
      <BarContact />
    </Screen>
  );
}
