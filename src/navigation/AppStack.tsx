import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType } from 'react';
import { hasRole, ROLES } from '../../domain/account/records';
import { useAppSelector } from '../store/hooks';
import { selectRole, selectUserId } from '../store/session';
import type { Routes } from '../types/routes';
import type { Audience } from './area';
import { AREAS } from './areas';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** A screen opened by its address gets Home or Welcome beneath it, so that "back" always leads somewhere. */
const withWayBack: ComponentProps<typeof Stack.Navigator>['UNSTABLE_router'] = (router) => ({
  getRehydratedState(partial, options) {
    const state = router.getRehydratedState(partial, options);
    const [first] = state.routeNames;
    if (partial.stale === false || !first || state.routes[0]?.name === first) return state;
    return router.getRehydratedState({ routes: [{ name: first }, ...partial.routes] }, options);
  },
});

/**
 * Registers only the screens that this person may open, so nobody can go "back" into another role's.
 * An address that needs an account is remembered, and opens once they have signed in or up.
 */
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
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      UNSTABLE_router={withWayBack}
    >
      {role && <Stack.Screen name="Tabs" component={Tabs} />}
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
