import { SECOND } from '../../domain/time';
import { isActive, type Visit } from '../../domain/visits/records';
import { onlyRecordOf } from './feeds/selectors';
import { useAppSelector, useNow } from './hooks';

/** The guest's latest visit, ended or not. */
export const selectVisit = onlyRecordOf('visit');

export function useActiveVisit(): Visit | undefined {
  const visit = useAppSelector(selectVisit);
  const now = useNow(30 * SECOND);
  return visit && isActive(visit, now) ? visit : undefined;
}
