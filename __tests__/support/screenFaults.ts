import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import { en } from '../../src/i18n/en';
import { TOUCH_TARGET } from '../../src/theme/metrics';

const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
const CONTROLS = ['input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)].join();
const TEXT_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})(\\.\\w+){2,}|\\{\\{\\w+\\}\\}`, 'g');

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
declare const axe: typeof Axe;

export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Once for each page, since loading it costs more than running it.
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(async () => {
    // Nothing beneath an open dialog can be reached.
    const scope = document.querySelector('[role=dialog]') ? '[role=dialog]' : document;
    return (await axe.run(scope, { resultTypes: ['violations'], selectors: false })).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

export async function rawKeys(page: Page): Promise<string[]> {
  const words = await page.locator('body').innerText();
  return [...words.matchAll(TEXT_KEY)].map(([key]) => `raw key: ${key}`);
}

export const smallControls = (page: Page): Promise<string[]> =>
  page.locator(CONTROLS).evaluateAll(
    (controls, least) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const side = Math.round(Math.min(width, height));
        return side > 0 && side < least
          ? [`${side} points: ${control.ariaLabel ?? control.textContent}`]
          : [];
      }),
    TOUCH_TARGET,
  );

/** Content wider than the page or list that holds it. Carousels, which scroll sideways on purpose, are left out. */
export const sidewaysOverflow = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('body, div')]
      // A covered list is measured anew when it is shown.
      .filter((box) => box.checkVisibility() && box.scrollWidth > box.clientWidth + 1)
      .filter((box) => box === document.body || getComputedStyle(box).overflowY === 'auto')
      .map((box) => `${box.scrollWidth - box.clientWidth} points too wide: ${box.innerText.slice(0, 40)}`),
  );
