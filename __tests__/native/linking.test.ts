import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { NATIVE_LIBRARIES, read, runNode } from './project';

const autolink = (command: string, platform: string) =>
  JSON.parse(runNode('node_modules/expo/bin/autolinking', command, '--json', '--platform', platform));

describe.each([
  { platform: 'android', expoPlatform: 'android', leftOut: [] },
  { platform: 'ios', expoPlatform: 'apple', leftOut: ['react-native-vision-camera-barcode-scanner'] },
])('$platform', ({ platform, expoPlatform, leftOut }) => {
  const output = mkdtempSync(join(tmpdir(), 'mokkiri-codegen-'));
  afterAll(() => rmSync(output, { recursive: true }));

  test('autolinking finds every native library that the platform uses', () => {
    const expoModules: { packageName: string }[] = autolink('resolve', expoPlatform).modules;
    const linked = [
      ...Object.keys(autolink('react-native-config', platform).dependencies),
      ...expoModules.map(({ packageName }) => packageName),
    ];
    expect(NATIVE_LIBRARIES).toEqual(expect.arrayContaining(['expo-image', 'react-native-vision-camera']));
    expect(NATIVE_LIBRARIES.filter((name) => !linked.includes(name))).toEqual(leftOut);
  });

  test('codegen writes bindings for every library that declares them', () => {
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    runNode(script, '--path', '.', '--targetPlatform', platform, '--outputPath', output);

    const written = readdirSync(output, { recursive: true, encoding: 'utf8' }).map((path) => basename(path));
    const headers = NATIVE_LIBRARIES.map(
      (name) => JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig,
    )
      .filter((config) => config && !config.includesGeneratedCode)
      .map(({ name }) => `${name}.h`);
    expect(headers).toContain('rnsvg.h');
    expect(headers.filter((header) => !written.includes(header))).toEqual([]);
  });
});
