import type { BarCard } from '../../domain/bar/records';
import { selectSettings } from './bar';
import { useAppSelector } from './hooks';
import { lookups } from './lookups';
import { selectRole } from './session';

const { useBarCardQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    barCard: build.query<BarCard, void>({ query: () => ({ operation: 'barCard', input: {} }) }),
  }),
});

/** Who runs the bar. A member has it from the settings; anyone else has to ask. */
export function useBarCard(): BarCard {
  const settings = useAppSelector(selectSettings);
  const isMember = useAppSelector(selectRole) !== null;
  return useBarCardQuery(undefined, { skip: isMember }).currentData ?? settings;
}
