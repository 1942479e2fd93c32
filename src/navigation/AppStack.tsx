import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { hasRole, ROLES } from '../../domain/account/records';
import { useAppSelector } from '../store/hooks';
import { selectRole, selectUserId } from '../store/session';
import type { Routes } from '../types/routes';
import type { Audience } from './area';
import { AREAS } from './areas';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** Registers only the screens that this person may open, so nobody can go "back" into another role's. */
export function AppStack() {
  const signedIn = useAppSelector(selectUserId) !== null;
  const role = useAppSelector(selectRole);
  const audiences: Audience[] = role
    ? ROLES.filter((least) => hasRole(role, least))
    : [signedIn ? 'noProfile' : 'signedOut'];
  const screens = [...audiences, 'everyone' as const].flatMap((audience) =>
    AREAS.flatMap((area) => Object.entries(area[audience] ?? {}) as [keyof Routes, ComponentType][]),
  );
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
      {role && <Stack.Screen name="Tabs" component={Tabs} />}
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
