import type { Settings } from '../types/config';

/** The build puts the same settings that phones get from `.env` into this one variable. */
export const buildSettings = JSON.parse(process.env.EXPO_PUBLIC_SETTINGS ?? '{}') as Settings;
