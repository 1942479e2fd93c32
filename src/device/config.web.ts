import type { Settings } from '../../domain/deployment';

/** The build writes into the page the same settings that phones get from `.env`. */
export const buildSettings = JSON.parse(document.getElementById('settings')?.textContent ?? '{}') as Settings;
