import type * as native from './viewShot';

/** In a browser this brings a whole HTML renderer, so it is fetched only when it is used. */
export const captureRef: typeof native.captureRef = async (view, options) =>
  (await import('react-native-view-shot')).captureRef(view, options);
