import type { Alert } from '../../../domain/notices/alerts';
import { SECOND } from '../../../domain/time';
import { openCallsOf } from '../../../domain/visits/calls';
import { useAppSelector, useNow } from '../../store/hooks';
import { selectSeenOrderIds } from '../../store/notices/alerts';
import { selectCancelledByGuests, selectLanes } from '../../store/orders/board';
import { selectFloorVisits } from '../../store/visits/floor';

/** What nobody has acted on yet. */
export function useAlerts(): Alert[] {
  const calls = openCallsOf(useAppSelector(selectFloorVisits), useNow(10 * SECOND));
  const seen = useAppSelector(selectSeenOrderIds);
  const orders = useAppSelector(selectLanes).in_preparation.filter(
    ({ id, spoken }) => !spoken && !seen.includes(id),
  );
  return [
    ...useAppSelector(selectCancelledByGuests).map((order): Alert => ({ kind: 'cancellation', order })),
    ...orders.map((order): Alert => ({ kind: 'order', order })),
    ...calls.map((call): Alert => ({ kind: 'call', call })),
  ];
}
