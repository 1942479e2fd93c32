import { useState, type ComponentProps } from 'react';
import { hasRole } from '../../domain/account/records';
import { selectHalfDeleted } from '../store/account/profile';
import { selectRole, selectUserId } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import { useChunk } from './awaited';
import { STAFF } from './chunks';
import { consoleLayout } from './consoleLayout';
import { memberScreens } from './memberScreens';
import { Stack } from './stack';
import { stackSetup } from './stackSetup';
import { adminScreens, staffScreens } from './staffScreens';
import { Tabs } from './Tabs';
import { CreateProfileScreen, publicScreens, signedOutScreens, waysIn } from './visitorScreens';

/** A screen opened by its address gets the tabs beneath it, so that "back" always leads somewhere. */
const withWayBack: ComponentProps<typeof Stack.Navigator>['UNSTABLE_router'] = (router) => ({
  getRehydratedState(partial, options) {
    const state = router.getRehydratedState(partial, options);
    const [first] = state.routeNames;
    if (partial.stale === false || !first || state.routes[0]?.name === first) return state;
    return router.getRehydratedState({ routes: [{ name: first }, ...partial.routes] }, options);
  },
});

/** Changes each time a member stops being one. */
function useDepartures(isMember: boolean): number {
  const [seen, setSeen] = useState({ isMember, departures: 0 });
  if (seen.isMember !== isMember) setSeen({ isMember, departures: seen.departures + Number(seen.isMember) });
  return seen.departures;
}

/**
 * Registers only the screens that this person may open, so nobody can go "back" into another role's.
 * Signing in keeps the screens that are open, and signing out closes them all.
 */
export function AppStack() {
  const signedIn = useAppSelector(selectUserId) !== null;
  const role = useAppSelector((state) => (selectHalfDeleted(state) ? null : selectRole(state)));
  const isStaff = role !== null && hasRole(role, 'staff');
  // At launch, so that the console opens at once, even if the connection has dropped by then.
  useChunk(STAFF, isStaff);
  return (
    <Stack.Navigator
      {...stackSetup}
      UNSTABLE_router={withWayBack}
      layout={isStaff ? consoleLayout : undefined}
    >
      <Stack.Group navigationKey={String(useDepartures(role !== null))}>
        <Stack.Screen name="Tabs" component={signedIn && !role ? CreateProfileScreen : Tabs} />
        {publicScreens}
        {!signedIn && signedOutScreens}
        {role ? memberScreens : waysIn(signedIn)}
        {isStaff && staffScreens}
        {role === 'admin' && adminScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}
