import { useKeepAwake } from 'expo-keep-awake';

/** Stops the screen from sleeping while the caller is mounted. */
export const useScreenAwake = (): void => useKeepAwake(undefined, { suppressDeactivateWarnings: true });
