import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { cartSlice } from './cart';
import { checkInLockSlice } from './checkInLock';
import { deviceSlice } from './device';
import { feedsSlice } from './feeds/slice';
import { lessonsSlice } from './lessons';
import { lookups } from './lookups';
import { outboxSlice } from './outbox/slice';
import { recentsSlice } from './recents';
import { accountChanged, sessionSlice } from './session';

/** State that exists only on this phone, stored for each account. */
const storedSlices = [outboxSlice, cartSlice, checkInLockSlice, recentsSlice, lessonsSlice] as const;
export const STORED_SLICES = storedSlices.map((slice) => slice.name);

const combined = combineSlices(sessionSlice, deviceSlice, feedsSlice, lookups, ...storedSlices);

export type RootState = ReturnType<typeof combined>;

/** When the account changes, only the phone's own state carries over; no slice has to remember to clear itself. */
export const rootReducer: Reducer<RootState> = (state, action) =>
  combined(
    accountChanged.match(action) ? { device: state?.device, ...action.payload.slices } : state,
    action,
  );
