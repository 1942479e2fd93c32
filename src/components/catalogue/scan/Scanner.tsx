import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQrCamera } from '../../../device/camera/useQrCamera';
import { Card, Stack, Text } from '../../common';
import { ListedSake } from '../../search/ListedSake';
import { SearchButton } from '../../search/SearchButton';
import { CameraHelp } from './CameraHelp';
import { useBottleScans } from './useBottleScans';
import { Viewfinder } from './Viewfinder';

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
