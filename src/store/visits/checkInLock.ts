import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../../../domain/time';

/** The lock itself is the server's. This remembers when it ends, so that the countdown outlasts the screen. */
export const checkInLockSlice = createSlice({
  name: 'checkInLock',
  initialState: { lockedUntil: 0 },
  reducers: {
    checkInLocked: (_, { payload }: PayloadAction<Instant>) => ({ lockedUntil: payload }),
  },
  selectors: {
    selectLockedUntil: (state) => state.lockedUntil,
  },
});

export const { checkInLocked } = checkInLockSlice.actions;
export const { selectLockedUntil } = checkInLockSlice.selectors;
