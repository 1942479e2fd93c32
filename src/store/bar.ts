import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import type { RootState } from './reducer';
import { onlyRecordOf } from './sync/records';

const selectStoredSettings = onlyRecordOf('settings');

export const selectSettings = (state: RootState) => selectStoredSettings(state) ?? DEFAULT_SETTINGS;
