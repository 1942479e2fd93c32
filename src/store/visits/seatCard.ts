import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { HOUR, type Instant } from '../../../domain/time';

/** Long enough to read the menu at leisure, and too short to send tomorrow's order to tonight's seat. */
const LIFETIME = 2 * HOUR;

const initialState: { seat: string | null; scannedAt: Instant } = { seat: null, scannedAt: 0 };

/** The seat whose card was scanned, until there is a visit to give it to. */
export const seatCardSlice = createSlice({
  name: 'seatCard',
  initialState,
  reducers: {
    seatCardScanned: (_, { payload }: PayloadAction<typeof initialState>) => payload,
    seatCardUsed: () => initialState,
  },
  selectors: {
    selectCardSeat: ({ seat, scannedAt }, now: Instant) => (now - scannedAt < LIFETIME && seat) || undefined,
  },
});

export const { seatCardScanned, seatCardUsed } = seatCardSlice.actions;
export const { selectCardSeat } = seatCardSlice.selectors;
