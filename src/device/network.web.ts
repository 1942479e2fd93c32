import type * as native from './network';

// NetInfo listens to Chromium's connection type, which does not always change when the network comes back.
export const watchNetwork: typeof native.watchNetwork = (onChange) => {
  const listening = new AbortController();
  const report = () => onChange(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
};
