import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { addressChangeSlice } from './account/addressChange';
import { accountChanged, sessionSlice } from './account/session';
import { alertsSlice } from './notices/alerts';
import { cartSlice } from './orders/cart';
import { recentsSlice } from './search';
import { deviceSlice } from './sync/device';
import { feedsSlice } from './sync/feeds';
import { lookups } from './sync/lookups';
import { outboxSlice } from './sync/outbox';
import { checkInLockSlice } from './visits/checkInLock';
import { seatCardSlice } from './visits/seatCard';

/** State that exists only on this phone, stored for each account. */
const storedSlices = [
  outboxSlice,
  cartSlice,
  checkInLockSlice,
  seatCardSlice,
  addressChangeSlice,
  recentsSlice,
] as const;
export const STORED_SLICES = storedSlices.map((slice) => slice.name);

const combined = combineSlices(sessionSlice, deviceSlice, feedsSlice, alertsSlice, lookups, ...storedSlices);

export type RootState = ReturnType<typeof combined>;

/** When the account changes, only the phone's own state carries over; no slice has to remember to clear itself. */
export const rootReducer: Reducer<RootState> = (state, action) =>
  combined(
    accountChanged.match(action) ? { device: state?.device, ...action.payload.slices } : state,
    action,
  );
