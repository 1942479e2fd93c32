import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

interface Setup {
  screenOptions: NativeStackNavigationOptions;
  /** For the tabs too. */
  screenLayout?: (screen: { children: ReactElement }) => ReactElement;
}

export const stackSetup: Setup = { screenOptions: { headerShown: false } };
