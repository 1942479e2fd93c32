import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Button, Icon, Row, Sheet, Stack, Text } from '../common';
import { ContactLine } from './ContactLine';

const RULES = [
  { rule: 'public', icon: 'eye-outline' },
  { rule: 'kind', icon: 'heart-outline' },
  { rule: 'private', icon: 'lock-closed-outline' },
  { rule: 'moderated', icon: 'shield-checkmark-outline' },
] as const;

export function HouseRules({ except }: { except?: (typeof RULES)[number]['rule'] }) {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      {RULES.filter(({ rule }) => rule !== except).map(({ rule, icon }) => (
        <Row key={rule} gap="md" align="flex-start">
          <Icon name={icon} size={22} color="accentText" />
          <Text variant="prose" fill>
            {t(`community.rules.${rule}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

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
