import type { AppConfig, Settings } from '../types/config';

export function readConfig(settings: Settings): AppConfig {
  const missing: string[] = [];
  const required = (name: string): string => {
    if (!settings[name]) missing.push(name);
    return settings[name] ?? '';
  };
  const address = (name: string) => required(name).replace(/\/+$/, '');
  const config = {
    firebase: {
      apiKey: required('FIREBASE_API_KEY'),
      projectId: required('FIREBASE_PROJECT_ID'),
      appId: required('FIREBASE_APP_ID'),
    },
    functionsUrl: address('FUNCTIONS_URL'),
    siteUrl: address('SITE_URL'),
    sentryDsn: settings.SENTRY_DSN || null,
  };
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} in .env (see .env.example).`);
  return config;
}
