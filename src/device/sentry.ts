import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/**
 * Keeps where the app failed and on what phone, and nothing that a guest typed. It lists what to keep, so that a
 * field that a later Sentry adds stays out. Error messages go too: any library may quote its input in one.
 */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { app, os, device, react } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { app, os, react, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}

export function startCrashReports(dsn: string | null): void {
  if (!dsn) return;
  // Breadcrumbs record labels and addresses, and native crashes send them without passing `beforeSend`.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: withoutPersonalData });
}

export function reportCrash(error: Error, componentStack?: string | null): void {
  captureException(error, { contexts: { react: { componentStack } } });
}
