import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { accountChanged } from './account/session';
import { rootReducer } from './reducer';
import { lookups } from './sync/lookups';
import type { Adapters } from './types';

// RTK Query keeps subscriptions outside the state, and drops them only for its own reset action.
const resetLookups: Middleware = (store) => (next) => (action) => {
  if (accountChanged.match(action)) store.dispatch(lookups.util.resetApiState());
  return next(action);
};

export const createStore = (adapters: Adapters = {}) =>
  configureStore({
    reducer: rootReducer,
    // These development checks walk the whole catalogue on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: adapters },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(resetLookups, lookups.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
