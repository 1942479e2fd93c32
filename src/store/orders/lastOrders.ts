import { lastOrdersAhead, orderingStop } from '../../../domain/orders/lastOrders';
import { SECOND, type Instant } from '../../../domain/time';
import { isActive } from '../../../domain/visits/records';
import { selectSettings } from '../bar';
import { useAppSelector, useNow } from '../hooks';
import { selectMenu } from '../menu/offers';
import type { RootState } from '../reducer';
import { selectVisit } from '../visits/ownVisit';

/** Only a guest who is seated is told. */
export function selectLastOrdersAhead(state: RootState, now: Instant): Instant | null {
  const visit = selectVisit(state);
  return visit && isActive(visit, now) ? lastOrdersAhead(selectSettings(state), now) : null;
}

/** Why guests cannot order, or else when they soon will not be able to. */
export function useOrderingHours() {
  const now = useNow(30 * SECOND);
  return {
    stop: useAppSelector((state) => orderingStop(selectMenu(state), selectSettings(state), now)),
    lastOrdersAt: useAppSelector((state) => selectLastOrdersAhead(state, now)),
  };
}
