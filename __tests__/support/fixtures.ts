import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { FUNCTIONS_URL } from '../../dev/addresses';
import { runningEmulators } from '../../dev/emulators';
import { openBar, type Bar, type BarOptions, type Member } from '../../dev/harness';
import { newPhone } from '../../dev/harness/browser';
import { serveApp } from '../../dev/harness/site';

export { expect };
export { textsIn } from './texts';

/** Opens the app on a phone of its own, signed in as the member or signed out. */
export type Open = (member: Member | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ barOptions: BarOptions; bar: Bar; open: Open }>({
  barOptions: [{}, { option: true }],

  async bar({ barOptions }, use) {
    const emulated = (await runningEmulators()).includes('functions');
    const bar = await openBar({ ...(emulated && { functionsUrl: FUNCTIONS_URL }), ...barOptions });
    await use(bar);
    await bar.close();
  },

  async open({ bar, browser }, use, testInfo) {
    const site = await serveApp(bar);
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await use(async (member, path = '/', options) => {
      const page = await newPhone(browser, site.url, member, options);
      pages.push(page.on('pageerror', (error) => crashes.push(error)));
      await page.goto(path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    site.close();
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
