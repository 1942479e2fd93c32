import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useConfig } from '../context/config';
import { useTranslation } from '../i18n';
import LaunchScreen from '../screens/LaunchScreen';
import UpdateScreen from '../screens/UpdateScreen';
import { selectRestored, selectUserId } from '../store/account/session';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { screenShown } from '../store/sync/device';
import { selectUpdateNeeded } from '../store/sync/edition';
import { SIDE_SCREENS } from '../store/sync/listened';
import { colors } from '../theme';
import type { ScreenName } from '../types/routes';
import { AppStack } from './AppStack';
import { partIn, useChunk } from './awaited';
import { MEMBER, READING } from './chunks';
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

const BadgeCelebration = partIn(MEMBER, 'BadgeCelebration');

/** A member's screens are all fetched at launch, so that they open even if the connection drops later. */
function useLaunched(signedIn: boolean): boolean {
  const restored = useAppSelector(selectRestored);
  const waiting = useChunk(MEMBER, signedIn).status === 'loading' && signedIn;
  useChunk(READING, signedIn);
  const [launched, setLaunched] = useState(false);
  if (!launched && restored && !waiting) setLaunched(true);
  return launched;
}

export function Navigation() {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const linking = useMemo(() => linkingFor(siteUrl), [siteUrl]);
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef();
  function noteScreen(): void {
    const screen = navigation.getCurrentRoute()?.name as ScreenName | undefined;
    if (screen && !SIDE_SCREENS.includes(screen)) dispatch(screenShown(screen));
  }
  useRefusedEditAlerts();
  const signedIn = useAppSelector(selectUserId) !== null;
  const launched = useLaunched(signedIn);
  if (useAppSelector(selectUpdateNeeded)) return <UpdateScreen />;
  if (!launched) return <LaunchScreen />;
  return (
    <NavigationContainer
      ref={navigation}
      onReady={noteScreen}
      onStateChange={noteScreen}
      theme={THEME}
      linking={linking}
      fallback={<LaunchScreen />}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <AppStack />
      {signedIn && <BadgeCelebration />}
    </NavigationContainer>
  );
}
