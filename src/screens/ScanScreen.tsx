import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottleScans } from '../components/catalogue/scan/useBottleScans';
import { Viewfinder } from '../components/catalogue/scan/Viewfinder';
import {
  Button,
  Callout,
  Card,
  EmptyState,
  Loadable,
  Screen,
  Stack,
  Text,
  TopBar,
} from '../components/common';
import { ListedSake } from '../components/search/ListedSake';
import { SearchButton } from '../components/search/SearchButton';
import type { CameraTrouble } from '../device/camera/types';
import { useQrCamera } from '../device/camera/useQrCamera';
import { useTranslation } from '../i18n';
import { useFeedLoading } from '../store/hooks';

export default function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen wide header={<TopBar title={t('catalogue.scan.title')} />}>
      <Loadable {...useFeedLoading('catalogue')}>
        <Scanner />
      </Loadable>
    </Screen>
  );
}

function Scanner() {
  const { t } = useTranslation();
  const { latest, onCodes, openSake } = useBottleScans();
  const { preview, trouble, torch, retry, openSettings } = useQrCamera({ active: useIsFocused(), onCodes });
  if (trouble) return <CameraHelp trouble={trouble} onRetry={retry} onOpenSettings={openSettings} />;
  return (
    <Viewfinder preview={preview} torch={torch}>
      {latest?.sakeId ? (
        <Card color="page" padding="xxs">
          <ListedSake sakeId={latest.sakeId} onOpen={openSake} />
          <SearchButton kind="plain" />
        </Card>
      ) : (
        <Card color={latest ? 'page' : 'clear'} gap="md">
          {latest && (
            <Stack role="alert" gap="xs">
              <Text variant="strong">{t('catalogue.scan.unknown.title')}</Text>
              <Text color="dim">{t('catalogue.scan.unknown.hint')}</Text>
            </Stack>
          )}
          <SearchButton kind="secondary" />
        </Card>
      )}
    </Viewfinder>
  );
}

interface HelpProps {
  trouble: CameraTrouble;
  onRetry: () => void;
  onOpenSettings: (() => void) | null;
}

function CameraHelp({ trouble, onRetry, onOpenSettings }: HelpProps) {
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
        <SearchButton kind={trouble === 'missing' ? 'primary' : 'secondary'} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
