import { CHECK_IN_PATH, SEAT_CARD_PATH } from '../../domain/visits/links';
import type { ReleaseSettings } from './settings';

const APP_ID = 'jp.mokkiri.app';

const forApple = (apps: string[]) => ({
  applinks: {
    details: [
      {
        appIDs: apps,
        components: ['s/*', SEAT_CARD_PATH, CHECK_IN_PATH].map((path) => ({ '/': `/${path}` })),
      },
    ],
  },
  webcredentials: { apps },
});

const forAndroid = (fingerprints: string[]) => [
  {
    relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
    target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
  },
];

/** They let an installed app open the site's links and use its passkeys. A bar with no such app has none. */
export const associationFiles = ({ APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: ReleaseSettings) =>
  Object.entries<object>({
    ...(APPLE_TEAM_ID && { 'apple-app-site-association': forApple([`${APPLE_TEAM_ID}.${APP_ID}`]) }),
    ...(ANDROID_CERT_SHA256 && { 'assetlinks.json': forAndroid(ANDROID_CERT_SHA256.split(/\s*,\s*/)) }),
  });
