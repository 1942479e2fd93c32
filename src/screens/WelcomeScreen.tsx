import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { clamp } from '../../domain/numbers';
import { Host } from '../assets/art/Host';
import { Logo } from '../assets/art/Logo';
import { useHandOver, type SignUpMethod } from '../components/account/handover';
import { LanguageSwitch } from '../components/account/LanguageSwitch';
import { LegalLinks } from '../components/account/LegalLinks';
import { LineNote } from '../components/account/LineNote';
import { Button, Callout, IconButton, PageDots, Row, Screen, Stack, Text } from '../components/common';
import { animation, MovingView, useReducedMotion } from '../device/motion';
import { supportsPasskeys } from '../device/passkey';
import { useTranslation } from '../i18n';
import { selectSettings } from '../store/bar';
import { useAppSelector } from '../store/hooks';
import { colors, COLUMN_WIDTH, radius, space } from '../theme';

function Masthead() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useAppSelector(selectSettings);
  const isTab = useNavigationState(({ type }) => type === 'tab');
  return (
    <Row gap="sm" style={[styles.masthead, { paddingLeft: isTab ? space.xxl : space.xs }]}>
      {isTab ? (
        <Logo size={32} />
      ) : (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Text role="heading" variant="title" numberOfLines={2} fill>
        {name || t('common.appName')}
      </Text>
      <LanguageSwitch />
    </Row>
  );
}

function SignUpButtons() {
  const { t } = useTranslation();
  const handOver = useHandOver();
  const signUpWith = (signUpMethod: SignUpMethod) => ({
    label: t(`account.welcome.signUpWith.${signUpMethod}`),
    onPress: () => handOver('SignUp', { signUpMethod }),
  });
  return (
    <Stack gap="md">
      {supportsPasskeys() && <Button kind="light" icon="finger-print" {...signUpWith('passkey')} />}
      <LineNote />
      <Button icon="mail" {...signUpWith('email')} />
    </Stack>
  );
}

/** A visitor's Home. It also stands in for any screen that needs an account, until they have one. */
export default function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wanted = useRoute().name;
  const cameToDelete = wanted === 'DeleteAccount';
  return (
    <Stack fill>
      <DriftingCircles />
      <Screen scroll color="clear" header={<Masthead />}>
        <WelcomeCarousel />
        <Stack gap="sm" style={styles.actions}>
          {wanted !== 'Home' && (
            <Callout
              text={t(cameToDelete ? 'account.welcome.signInToDelete' : 'account.welcome.needsAccount')}
            />
          )}
          {!cameToDelete && <SignUpButtons />}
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

const SLIDES = [
  { topic: 'order', pose: 'serving' },
  { topic: 'scan', pose: 'scanning' },
  { topic: 'journal', pose: 'writing' },
  { topic: 'badges', pose: 'toasting' },
] as const;

/** What the rest of Welcome needs. The host takes what is left, so the buttons show on a small phone too. */
const RESERVED_HEIGHT = 610;

function WelcomeCarousel() {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, COLUMN_WIDTH));
  const [current, setCurrent] = useState(0);
  const hostSize = clamp(window.height - RESERVED_HEIGHT, 96, 280);
  return (
    <Stack gap="lg" justify="center" style={styles.carousel}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {SLIDES.map(({ topic, pose }) => (
          <Stack key={topic} accessible align="center" gap="sm" style={[styles.slide, { width }]}>
            <Host pose={pose} size={hostSize} />
            <Text variant="hero" align="center">
              {t(`account.welcome.slides.${topic}.title`)}
            </Text>
            <Text align="center">{t(`account.welcome.slides.${topic}.line`)}</Text>
          </Stack>
        ))}
      </ScrollView>
      <PageDots count={SLIDES.length} current={current} />
    </Stack>
  );
}

const drift = (x: number, y: number, animationDuration: number) =>
  animation({
    animationName: { to: { transform: [{ translateX: x }, { translateY: y }] } },
    animationDuration,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  });

const CIRCLES = [
  { place: { width: 300, top: -110, left: -90, opacity: 0.15 }, motion: drift(16, 20, 4200) },
  { place: { width: 250, bottom: -70, right: -90, opacity: 0.15 }, motion: drift(-14, -18, 5000) },
  { place: { width: 150, top: '36%', right: -80, opacity: 0.1 }, motion: drift(-10, 14, 3600) },
] as const;

function DriftingCircles() {
  const still = useReducedMotion();
  return (
    <Stack aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {CIRCLES.map(({ place, motion }) => (
        <MovingView key={place.width} style={[styles.circle, place, !still && motion]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  masthead: { paddingVertical: space.sm, paddingRight: space.sm },
  actions: { paddingHorizontal: space.xxl, paddingTop: space.xl },
  carousel: { flexGrow: 1 },
  pager: { flexGrow: 0, flexShrink: 0 },
  slide: { paddingHorizontal: space.xxl },
  backdrop: { overflow: 'hidden', backgroundColor: colors.page },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round, backgroundColor: colors.brand },
});
