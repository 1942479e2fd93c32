export const REGION = 'asia-northeast1';

/**
 * All commits stand in one line, so a second process would only take turns with the first, and spoil its memory.
 * Two are still safe, as when a deploy overlaps the release before.
 */
export const API_INSTANCES = 1;

/** The values of `.env`. */
export type Settings = Record<string, string | undefined>;

const REQUIRED = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/** Says what is wrong with the settings, if anything is. */
export function faultIn(settings: Settings): string | null {
  const missing = REQUIRED.filter((name) => !settings[name]);
  if (missing.length > 0) return `Set ${missing.join(', ')} in .env (see .env.example).`;
  if (!settings.SITE_URL && !projectNumberOf(settings))
    return 'FIREBASE_APP_ID must look like 1:1234567890:web:0a1b2c (see .env.example).';
  return null;
}

const projectNumberOf = (settings: Settings) => /^1:(\d+):/.exec(settings.FIREBASE_APP_ID ?? '')?.[1];

/** Unless the settings say otherwise, the addresses that Google gives the functions, which are known before a deploy. */
export function addressesOf(settings: Settings): { functionsUrl: string; siteUrl: string } {
  const either = (given: string | undefined, standard: string) => given?.replace(/\/+$/, '') || standard;
  return {
    functionsUrl: either(
      settings.FUNCTIONS_URL,
      `https://${REGION}-${settings.FIREBASE_PROJECT_ID}.cloudfunctions.net`,
    ),
    siteUrl: either(settings.SITE_URL, `https://site-${projectNumberOf(settings)}.${REGION}.run.app`),
  };
}
