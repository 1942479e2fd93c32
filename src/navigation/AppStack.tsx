import type { ComponentProps } from 'react';
import { hasRole } from '../../domain/account/records';
import { selectRole, selectUserId } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import { consoleLayout } from './consoleLayout';
import { memberScreens } from './memberScreens';
import { Stack } from './stack';
import { stackSetup } from './stackSetup';
import { adminScreens, staffScreens } from './staffScreens';
import { legalScreens, noProfileScreen, signedOutScreens, signUpScreen } from './visitorScreens';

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
  return (
    <Stack.Navigator
      {...stackSetup}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      UNSTABLE_router={withWayBack}
      layout={consoleLayout}
    >
      {!signedIn && signedOutScreens}
      {signedIn && !role && noProfileScreen}
      {role ? memberScreens : signUpScreen}
      {role && hasRole(role, 'staff') && staffScreens}
      {role === 'admin' && adminScreens}
      {legalScreens}
    </Stack.Navigator>
  );
}
