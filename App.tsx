import { StatusBar } from 'react-native';
import type { PushChannel } from './domain/notices/push';
import { connect, type FirebaseClient } from './src/api/client';
import { Navigation } from './src/navigation/Navigation';
import { Providers } from './src/navigation/Providers';
import { createStore } from './src/store';
import { startStore } from './src/store/start';
import type { AppConfig } from './src/types/config';

export interface AppAdapters {
  /** Runs before anything uses Firebase. */
  prepareFirebase?: (client: FirebaseClient) => void;
  pushChannel?: PushChannel;
}

export function createApp(config: AppConfig, adapters: AppAdapters = {}) {
  const firebase = connect(config);
  adapters.prepareFirebase?.(firebase);
  const store = createStore();
  void startStore(store);

  return function App() {
    return (
      <Providers store={store} config={config}>
        <StatusBar barStyle="light-content" />
        <Navigation />
      </Providers>
    );
  };
}
