import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { version } from '../../package.json';
import { FONTS } from '../../src/device/fonts';
import { common as en } from '../../src/i18n/en/common';
import { common as ja } from '../../src/i18n/ja/common';
import { captures, exists, NATIVE_LIBRARIES, pngHeader, read, ROOT } from './project';

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
const readPlist = (name: string) => plist.parse(read(`ios/Mokkiri/${name}`));

const info = readPlist('Info.plist');
const project = getPbxproj(ROOT);
const resources = project
  .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
  .files.map(({ comment }: { comment: string }) => comment.replace(' in Resources', ''));

test('every file that the Xcode project names exists', () => {
  const paths = Object.values<{ path: string; sourceTree?: string }>(project.pbxFileReferenceSection())
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(({ path }) => `ios/${unquote(path)}`);
  expect(paths).toContain('ios/Mokkiri/AppDelegate.swift');
  expect(paths.filter((path) => !exists(path))).toEqual([]);
  expect(resources).toEqual(expect.arrayContaining(['InfoPlist.strings', 'PrivacyInfo.xcprivacy']));
});

test.each(['Debug', 'Release'])('%s builds this version for phones and tablets', (configuration) => {
  const setting = (name: string) => unquote(project.getBuildProperty(name, configuration));
  expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('jp.mokkiri.app');
  expect(setting('MARKETING_VERSION')).toBe(version);
  expect(setting('TARGETED_DEVICE_FAMILY')).toBe('1,2');
});

test('the fonts that the app names are bundled and registered', () => {
  const files = Object.values(FONTS).map((name) => `${name}.ttf`);
  expect(resources).toEqual(expect.arrayContaining(files));
  // The icon font is copied by its own pod.
  expect(info.UIAppFonts).toEqual(['Ionicons.ttf', ...files].sort());
});

test.each(Object.entries({ en, ja }))(
  'the name and every permission are worded in %s',
  (locale, { appName }) => {
    const strings = read(`ios/Mokkiri/${locale}.lproj/InfoPlist.strings`);
    const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(permissions).toContain('NSCameraUsageDescription');
    expect(captures(strings, /^"(\w+UsageDescription)" = ".+";$/gm).sort()).toEqual(permissions.sort());
    expect(strings).toContain(`"CFBundleDisplayName" = "${appName}";`);
    expect(info.CFBundleLocalizations).toContain(locale);
  },
);

test('the privacy manifest declares no tracking, and every kind of API that a library declares', () => {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  const kindsIn = (text: string) => captures(text, /NSPrivacyAccessedAPICategory(\w+)/g);
  const used = NATIVE_LIBRARIES.map((name) => join(ROOT, 'node_modules', name, 'ios'))
    .filter(exists)
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)),
    )
    .filter((path) => path.endsWith('.xcprivacy'))
    .flatMap((path) => kindsIn(read(path)));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(used).toContain('FileTimestamp');
  expect(kindsIn(JSON.stringify(privacy))).toEqual(expect.arrayContaining(used));
});

test('the icon is what the App Store accepts', () => {
  expect(pngHeader('ios/Mokkiri/Images.xcassets/AppIcon.appiconset/icon.png')).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

test('a release bundles the production entry', () => {
  expect(read('ios/scripts/bundle.sh')).toContain('ENTRY_FILE="$PROJECT_ROOT/index.js"');
});

describe('the bar’s domain', () => {
  const folder = mkdtempSync(join(tmpdir(), 'mokkiri-env-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function runWithSettings(script: string, settings: string, xcode = {}) {
    const ENVFILE = join(folder, '.env');
    writeFileSync(ENVFILE, settings);
    return spawnSync('bash', [join(ROOT, 'ios/scripts', script)], {
      env: { ...process.env, ENVFILE, ...xcode },
      encoding: 'utf8',
    });
  }

  test('serves both bottle links and passkeys', () => {
    expect(readPlist('Mokkiri.entitlements')['com.apple.developer.associated-domains']).toEqual([
      'applinks:$(SITE_HOST)',
      'webcredentials:$(SITE_HOST)',
    ]);
  });

  test.each([
    'SITE_URL=https://sake.example.jp',
    'SITE_URL="https://sake.example.jp/"\r\n',
    '# SITE_URL=https://old.example.jp\nexport SITE_URL = https://sake.example.jp:8443\n',
  ])('is read from %j', (settings) => {
    expect(runWithSettings('env-xcconfig.sh', settings).stdout.trim()).toBe('SITE_HOST = sake.example.jp');
  });

  test.each([
    ['missing', 'SITE_URL=\n'],
    ['changed since pod install', 'SITE_URL=https://sake.example.jp\n'],
  ])('stops a release when it is %s', (_state, settings) => {
    const xcode = { CONFIGURATION: 'Release', PROJECT_DIR: join(ROOT, 'ios'), SITE_HOST: 'localhost' };
    expect(runWithSettings('bundle.sh', settings, xcode)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Set SITE_URL'),
    });
  });
});
