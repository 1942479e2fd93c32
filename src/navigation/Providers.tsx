import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogOutlet } from '../components/common';
import { ConfigContext } from '../context/config';
import { DialogProvider } from '../context/dialogs';
import { OnlineContext } from '../context/online';
import { i18n } from '../i18n';
import type { AppStore } from '../store';
import { useAppSelector } from '../store/hooks';
import { selectOnline } from '../store/sync/device';
import type { AppConfig } from '../types/config';

function OnlineProvider({ children }: { children: ReactNode }) {
  return <OnlineContext value={useAppSelector(selectOnline)}>{children}</OnlineContext>;
}

/** All that a screen needs above it, in the app and in tests alike. */
export function Providers({
  store,
  config,
  children,
}: {
  store: AppStore;
  config: AppConfig;
  children: ReactNode;
}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ConfigContext value={config}>
            <OnlineProvider>
              <I18nextProvider i18n={i18n}>
                <DialogProvider>
                  {children}
                  <DialogOutlet />
                </DialogProvider>
              </I18nextProvider>
            </OnlineProvider>
          </ConfigContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
