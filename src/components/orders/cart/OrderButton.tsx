import { useTranslation } from 'react-i18next';
import { isTemporary, type Refusal } from '../../../../domain/refusal';
import { useOnline } from '../../../context/online';
import { useAppSelector } from '../../../store/hooks';
import { selectOrderingPaused } from '../../../store/menu/offers';
import { useActiveVisit } from '../../../store/visits/ownVisit';
import { formatYen } from '../../../utils/format';
import { Button, Callout, RefusalNote } from '../../common';
import { CheckInButton } from '../../visits/CheckInButton';

interface Props {
  totalJpy: number;
  busy: boolean;
  refusal: Refusal | null;
  onPress: () => void;
}

/** The cart's main button, with whatever stands in its way. */
export function OrderButton({ totalJpy, busy, refusal, onPress }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const paused = useAppSelector(selectOrderingPaused);
  if (!useActiveVisit()) return <CheckInButton />;
  return (
    <>
      <Obstacle paused={paused} refusal={refusal} />
      <Button
        label={t('orders.cart.place')}
        detail={formatYen(totalJpy)}
        busy={busy}
        disabled={!online || paused}
        onPress={onPress}
      />
    </>
  );
}

function Obstacle({ paused, refusal }: { paused: boolean; refusal: Refusal | null }) {
  const { t } = useTranslation();
  if (paused) return <Callout tone="warning" text={t('menu.paused')} />;
  if (refusal && isTemporary(refusal)) return <Callout tone="danger" text={t('orders.cart.unconfirmed')} />;
  return <RefusalNote refusal={refusal} />;
}
