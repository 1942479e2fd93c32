import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogOutlet } from '../components/common';
import { LessonLinkContext } from '../components/learn/TermSheet';
import { ConfigContext } from '../context/config';
import { DialogProvider } from '../context/dialogs';
import { OnlineContext } from '../context/online';
import { GestureRoot } from '../device/gestures';
import { TranslationProvider } from '../i18n';
import type { AppStore } from '../store';
import { useAppSelector } from '../store/hooks';
import { selectOnline } from '../store/sync/device';
import type { AppConfig } from '../types/config';
import { partIn } from './awaited';
import { READING } from './chunks';

const LessonLink = partIn(READING, 'LessonLink');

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
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ConfigContext value={config}>
            <OnlineProvider>
              <TranslationProvider>
                <DialogProvider>
                  <LessonLinkContext value={LessonLink}>{children}</LessonLinkContext>
                  <DialogOutlet />
                </DialogProvider>
              </TranslationProvider>
            </OnlineProvider>
          </ConfigContext>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
