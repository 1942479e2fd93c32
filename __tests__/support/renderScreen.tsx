import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cleanup, render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { devConfig } from '../../dev/app/config';
import type { Role } from '../../domain/account/records';
import type { FeedName, FeedRecord } from '../../domain/feeds';
import { FORMAT } from '../../domain/format';
import { Providers } from '../../src/navigation/Providers';
import { createStore, type AppStore } from '../../src/store';
import { accountChanged } from '../../src/store/account/session';
import { feedsDelivered } from '../../src/store/sync/feeds';
import { lookups } from '../../src/store/sync/lookups';

export const USER_ID = 'user-1';
export const EDITION = { id: 'first', format: FORMAT, upgrading: false };

type Feeds = { [Name in FeedName]?: Record<string, FeedRecord<Name>> };

/** Puts records in the store as a listener would. */
export function deliver(store: AppStore, feeds: Feeds) {
  const deliveries = Object.entries(feeds).map(([feed, records]) => ({
    feed: feed as FeedName,
    records,
    cursor: Date.now(),
  }));
  store.dispatch(feedsDelivered({ deliveries, link: 'live' }));
}

/** The real store, signed in, with no server behind it. */
export function memberStore(feeds: Feeds = {}, role: Role = 'guest') {
  const store = createStore();
  const identity = { userId: USER_ID, role, email: null, emailVerified: false };
  store.dispatch(accountChanged({ identity, feeds: {}, slices: {} }));
  deliver(store, { edition: { current: EDITION }, ...feeds });
  return store;
}

const Stack = createNativeStackNavigator();
const renderedStores: AppStore[] = [];

// A lookup is kept for a minute after its screen has gone, by a timer that would keep Jest running.
afterEach(() => {
  cleanup();
  for (const store of renderedStores.splice(0)) store.dispatch(lookups.util.resetApiState());
});

/** Renders one screen under the app's real providers. */
export function renderScreen(
  screen: (props: never) => ReactNode,
  { store = memberStore(), params = {} } = {},
) {
  renderedStores.push(store);
  render(
    <Providers store={store} config={devConfig}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={screen as ComponentType} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  return store;
}
