import { SECOND } from '../../domain/time';
import type * as native from './crashReports';

// Sentry is a quarter of the app's script, so a browser fetches it apart, once Home has had time to appear.
const DELAY = 3 * SECOND;

let sentry: Promise<typeof native | undefined> | undefined;

async function startLater(dsn: string): Promise<typeof native> {
  await new Promise((resume) => setTimeout(resume, DELAY));
  const loaded = await import('./sentry');
  loaded.startCrashReports(dsn);
  return loaded;
}

export const startCrashReports: typeof native.startCrashReports = (dsn) => {
  if (dsn) sentry = startLater(dsn).catch(() => undefined);
};

export const reportCrash: typeof native.reportCrash = (...crash) =>
  void sentry?.then((loaded) => loaded?.reportCrash(...crash));
