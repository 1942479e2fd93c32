import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '../components/journal/BadgeCelebration';
import { useConfig } from '../context/config';
import LaunchScreen from '../screens/LaunchScreen';
import UpdateScreen from '../screens/UpdateScreen';
import { selectRestored } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import { selectUpdateNeeded } from '../store/sync/edition';
import { colors } from '../theme';
import { AppStack } from './AppStack';
import { linkingFor } from './linking';
import { useRefusedEditAlerts } from './useRefusedEditAlerts';

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.page,
    card: colors.page,
    border: colors.rule,
  },
};

export function Navigation() {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const linking = useMemo(() => linkingFor(siteUrl), [siteUrl]);
  useRefusedEditAlerts();
  const restored = useAppSelector(selectRestored);
  if (useAppSelector(selectUpdateNeeded)) return <UpdateScreen />;
  if (!restored) return <LaunchScreen />;
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      fallback={<LaunchScreen />}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <AppStack />
      <BadgeCelebration />
    </NavigationContainer>
  );
}
