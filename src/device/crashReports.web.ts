import { fetched, whenLoaded } from '../utils/chunks';
import type * as native from './crashReports';

// Sentry weighs half as much as a whole first visit, so a browser fetches it only when there is something to report.

const SENTRY = fetched(() => import('./sentry'));
const standingIn = new AbortController();
let sentryDsn: string | null = null;
let started: Promise<typeof native> | undefined;

async function start(): Promise<typeof native> {
  const sentry = await whenLoaded(SENTRY);
  standingIn.abort();
  sentry.startCrashReports(sentryDsn);
  return sentry;
}

export const reportCrash: typeof native.reportCrash = (...crash) => {
  if (sentryDsn) void (started ??= start()).then((sentry) => sentry.reportCrash(...crash));
};

export const startCrashReports: typeof native.startCrashReports = (dsn) => {
  sentryDsn = dsn;
  const { signal } = standingIn;
  const report = (thrown: unknown) => thrown instanceof Error && reportCrash(thrown);
  window.addEventListener('error', ({ error }) => report(error), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => report(reason), { signal });
};
