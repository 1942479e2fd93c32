import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { CameraTrouble } from '../../../device/camera/types';
import { Button, Callout, EmptyState } from '../../common';

interface Props {
  trouble: CameraTrouble;
  onRetry: () => void;
  onOpenSettings: (() => void) | null;
  /** The way forward that needs no camera. */
  children: ReactNode;
}

export function CameraHelp({ trouble, onRetry, onOpenSettings, children }: Props) {
  const { t } = useTranslation();
  const denied = trouble === 'denied';
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        pose={denied ? 'scanning' : 'sorry'}
        title={t(`catalogue.scan.${trouble}.title`)}
        hint={t(`catalogue.scan.${trouble}.hint`)}
      >
        {denied && !onOpenSettings && <Callout text={t('catalogue.scan.browserSettings')} />}
        {denied && onOpenSettings ? (
          <Button label={t('catalogue.scan.openSettings')} onPress={onOpenSettings} />
        ) : (
          trouble !== 'missing' && <Button label={t('common.retry')} onPress={onRetry} />
        )}
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
