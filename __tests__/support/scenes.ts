import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Bar } from '../../dev/harness';
import { SMALL_PHONE, TABLET } from '../../dev/harness/browser';
import { LOCALES, type Locale } from '../../domain/language';
import { expect, test, textsIn, type Open } from './fixtures';

const FOLDER = '.cache/screenshots';
const SETTLE_MS = 350;
const OTHER_SIZES = process.env.SIZES === 'all' ? { small: SMALL_PHONE, tablet: TABLET } : {};

interface Stage {
  /** Its members speak the scene's language. */
  bar: Bar;
  open: Open;
  t: ReturnType<typeof textsIn>;
  locale: Locale;
  shot: (page: Page, name: string) => Promise<void>;
}

async function capture(page: Page, path: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${FOLDER}/${path}.png` });
}

async function seriousFindings(page: Page) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // Nothing beneath an open dialog can be reached.
  if (await page.locator('[role=dialog]').count()) axe.include('[role=dialog]');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** Plays a script in each language. Every `shot` saves a picture and fails on a serious accessibility finding. */
export function scenes(title: string, play: (stage: Stage) => Promise<void>) {
  for (const locale of LOCALES) {
    test(`${title} (${locale})`, ({ bar, open }) =>
      play({
        bar: { ...bar, member: (role, options) => bar.member(role, { locale, ...options }) },
        open: (member, path, options) => open(member, path, { locale, reducedMotion: 'reduce', ...options }),
        t: textsIn(locale),
        locale,
        async shot(page, name) {
          await capture(page, `${name}.${locale}`);
          expect.soft(await seriousFindings(page), name).toEqual([]);
          const usual = page.viewportSize()!;
          for (const [size, viewport] of Object.entries(OTHER_SIZES)) {
            await page.setViewportSize(viewport);
            await capture(page, `${size}/${name}.${locale}`);
          }
          await page.setViewportSize(usual);
        },
      }));
  }
}
