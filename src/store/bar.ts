import { DEFAULT_SETTINGS, type BarCard } from '../../domain/bar/records';
import { selectRole } from './account/session';
import { useAppSelector } from './hooks';
import type { RootState } from './reducer';
import { lookups } from './sync/lookups';
import { onlyRecordOf } from './sync/records';

const selectStoredSettings = onlyRecordOf('settings');

export const selectSettings = (state: RootState) => selectStoredSettings(state) ?? DEFAULT_SETTINGS;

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
