import { useTranslation } from 'react-i18next';
import { CALL_REASONS, type CallReason } from '../../../../domain/visits/records';
import { LinkCard, RefusalNote, Sheet, Stack, type IconName } from '../../../components/common';
import { hapticTap } from '../../../device/haptics';
import { useOperation } from '../../../store/hooks';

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
    <Sheet title={t('ordering.calls.title')} onClose={onClose}>
      <Stack gap="md">
        {CALL_REASONS.map((reason) => (
          <LinkCard
            key={reason}
            icon={ICONS[reason]}
            title={t(`ordering.calls.${reason}.label`)}
            line={t(`ordering.calls.${reason}.hint`)}
            disabled={busy}
            onPress={() => call(reason)}
          />
        ))}
        <RefusalNote refusal={refusal} />
      </Stack>
    </Sheet>
  );
}
