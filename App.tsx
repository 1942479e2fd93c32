import { StatusBar } from 'react-native';
import { connect, type Connection } from './src/api/connection';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import './src/device/atLaunch';
import { startCrashReports } from './src/device/crashReports';
import { Navigation } from './src/navigation/Navigation';
import { Providers } from './src/navigation/Providers';
import { createStore } from './src/store';
import { startStore } from './src/store/sync/start';
import type { Adapters } from './src/store/types';
import type { AppConfig } from './src/types/config';

type AppAdapters = Adapters & Pick<Connection, 'prepareFirebase'>;

export function createApp(config: AppConfig, { prepareFirebase, ...adapters }: AppAdapters = {}) {
  startCrashReports(config.sentryDsn);
  connect({ ...config, prepareFirebase });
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
