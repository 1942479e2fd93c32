import { useTranslation } from 'react-i18next';
import { Button, Screen, TopBar } from '../components/common';
import { Clauses } from '../components/legal/Clauses';
import { useAppSelector } from '../store/hooks';
import { selectRole } from '../store/session';
import type { ScreenProps } from '../types/routes';
import { BarContact } from './parts/legal/BarContact';

export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const isMember = useAppSelector(selectRole) !== null;
  return (
    <Screen scroll padding="xxl" gap="section" header={<TopBar title={t('legal.titles.Privacy')} />}>
      <Clauses {...t('legal.privacy', { returnObjects: true })} />
      {isMember && (
        <Button
          kind="secondary"
          label={t('legal.deleteData')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
      <BarContact />
    </Screen>
  );
}
