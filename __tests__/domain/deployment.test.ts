import { addressesOf, faultIn } from '../../domain/deployment';
import { associationFiles } from '../../scripts/build/associations';
import type { ReleaseSettings } from '../../scripts/build/settings';

const FIREBASE = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'our-bar',
  FIREBASE_APP_ID: '1:482913570246:web:0a1b2c',
};

test('a bar needs no domain and no store account', () => {
  expect(faultIn(FIREBASE)).toBeNull();
  expect(addressesOf({ ...FIREBASE, SITE_URL: '' })).toEqual({
    functionsUrl: 'https://asia-northeast1-our-bar.cloudfunctions.net',
    siteUrl: 'https://site-482913570246.asia-northeast1.run.app',
  });
});

test('a bar’s own addresses stand', () => {
  const own = { SITE_URL: 'https://bar.example/', FUNCTIONS_URL: 'https://api.bar.example' };
  expect(addressesOf({ ...FIREBASE, ...own })).toEqual({
    functionsUrl: 'https://api.bar.example',
    siteUrl: 'https://bar.example',
  });
});

test('an app id that gives no address is refused', () => {
  expect(faultIn({ ...FIREBASE, FIREBASE_APP_ID: '0a1b2c' })).toContain('FIREBASE_APP_ID must look like');
});

test.each([
  [{}, []],
  [{ APPLE_TEAM_ID: 'TEAM123456' }, ['apple-app-site-association']],
  [{ ANDROID_CERT_SHA256: 'AB:CD' }, ['assetlinks.json']],
])('only an app that exists has an association file: %j', (settings, names) => {
  expect(associationFiles(settings as ReleaseSettings).map(([name]) => name)).toEqual(names);
});
