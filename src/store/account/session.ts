import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Identity } from '../../api/identity';
import type { StoredFeeds } from '../sync/feeds';

/** The one event that clears everything personal, and brings in what the phone holds for the next account. */
export const accountChanged = createAction<{
  identity: Identity | null;
  feeds: StoredFeeds;
  slices: Record<string, unknown>;
}>('session/accountChanged');

interface SessionState {
  restored: boolean;
  identity: Identity | null;
  /** This phone is waiting for the account's deletion. */
  deleting?: boolean;
}

const initialState: SessionState = { restored: false, identity: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    identityRenewed(state, { payload }: PayloadAction<Identity>) {
      state.identity = payload;
    },
    deletionAwaited(state, { payload }: PayloadAction<boolean>) {
      state.deleting = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountChanged, (_, { payload }) => ({ restored: true, identity: payload.identity })),
  selectors: {
    selectRestored: (state) => state.restored,
    selectIdentity: (state) => state.identity,
    selectUserId: (state) => state.identity?.userId ?? null,
    selectMemberId: ({ identity }) => (identity?.role ? identity.userId : null),
    selectRole: (state) => state.identity?.role ?? null,
  },
});

export const { identityRenewed, deletionAwaited } = sessionSlice.actions;
export const { selectRestored, selectIdentity, selectUserId, selectMemberId, selectRole } =
  sessionSlice.selectors;
