import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../../components/common';
import { CameraHelp } from '../../../components/scan/CameraHelp';
import { Viewfinder } from '../../../components/scan/Viewfinder';
import { useQrCamera } from '../../../device/camera/useQrCamera';
import { ListedSake } from '../search/ListedSake';
import { SearchButton } from '../search/SearchButton';
import { useBottleScans } from './useBottleScans';

export function Scanner() {
  const { t } = useTranslation();
  const { latest, onCodes, openSake } = useBottleScans();
  const { preview, trouble, torch, retry, openSettings } = useQrCamera({ active: useIsFocused(), onCodes });
  if (trouble) {
    return (
      <CameraHelp trouble={trouble} onRetry={retry} onOpenSettings={openSettings}>
        <SearchButton kind={trouble === 'missing' ? 'primary' : 'secondary'} />
      </CameraHelp>
    );
  }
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
              <Text variant="strong">{t('discover.scan.unknown.title')}</Text>
              <Text color="dim">{t('discover.scan.unknown.hint')}</Text>
            </Stack>
          )}
          <SearchButton kind="secondary" />
        </Card>
      )}
    </Viewfinder>
  );
}
