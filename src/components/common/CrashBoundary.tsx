import { Component, type ErrorInfo, type ReactNode } from 'react';
import { reportCrash } from '../../device/crashReports';
import { useTranslation } from '../../i18n';
import { Button, EmptyState, Screen } from '.';

/** The store lives above this, so the cart and unsent edits survive a restart from here. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    reportCrash(error, componentStack ?? '');
  }

  override render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState pose="sorry" title={t('common.crashed.title')} hint={t('common.crashed.hint')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
