import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import type * as native from './keepAwake';

function watchVisibility(onChange: () => void): () => void {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/** A browser takes its lock back from a hidden tab. Each new tag asks again, and a refusal is no error. */
export const useScreenAwake: typeof native.useScreenAwake = () => {
  const tag = useSyncExternalStore(watchVisibility, () => document.visibilityState);
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
};
