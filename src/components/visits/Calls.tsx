import { useTranslation } from 'react-i18next';
import { SECOND } from '../../../domain/time';
import { openCallsOf } from '../../../domain/visits/calls';
import { useAppSelector, useNow } from '../../store/hooks';
import { selectFloorVisits } from '../../store/visits/floor';
import { useArrivalSignal } from '../orders/board/useArrivalSignal';
import { useQuickOperation } from '../orders/board/useQuickOperation';
import { CallStrip } from './CallStrip';
import { callLabel } from './labels';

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
