import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { devConfig } from '../../dev/app/config';
import { AppStack } from '../../src/navigation/AppStack';
import { linkingFor } from '../../src/navigation/linking';
import { Providers } from '../../src/navigation/Providers';
import type { AppStore } from '../../src/store';

/** Knows the addresses, and waits for no link from the phone. */
const linking = { ...linkingFor(devConfig.siteUrl), enabled: false };

/** Renders the app's whole stack, open at one route. */
export function renderApp(store: AppStore, route: { name: string; params?: object }) {
  const navigation = createNavigationContainerRef();
  render(
    <Providers store={store} config={devConfig}>
      <NavigationContainer ref={navigation} linking={linking} initialState={{ routes: [route] }}>
        <AppStack />
      </NavigationContainer>
    </Providers>,
  );
  return navigation;
}
