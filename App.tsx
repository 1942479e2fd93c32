import { StatusBar } from 'react-native';
import { connect, type FirebaseClient } from './src/api/client';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import './src/device/atLaunch';
import { startCrashReports } from './src/device/crashReports';
import { Navigation } from './src/navigation/Navigation';
import { Providers } from './src/navigation/Providers';
import { createStore } from './src/store';
import { startStore } from './src/store/sync/start';
import type { Adapters } from './src/store/types';
import type { AppConfig } from './src/types/config';

interface AppAdapters extends Adapters {
  /** Runs before anything uses Firebase. */
  prepareFirebase?: (client: FirebaseClient) => void;
}

export function createApp(config: AppConfig, { prepareFirebase, ...adapters }: AppAdapters = {}) {
  startCrashReports(config.sentryDsn);
  const firebase = connect(config);
  prepareFirebase?.(firebase);
  const store = createStore(adapters);
  void startStore(store);

  return function App() {
    return (
      <Providers store={store} config={config}>
        <StatusBar barStyle="light-content" />
        <CrashBoundary>
          <Navigation />
        </CrashBoundary>
      </Providers>
    );
  };
}
