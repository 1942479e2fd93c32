import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Logo } from '../assets/art/Logo';
import { useCameToDelete } from '../components/account/deletionLink';
import { DriftingCircles } from '../components/account/DriftingCircles';
import { useHandOver, type WayIn } from '../components/account/handover';
import { LANGUAGE_NAMES } from '../components/account/languages';
import { LegalLinks } from '../components/account/LegalLinks';
import { WelcomeCarousel } from '../components/account/WelcomeCarousel';
import { Button, Callout, Row, Screen, Stack, Text } from '../components/common';
import { supportsPasskeys } from '../device/passkey';
import { useLocale } from '../i18n';
import { chooseLanguage } from '../store/account/profile';
import { useAppDispatch } from '../store/hooks';
import { space } from '../theme';
import type { ScreenProps } from '../types/routes';

function Masthead() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const other = useLocale() === 'ja' ? 'en' : 'ja';
  return (
    <Row gap="sm" style={styles.masthead}>
      <Logo size={32} />
      <Text role="heading" variant="title" fill>
        {t('common.appName')}
      </Text>
      <Button
        kind="plain"
        size="small"
        icon="globe-outline"
        label={LANGUAGE_NAMES[other]}
        onPress={() => dispatch(chooseLanguage(other))}
      />
    </Row>
  );
}

function SignUpButtons() {
  const { t } = useTranslation();
  const handOver = useHandOver();
  const signUpWith = (wayIn: WayIn) => ({
    label: t(`account.welcome.signUpWith.${wayIn}`),
    onPress: () => handOver('SignUp', { wayIn }),
  });
  return (
    <Stack gap="md">
      {supportsPasskeys() && <Button kind="light" icon="finger-print" {...signUpWith('passkey')} />}
      <Button icon="mail" {...signUpWith('email')} />
    </Stack>
  );
}

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const cameToDelete = useCameToDelete();
  return (
    <Stack fill>
      <DriftingCircles />
      <Screen scroll color="clear" header={<Masthead />}>
        <WelcomeCarousel />
        <Stack gap="sm" style={styles.actions}>
          {cameToDelete ? <Callout text={t('account.welcome.signInToDelete')} /> : <SignUpButtons />}
          <Button
            kind={cameToDelete ? 'primary' : 'plain'}
            label={t(cameToDelete ? 'account.signIn.action' : 'account.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <LegalLinks note={t('account.welcome.ageWarning')} />
        </Stack>
      </Screen>
    </Stack>
  );
}

const styles = StyleSheet.create({
  masthead: { padding: space.sm, paddingLeft: space.xxl },
  actions: { paddingHorizontal: space.xxl, paddingTop: space.xl },
});
