import type { RootState } from '../reducer';
import type { StoreAccess } from '../types';

/** Calls back whenever the selected value changes. Returns a function that stops watching. */
export function watch<Value>(
  store: StoreAccess,
  select: (state: RootState) => Value,
  onChange: (value: Value, previous: Value) => void,
): () => void {
  let current = select(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous) onChange(current, previous);
  });
}
