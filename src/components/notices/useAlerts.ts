import type { Alert } from '../../../domain/notices/alerts';
import { SECOND } from '../../../domain/time';
import { openCallsOf } from '../../../domain/visits/calls';
import { useAppSelector, useNow } from '../../store/hooks';
import { selectSeenOrderIds } from '../../store/notices/alerts';
import { selectLanes } from '../../store/orders/board';
import { selectFloorVisits } from '../../store/visits/floor';

/** What nobody has acted on yet. */
export function useAlerts(): Alert[] {
  const calls = openCallsOf(useAppSelector(selectFloorVisits), useNow(10 * SECOND));
  const seen = useAppSelector(selectSeenOrderIds);
  const orders = useAppSelector(selectLanes).in_preparation.filter(
    ({ id, walkIn }) => !walkIn && !seen.includes(id),
  );
  return [
    ...orders.map((order): Alert => ({ kind: 'order', order })),
    ...calls.map((call): Alert => ({ kind: 'call', call })),
  ];
}
