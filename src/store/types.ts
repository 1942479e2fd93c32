import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { PushChannel } from '../../domain/notices/push';
import type { RootState } from './reducer';

/** What an entry point may hand to the store's thunks. */
export interface Adapters {
  pushChannel?: PushChannel;
}

export type AppDispatch = ThunkDispatch<RootState, Adapters, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Adapters, UnknownAction>;

export interface StoreAccess {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
}
