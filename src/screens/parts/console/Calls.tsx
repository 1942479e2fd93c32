import { useTranslation } from 'react-i18next';
import { openCallsOf } from '../../../../domain/orders/board';
import { SECOND } from '../../../../domain/time';
import { CallStrip } from '../../../components/console/CallStrip';
import { callLabel } from '../../../components/console/labels';
import { selectFloorVisits } from '../../../store/console';
import { useAppSelector, useNow } from '../../../store/hooks';
import { useArrivalSignal } from './useArrivalSignal';
import { useQuickOperation } from './useQuickOperation';

export function Calls() {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND);
  const calls = openCallsOf(useAppSelector(selectFloorVisits), now);
  const answer = useQuickOperation('answerCall');
  const clear = useQuickOperation('clearCall');
  useArrivalSignal(calls, (call) => callLabel(call, t));
  return (
    <CallStrip
      calls={calls}
      now={now}
      onPress={({ visit, reason, answeredAt }) =>
        (answeredAt === null ? answer : clear).run({ holderId: visit.holderId, reason })
      }
    />
  );
}
