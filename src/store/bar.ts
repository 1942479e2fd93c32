import { businessDayOf } from '../../domain/bar/businessDay';
import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import { MINUTE, type PlainDate } from '../../domain/time';
import { useAppSelector, useNow } from './hooks';
import type { RootState } from './reducer';
import { onlyRecordOf } from './sync/records';

const selectStoredSettings = onlyRecordOf('settings');

export const selectSettings = (state: RootState) => selectStoredSettings(state) ?? DEFAULT_SETTINGS;

export const useBusinessDay = (): PlainDate => businessDayOf(useNow(MINUTE), useAppSelector(selectSettings));
