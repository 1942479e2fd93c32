import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { bottleLink } from '../../domain/catalogue/links';
import { CHECK_IN_PATH, SEAT_CARD_PATH } from '../../domain/visits/links';
import { LOCALES } from '../../domain/language';
import { common as en } from '../../src/i18n/en/common';
import { common as ja } from '../../src/i18n/ja/common';
import { colors } from '../../src/theme/colors';
import { captures, exists, NATIVE_LIBRARIES, pngHeader, read, ROOT } from './project';

const MAIN = 'android/app/src/main';
const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const gradle = read('android/app/build.gradle');
const readManifest = () => readAndroidManifestAsync(join(ROOT, MAIN, 'AndroidManifest.xml'));
const readPermissions = async () => (await readManifest()).manifest['uses-permission']!.map(({ $ }) => $);

test('the app asks only for the permissions that it uses', async () => {
  const kept = (await readPermissions()).filter((permission) => permission['tools:node'] !== 'remove');
  expect(kept.map((permission) => permission['android:name'].replace('android.permission.', ''))).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('every permission in a library’s source is either kept or removed on purpose', async () => {
  const decided = (await readPermissions()).map((permission) => permission['android:name']);
  const wanted = NATIVE_LIBRARIES.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(exists)
    .flatMap((path) => captures(read(path), /<uses-permission\s+android:name="([^"]+)"/g));
  expect(wanted).toContain('android.permission.INTERNET');
  expect(decided).toEqual(expect.arrayContaining(wanted));
});

test('bottle links on the bar’s domain and the app’s own scheme open the app', async () => {
  const filters = getMainActivityOrThrow(await readManifest())['intent-filter']!;
  const links = filters.flatMap(({ $, data = [] }) => data.map((link) => ({ ...$, ...link.$ })));
  const site = { 'android:autoVerify': 'true', 'android:scheme': 'https', 'android:host': '${siteHost}' };
  expect(links).toEqual([
    { 'android:scheme': 'mokkiri' },
    { ...site, 'android:pathPrefix': bottleLink('', '') },
    { ...site, 'android:path': `/${SEAT_CARD_PATH}` },
    { ...site, 'android:path': `/${CHECK_IN_PATH}` },
  ]);
  expect(gradle).toContain('manifestPlaceholders.put("siteHost"');
});

test('a release allows neither plain HTTP nor a cloud backup of the session', async () => {
  const { $: application } = getMainApplicationOrThrow(await readManifest());
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:usesCleartextTraffic']).toBeUndefined();
});

test('a release is signed from the environment, never with a debug key', () => {
  expect(captures(gradle, /(?:store|key)Password = (\S+)\(/g)).toEqual(['System.getenv', 'System.getenv']);
  expect(captures(gradle, /signingConfig signingConfigs\.(\w+)/g)).toEqual(['release']);
});

test('a release bundles the production entry', () => {
  expect(gradle).toContain('entryFile = file("../../index.js")');
});

test('the resources are well formed, and every reference to one resolves', async () => {
  const files = readdirSync(join(ROOT, MAIN), { recursive: true, encoding: 'utf8' });
  const sources = files.filter((path) => path.endsWith('.xml')).map((path) => read(`${MAIN}/${path}`));
  await Promise.all(sources.map((source) => XML.parseXMLAsync(source)));

  const everything = sources.join('');
  // Those that start with abc_ are AppCompat's.
  const dangling = captures(everything, /@(\w+\/(?!abc_)\w+)/g).filter((reference) => {
    const [type, name] = reference.split('/');
    const isFile = files.some((path) => new RegExp(`^res.${type}[\\w-]*.${name}\\.`).test(path));
    return !isFile && !everything.includes(`<${type} name="${name}"`);
  });
  expect(dangling).toEqual([]);
});

test('the name, languages and colours are the app’s own', () => {
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`>${en.appName}<`);
  expect(read(`${MAIN}/res/values-ja/strings.xml`)).toContain(`>${ja.appName}<`);
  expect(captures(read(`${MAIN}/res/xml/locale_config.xml`), /name="(\w+)"/g)).toEqual([...LOCALES].sort());
  for (const name of ['accentText', 'brand', 'page'] as const) {
    expect(read(`${MAIN}/res/values/colors.xml`)).toContain(`"${name}">${colors[name]}<`);
  }
});

test.each(Object.entries({ mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }))(
  'the icons are drawn for %s screens',
  (density, scale) => {
    const square = (dp: number) => ({ width: dp * scale, height: dp * scale, alpha: true });
    expect(pngHeader(`${MAIN}/res/mipmap-${density}/ic_launcher.png`)).toEqual(square(48));
    expect(pngHeader(`${MAIN}/res/mipmap-${density}/ic_launcher_foreground.png`)).toEqual(square(108));
    expect(pngHeader(`${MAIN}/res/drawable-${density}/ic_notification.png`)).toEqual(square(24));
    expect(pngHeader(`${MAIN}/res/drawable-${density}/launch_mark.png`)).toEqual(square(288));
  },
);
