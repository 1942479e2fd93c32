import type { Temperature } from '../catalogue/vocabulary';
import type { ClockTime } from '../time';

/** Closing at or before opening means the next morning. */
export interface OpeningHours {
  opens: ClockTime;
  closes: ClockTime;
}

export interface BarSettings {
  name: string;
  address: string;
  contact: string;
  /** The qualified invoice issuer's number: T and 13 digits. */
  registrationNumber: string | null;
  /** Seven days from Sunday; null on a day off. */
  weeklyHours: (OpeningHours | null)[];
  seats: string[];
  /** When one business day becomes the next. */
  dayCutOff: ClockTime;
  /** How long before closing guests' ordering stops. With none, the bar calls no last orders. */
  lastOrdersMinutes: number;
  /** Offered for any sake that lists none of its own. */
  temperatures: Temperature[];
}

export const DEFAULT_SETTINGS: BarSettings = {
  name: '',
  address: '',
  contact: '',
  registrationNumber: null,
  weeklyHours: [null, null, null, null, null, null, null],
  seats: [],
  dayCutOff: '05:00',
  lastOrdersMinutes: 0,
  temperatures: [],
};

export interface BarCollections {
  settings: BarSettings;
}
