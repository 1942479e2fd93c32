import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Advice } from '../processes';

const REQUIRED = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'FUNCTIONS_URL',
  'SITE_URL',
  'APPLE_TEAM_ID',
  'ANDROID_CERT_SHA256',
] as const;
const NAMES = [...REQUIRED, 'SENTRY_DSN'] as const;

export type ReleaseSettings = Record<(typeof NAMES)[number], string>;

/** From the environment, or else from `.env`. */
export function readReleaseSettings(): ReleaseSettings {
  const given: Record<string, string | undefined> = {
    ...(existsSync('.env') && parseEnv(readFileSync('.env', 'utf8'))),
    ...process.env,
  };
  const missing = REQUIRED.filter((name) => !given[name]);
  if (missing.length > 0) throw new Advice(`Set ${missing.join(', ')} in .env (see .env.example).`);

  const settings = Object.fromEntries(NAMES.map((name) => [name, given[name] ?? ''])) as ReleaseSettings;
  if (!/^https:\/\/[^/]+$/.test(settings.SITE_URL))
    throw new Advice('SITE_URL must be https:// and a domain, with no path.');
  return settings;
}
