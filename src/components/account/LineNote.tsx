import { useTranslation } from 'react-i18next';
import { leaveLineBrowser } from '../../device/lineBrowser';
import { Button, Callout, Stack } from '../common';

/** Stands where a passkey would be offered, inside LINE's browser. */
export function LineNote() {
  const { t } = useTranslation();
  if (!leaveLineBrowser) return null;
  return (
    <Stack gap="sm">
      <Callout text={t('account.line.note')} />
      <Button
        kind="secondary"
        icon="open-outline"
        label={t('account.line.leave')}
        onPress={leaveLineBrowser}
      />
    </Stack>
  );
}
