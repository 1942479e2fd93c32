// Redraws every icon and launch image from src/assets/art/Logo.tsx.
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { findChromium } from '../chromium.cjs';
import type { Drawing } from './drawings';

type Picture = [path: string, drawing: Drawing, pixels: number];

const IOS = 'ios/Mokkiri/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** Android fixes this size for its launch screen; iOS and `LAUNCH_MARK` follow it. */
const LAUNCH_POINTS = 288;

const PICTURES: Picture[] = [
  // Xcode derives the other sizes from these.
  [`${IOS}/AppIcon.appiconset/icon.png`, 'square', 1024],
  [`${IOS}/AppIcon.appiconset/icon-dark.png`, 'mark', 1024],
  [`${IOS}/LaunchMark.imageset/mark@2x.png`, 'launch', LAUNCH_POINTS * 2],
  [`${IOS}/LaunchMark.imageset/mark@3x.png`, 'launch', LAUNCH_POINTS * 3],
  ...Object.entries(DENSITIES).flatMap(([density, scale]): Picture[] => [
    [`${ANDROID}/mipmap-${density}/ic_launcher.png`, 'rounded', 48 * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, 'foreground', 108 * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher_monochrome.png`, 'monochrome', 108 * scale],
    [`${ANDROID}/drawable-${density}/ic_notification.png`, 'notification', 24 * scale],
    [`${ANDROID}/drawable-${density}/launch_mark.png`, 'launch', LAUNCH_POINTS * scale],
  ]),
  ['android/app/src/main/ic_launcher-playstore.png', 'square', 512],
  ['public/favicon.png', 'rounded', 96],
  ['public/icon-192.png', 'rounded', 192],
  ['public/icon-512.png', 'square', 512],
  ['public/apple-touch-icon.png', 'square', 180],
  ['public/launch-mark.png', 'launch', LAUNCH_POINTS * 2],
];

async function bundleDrawings(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['scripts/icons/drawings.tsx'],
    bundle: true,
    write: false,
    alias: {
      'react-native': 'react-native-web',
      '@react-native/assets-registry/registry': 'react-native-web/dist/modules/AssetRegistry',
    },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    define: { global: 'window' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    await page.setContent('<main></main>');
    await page.addScriptTag({ content: await bundleDrawings() });
    for (const [path, drawing, pixels] of PICTURES) {
      const picture = page.getByTestId(drawing).locator('svg');
      await picture.evaluate(
        (svg, side) => svg.setAttribute('style', `width:${side}px;height:${side}px`),
        pixels,
      );
      // The App Store refuses an icon that has an alpha channel.
      await picture.screenshot({ path, omitBackground: drawing !== 'square' });
    }
    console.log(`Drew ${PICTURES.length} pictures.`);
  } finally {
    await browser.close();
  }
}

void main();
