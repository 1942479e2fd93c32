import type { Page } from '@playwright/test';
import type { Bar } from '../../dev/harness';
import { LOCALES, type Locale } from '../../domain/language';
import { CONDITIONS } from './conditions';
import { expect, test, textsIn, type Open } from './fixtures';
import { accessibilityFaults, rawKeys, sidewaysOverflow, smallControls } from './screenFaults';

const FOLDER = '.cache/screenshots';
const SETTLE_MS = 250;
const OTHER_CONDITIONS = process.env.SIZES === 'all' ? Object.entries(CONDITIONS) : [];

const LAYOUT_CHECKS = [smallControls, sidewaysOverflow];
const ALL_CHECKS = [...LAYOUT_CHECKS, rawKeys, accessibilityFaults];

interface Stage {
  /** Its members speak the scene's language. */
  bar: Bar;
  open: Open;
  t: ReturnType<typeof textsIn>;
  locale: Locale;
  shot: (page: Page, name: string) => Promise<void>;
}

async function inspect(page: Page, path: string, checks: typeof ALL_CHECKS) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${FOLDER}/${path}.png` });
  const faults = await Promise.all(checks.map((check) => check(page)));
  expect.soft(faults.flat(), path).toEqual([]);
}

async function shoot(page: Page, name: string) {
  const usual = page.viewportSize()!;
  await inspect(page, name, ALL_CHECKS);
  for (const [folder, impose] of OTHER_CONDITIONS)
    await impose(page, () => inspect(page, `${folder}/${name}`, LAYOUT_CHECKS));
  await page.setViewportSize(usual);
}

/**
 * Plays a script in each language. Every `shot` saves a picture, and fails on a serious accessibility finding, a
 * raw key, a control too small for a thumb or a page wider than the screen. `SIZES=all` repeats it in every condition.
 */
export function scenes(title: string, play: (stage: Stage) => Promise<void>) {
  for (const locale of LOCALES) {
    test(`${title} (${locale})`, ({ bar, open }) =>
      play({
        bar: { ...bar, member: (role, options) => bar.member(role, { locale, ...options }) },
        open: (member, path, options) => open(member, path, { locale, reducedMotion: 'reduce', ...options }),
        t: textsIn(locale),
        locale,
        shot: (page, name) => shoot(page, `${name}.${locale}`),
      }));
  }
}
