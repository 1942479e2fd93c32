import { useKeepAwake } from 'expo-keep-awake';

/** Stops the screen from sleeping while the caller is mounted. A browser may refuse, which is no error. */
export const useScreenAwake = (): void => useKeepAwake(undefined, { suppressDeactivateWarnings: true });
