import { useTransition, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, space } from '../../theme';
import type { Loading } from '../../types/loading';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accentText}
      style={styles.spinner}
    />
  );
}

/** Shows its children once the data is there. A failure never looks like an empty list. */
export function Loadable({ status, retry, children }: Loading & { children: ReactNode }) {
  const { t } = useTranslation();
  const [retrying, startRetry] = useTransition();
  if (status === 'ready') return children;
  if (status === 'loading') return <Spinner />;
  return (
    <EmptyState pose="sorry" title={t(`common.${status}.title`)} hint={t(`common.${status}.hint`)}>
      {status === 'failed' && (
        <Button label={t('common.retry')} busy={retrying} onPress={() => startRetry(retry)} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.break },
});
