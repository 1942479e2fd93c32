import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedName } from '../../../domain/feeds';
import type { Locale } from '../../../domain/language';
import { SECOND, type Instant } from '../../../domain/time';
import { newId } from '../../device/ids';
import { deviceLocale } from '../../i18n/deviceLocale';
import type { ScreenName } from '../../types/routes';
import type { RootState } from '../reducer';

/** What belongs to the phone rather than to an account. */
interface DevicePreferences {
  /** Random; tells this phone's device token from the guest's others. */
  deviceId: string;
  /** Whose device token this phone has registered and not yet withdrawn. */
  pushUserId: string | null;
  /** The language before sign-in. A member's is in their profile. */
  locale: Locale;
  /** Server time less this phone's time, as last measured. */
  clockOffset: number;
}

const firstPreferences = (): DevicePreferences => ({
  deviceId: newId(),
  pushUserId: null,
  locale: deviceLocale(),
  clockOffset: 0,
});

// A measurement includes the reply's travel time, so small differences are noise.
const OFFSET_TOLERANCE = 2 * SECOND;
const SILENT_BEATS_BEFORE_OFFLINE = 4;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    /** As the system says. */
    connected: true,
    /** Beats of the pulse since the server last answered. */
    silentBeats: 0,
    /** The server no longer takes this build's requests. */
    refusedAsOld: false,
    screen: null as ScreenName | null,
    /** By parts that their screen knows nothing of, such as a sheet. Once for each. */
    feedsShown: [] as FeedName[],
    preferences: firstPreferences(),
  }),
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      if (payload !== state.connected) state.silentBeats = 0;
      state.connected = payload;
    },
    beatPassed(state) {
      state.silentBeats++;
    },
    serverHeard(state) {
      state.silentBeats = 0;
    },
    screenShown(state, { payload }: PayloadAction<ScreenName>) {
      state.screen = payload;
    },
    feedShown(state, { payload }: PayloadAction<FeedName>) {
      state.feedsShown.push(payload);
    },
    feedHidden({ feedsShown }, { payload }: PayloadAction<FeedName>) {
      feedsShown.splice(feedsShown.indexOf(payload), 1);
    },
    buildRefused(state) {
      state.refusedAsOld = true;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<DevicePreferences>>) {
      Object.assign(state.preferences, payload);
    },
    /** A request only bounds the offset, and loosely if the phone slept while its reply waited. */
    clockMeasured({ preferences }, { payload }: PayloadAction<{ least: number; most: number }>) {
      const error = Math.max(payload.least - preferences.clockOffset, preferences.clockOffset - payload.most);
      if (error > OFFSET_TOLERANCE) preferences.clockOffset = payload.least;
    },
  },
  selectors: {
    selectOnline: (state) => state.connected && state.silentBeats < SILENT_BEATS_BEFORE_OFFLINE,
    selectClockOffset: (state) => state.preferences.clockOffset,
  },
});

export const {
  networkChanged,
  beatPassed,
  serverHeard,
  screenShown,
  feedShown,
  feedHidden,
  buildRefused,
  preferencesChanged,
  clockMeasured,
} = deviceSlice.actions;
export const { selectOnline, selectClockOffset } = deviceSlice.selectors;

/** The server's time as this phone best knows it. Not a selector: it differs every time. */
export const serverNow = (state: RootState): Instant => Date.now() + selectClockOffset(state);
