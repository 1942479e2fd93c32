import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DriftingCircles } from '../components/account/DriftingCircles';
import { LANGUAGE_NAMES } from '../components/account/languages';
import { LegalLinks } from '../components/account/LegalLinks';
import { WelcomeCarousel } from '../components/account/WelcomeCarousel';
import { Button, Screen, Stack, TabTitle, Text } from '../components/common';
import { useLocale } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import { chooseLanguage } from '../store/profile';
import { space } from '../theme';
import type { ScreenProps } from '../types/routes';

function LanguageSwitch() {
  const dispatch = useAppDispatch();
  const other = useLocale() === 'ja' ? 'en' : 'ja';
  return (
    <Button
      kind="plain"
      size="small"
      icon="globe-outline"
      label={LANGUAGE_NAMES[other]}
      onPress={() => dispatch(chooseLanguage(other))}
    />
  );
}

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <Stack fill>
      <DriftingCircles />
      <Screen
        scroll
        color="clear"
        header={<TabTitle title={t('common.appName')} right={<LanguageSwitch />} />}
      >
        <WelcomeCarousel />
        <Stack gap="md" style={styles.actions}>
          <Button
            icon="mail"
            label={t('account.signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Stack>
            <Text variant="caption" align="center">
              {t('account.welcome.ageWarning')}
            </Text>
            <LegalLinks />
          </Stack>
        </Stack>
      </Screen>
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.xxl, paddingTop: space.xl },
});
