import { leaveLineBrowser } from '../../device/lineBrowser';
import { useTranslation } from '../../i18n';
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
