import { addressesOf, faultIn, type Settings } from '../../domain/deployment';
import type { AppConfig } from '../types/config';

export function readConfig(settings: Settings): AppConfig {
  const fault = faultIn(settings);
  if (fault) throw new Error(fault);
  const { FIREBASE_API_KEY = '', FIREBASE_PROJECT_ID = '', FIREBASE_APP_ID = '' } = settings;
  return {
    firebase: { apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID, appId: FIREBASE_APP_ID },
    ...addressesOf(settings),
    sentryDsn: settings.SENTRY_DSN || null,
  };
}
