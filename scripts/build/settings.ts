import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { addressesOf, faultIn, type Settings } from '../../domain/deployment';
import { Advice } from '../processes';

const NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'FUNCTIONS_URL',
  'SITE_URL',
  'APPLE_TEAM_ID',
  'ANDROID_CERT_SHA256',
  'SENTRY_DSN',
] as const;

/** What is not set is empty. */
export type ReleaseSettings = Record<(typeof NAMES)[number], string>;

/** From the environment, or else from `.env`. */
export function readReleaseSettings(): ReleaseSettings {
  const given: Settings = {
    ...(existsSync('.env') && parseEnv(readFileSync('.env', 'utf8'))),
    ...process.env,
  };
  const fault = faultIn(given);
  if (fault) throw new Advice(fault);

  const { functionsUrl, siteUrl } = addressesOf(given);
  const settings = Object.fromEntries(NAMES.map((name) => [name, given[name] ?? ''])) as ReleaseSettings;
  return { ...settings, FUNCTIONS_URL: functionsUrl, SITE_URL: siteUrl };
}
