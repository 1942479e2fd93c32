import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AlertsState {
  /** A console screen is open, and sounds every alert itself. */
  sounding: boolean;
  /** Kept on the phone, so that looking at an order costs no write. */
  seenOrderIds: string[];
}

const initialState: AlertsState = { sounding: false, seenOrderIds: [] };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    soundingChanged(state, { payload }: PayloadAction<boolean>) {
      state.sounding = payload;
    },
    /** Takes every order now In Preparation, so the list never grows with the night. */
    ordersSeen(state, { payload }: PayloadAction<string[]>) {
      state.seenOrderIds = payload;
    },
  },
  selectors: {
    selectSounding: (state) => state.sounding,
    selectSeenOrderIds: (state) => state.seenOrderIds,
  },
});

export const { soundingChanged, ordersSeen } = alertsSlice.actions;
export const { selectSounding, selectSeenOrderIds } = alertsSlice.selectors;
