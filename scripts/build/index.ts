import { rm, writeFile } from 'node:fs/promises';
import { bundleFunctions } from '../bundleFunctions';
import { run, runCommand } from '../processes';
import { readReleaseSettings } from './settings';
import { buildSite } from './site';

runCommand(async () => {
  // The release test builds elsewhere, so that its made-up settings can never be deployed.
  const out = process.argv.includes('--trial') ? '.cache/release' : 'dist';
  const settings = readReleaseSettings();
  const functions = `${out}/functions`;

  await rm(functions, { recursive: true, force: true });
  await bundleFunctions('functions/src/index.ts', functions);
  await writeFile(
    `${functions}/.env`,
    `SITE_URL=${settings.SITE_URL}\nANDROID_CERT_SHA256=${settings.ANDROID_CERT_SHA256}\n`,
  );
  await buildSite(`${functions}/public`, settings);
  // Metro, then hermesc: the same bytecode that Xcode and Gradle put into a release.
  for (const platform of ['ios', 'android']) {
    await run('npx', ['expo', 'export', '--platform', platform, '--output-dir', `${out}/${platform}`]);
  }
  console.log(`Built ${functions}, ${out}/ios and ${out}/android.`);
});
