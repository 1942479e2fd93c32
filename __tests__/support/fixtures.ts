import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { openBar, type Bar, type BarOptions, type Member } from '../../dev/harness';
import { newPhone } from '../../dev/harness/browser';
import { startFunctionServer, type FunctionServer } from '../../dev/harness/servers';
import { serveApp } from '../../dev/harness/site';

export { expect };
export { textsIn } from './texts';

/** Opens the app on a phone of its own, signed in as the member or signed out. */
export type Open = (member: Member | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ barOptions: BarOptions; bar: Bar; open: Open }, { server: FunctionServer }>(
  {
    barOptions: [{}, { option: true }],

    server: [
      // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
      async ({}, use) => {
        const server = await startFunctionServer();
        await use(server);
        await server.stop();
      },
      { scope: 'worker' },
    ],

    async bar({ barOptions, server }, use) {
      const bar = await openBar({ functionsUrl: server.url, ...barOptions });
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
  },
);
