import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { devConfig } from '../../dev/app/config';
import { AppStack } from '../../src/navigation/AppStack';
import { Providers } from '../../src/navigation/Providers';
import type { AppStore } from '../../src/store';

/** Renders the app's whole stack, open at one route. */
export function renderApp(store: AppStore, route: { name: string; params?: object }) {
  const navigation = createNavigationContainerRef();
  render(
    <Providers store={store} config={devConfig}>
      <NavigationContainer ref={navigation} initialState={{ routes: [route] }}>
        <AppStack />
      </NavigationContainer>
    </Providers>,
  );
  return navigation;
}
