import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../common';
import { ContactLine } from './ContactLine';
import { HouseRules } from './HouseRules';

export function HouseRulesSheet({ footer, onClose }: { footer: ReactNode; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTerms = () => {
    onClose();
    navigation.navigate('Terms');
  };
  return (
    <Sheet title={t('community.rules.title')} footer={footer} onClose={onClose}>
      <HouseRules />
      <ContactLine />
      <Button kind="plain" size="small" label={t('community.rules.readTerms')} onPress={openTerms} />
    </Sheet>
  );
}
