import { useTranslation } from 'react-i18next';
import { isPassing, type Refusal } from '../../../../domain/refusal';
import { Button, Callout, RefusalNote } from '../../../components/common';
import { useOnline } from '../../../context/online';
import { useAppSelector } from '../../../store/hooks';
import { selectOrderingPaused } from '../../../store/menu';
import { useActiveVisit } from '../../../store/visit';
import { formatYen } from '../../../utils/format';
import { CheckInButton } from './CheckInButton';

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
        label={t('ordering.cart.place')}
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
  if (paused) return <Callout tone="warning" text={t('ordering.paused')} />;
  if (refusal && isPassing(refusal)) return <Callout tone="danger" text={t('ordering.cart.unconfirmed')} />;
  return <RefusalNote refusal={refusal} />;
}
