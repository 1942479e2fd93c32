import { setTimeout as pause } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP } from '../../src/components/common/useSingleTap';

const FOLLOW_THUMB = `{
  let tapped = { x: Infinity, y: Infinity };
  const measure = ({ x, y }) => (globalThis.thumbTravel = Math.hypot(x - tapped.x, y - tapped.y));
  addEventListener('pointermove', measure, true);
  addEventListener('pointerup', (event) => measure((tapped = event)), true);
}`;

const lastTapAt = new WeakMap<Page, number>();
let paced = false;

function pace(locators: Locator, gesture: 'click' | 'tap' | 'check' | 'uncheck'): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called below with its locator.
  const perform = locators[gesture];
  locators[gesture] = async function (this: Locator, options?: Parameters<Locator['check']>[0]) {
    const page = this.page();
    const msLeft = () => (lastTapAt.get(page) ?? 0) + DOUBLE_TAP.ms - Date.now();
    if (msLeft() > 0) {
      await this.hover(options);
      if ((await page.evaluate<number>('globalThis.thumbTravel')) <= DOUBLE_TAP.radius + 2)
        await pause(Math.max(0, msLeft()));
    }
    await perform.call(this, options);
    lastTapAt.set(page, Date.now());
  };
}

/**
 * A person reads what has appeared beneath their thumb before tapping it. Playwright does not, and the app would take
 * that for a double tap, so its taps wait when they fall on the last one's spot. `page.mouse` never waits.
 */
export async function tapLikeAPerson(page: Page): Promise<void> {
  await page.addInitScript(FOLLOW_THUMB);
  if (paced) return;
  paced = true;
  const locators = Object.getPrototypeOf(page.locator('body')) as Locator;
  for (const gesture of ['click', 'tap', 'check', 'uncheck'] as const) pace(locators, gesture);
}
