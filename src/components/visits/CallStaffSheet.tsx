import { CALL_REASONS, type CallReason } from '../../../domain/visits/records';
import { hapticTap } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { useOperation } from '../../store/hooks';
import { LinkCard, RefusalNote, Sheet, Stack, type IconName } from '../common';

const ICONS: Record<CallReason, IconName> = {
  advice: 'chatbubble-ellipses-outline',
  water: 'water-outline',
  bill: 'receipt-outline',
};

export function CallStaffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useOperation('callStaff');

  async function call(reason: CallReason) {
    hapticTap();
    if ((await run({ reason })).ok) onClose();
  }

  return (
    <Sheet title={t('visits.calls.title')} onClose={onClose}>
      <Stack gap="md">
        {CALL_REASONS.map((reason) => (
          <LinkCard
            key={reason}
            icon={ICONS[reason]}
            title={t(`visits.calls.${reason}.label`)}
            line={t(`visits.calls.${reason}.hint`)}
            disabled={busy}
            onPress={() => call(reason)}
          />
        ))}
        <RefusalNote refusal={refusal} />
      </Stack>
    </Sheet>
  );
}
