import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';

interface Setup {
  screenOptions: NativeStackNavigationOptions;
  screenLayout?: (screen: { children: ReactElement }) => ReactElement;
}

export const HiddenWhenCovered: ComponentType<{ children: ReactNode }> = Fragment;

export const stackSetup: Setup = { screenOptions: { headerShown: false } };
