import { ErrorBoundary } from '@sentry/react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from './common';

/** The store lives above this, so the cart and unsent edits survive a restart from here. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallback={(crash) => (
        <Screen>
          <EmptyState pose="sorry" title={t('common.crashed.title')} hint={t('common.crashed.hint')}>
            <Button label={t('common.retry')} onPress={() => crash.resetError()} />
          </EmptyState>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
