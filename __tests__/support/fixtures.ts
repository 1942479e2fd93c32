import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { openBar, type Bar, type BarOptions, type Member } from '../../dev/harness';
import { startFunctionServer } from '../../dev/harness/servers';
import { startSite } from '../../dev/harness/site';
import { phoneRack } from './phones';

export { expect };
export { textsIn } from './texts';

/** Opens the app on a phone of its own, signed in as the member or signed out. */
export type Open = (member: Member | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

/** What a worker keeps from one test to the next. */
interface Premises {
  functionsUrl: string;
  site: Awaited<ReturnType<typeof startSite>>;
  phones: ReturnType<typeof phoneRack>;
}

export const test = base.extend<{ barOptions: BarOptions; bar: Bar; open: Open }, { premises: Premises }>({
  barOptions: [{}, { option: true }],

  premises: [
    async ({ browser }, use) => {
      const [server, site] = await Promise.all([startFunctionServer(), startSite()]);
      await use({ functionsUrl: server.url, site, phones: phoneRack(browser, site.url) });
      site.close();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async bar({ barOptions, premises: { functionsUrl } }, use) {
    const bar = await openBar({ functionsUrl, ...barOptions });
    await use(bar);
    await bar.close();
  },

  async open({ bar, premises: { site, phones } }, use, testInfo) {
    site.host(bar);
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await use(async (member, path = '/', options) => {
      const page = await phones.lend(member, options);
      pages.push(page.on('pageerror', (error) => crashes.push(error)));
      await page.goto(path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
    }
    await phones.takeBack();
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
