import { DEFAULT_SETTINGS, type BarSettings } from '../../../domain/bar/records';
import { CURRENT } from '../../../domain/collections';
import type { Reader } from '../database';

export const readSettings = async (reader: Reader): Promise<BarSettings> =>
  (await reader.get('settings', CURRENT)) ?? DEFAULT_SETTINGS;
