import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../components/common';
import { colors } from '../theme';

/** Shown only while the session is read from the phone's storage. */
export default function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <Stack fill align="center" justify="center" style={{ backgroundColor: colors.brand }}>
      <Text variant="display">{t('common.appName')}</Text>
    </Stack>
  );
}
