import type * as native from './network';

/** A browser calls itself offline on some VPNs and on a machine with only loopback, where the site still answers. */
const siteAnswers = (): Promise<boolean> =>
  fetch('/', { method: 'HEAD', cache: 'no-store' }).then(
    () => true,
    () => false,
  );

// NetInfo listens to Chromium's connection type, which does not always change when the network comes back.
export const watchNetwork: typeof native.watchNetwork = (onChange) => {
  const listening = new AbortController();
  const report = () =>
    navigator.onLine
      ? onChange(true)
      : void siteAnswers().then((answers) => onChange(answers || navigator.onLine));
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
};
