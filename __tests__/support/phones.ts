import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { newPhone, PHONE, storedLogin } from '../../dev/harness/browser';
import type { Login } from '../../dev/harness/members';
import { BLANK_PAGE } from '../../dev/harness/site';
import { tapLikeAPerson } from '../../dev/harness/thumb';

/** With these, a new tab joins the process of one that is open, and finds the app's script compiled already. */
export const KEEP_COMPILED = ['--process-per-site', '--js-flags=--no-flush-bytecode'];

/** These two bound the memory that a worker holds. */
const MOST_SPARES = 3;
const MOST_LOANS = 12;

interface Phone {
  /** The settings that cannot be changed later. */
  model: string;
  tab: Page;
  globalsWhenNew: string;
  loansLeft: number;
}

async function showBlankPage(tab: Page): Promise<{ globals: string }> {
  await tab.goto(BLANK_PAGE);
  return tab.evaluate(() => ({ globals: Object.keys(globalThis).join() }));
}

/**
 * Lends phones to one test after another, wiped in between. Half of what starting the app costs is compiling it, which
 * a used phone has done already.
 */
export function phoneRack(browser: Browser, appUrl: string) {
  const spare: Phone[] = [];
  const lent: Phone[] = [];

  async function take(settings: BrowserContextOptions): Promise<Phone> {
    const model = JSON.stringify(settings);
    const index = spare.findIndex((phone) => phone.model === model);
    if (index >= 0) return spare.splice(index, 1)[0]!;

    const tab = await newPhone(browser, appUrl, null, settings);
    tab.context().addInitScript = () =>
      Promise.reject(new Error('It would outlive this test: use the page’s.'));
    const { globals } = await showBlankPage(tab);
    const lostInAWipe = settings.permissions ?? settings.storageState;
    return { model, tab, globalsWhenNew: globals, loansLeft: lostInAWipe ? 1 : MOST_LOANS };
  }

  /** False if it cannot be made as new: a fake clock, for one, stays for good. */
  async function wipe(phone: Phone): Promise<boolean> {
    const context = phone.tab.context();
    const usedTabs = context.pages();
    if (usedTabs.length === 0) return false;
    await Promise.all([
      context.setOffline(false),
      context.clearPermissions(),
      context.unrouteAll({ behavior: 'ignoreErrors' }),
    ]);
    // The new tab comes first, or the process would end with the last of the old ones.
    phone.tab = await context.newPage();
    await tapLikeAPerson(phone.tab);
    const { globals } = await showBlankPage(phone.tab);
    await Promise.all(usedTabs.map((tab) => tab.close()));
    const devTools = await context.newCDPSession(phone.tab);
    await devTools.send('Storage.clearDataForOrigin', { origin: appUrl, storageTypes: 'all' });
    return globals === phone.globalsWhenNew;
  }

  return {
    /** A tab that has not opened the app yet, on a phone that stores only the login. */
    async lend(login: Login | null, { viewport, ...settings }: BrowserContextOptions = {}): Promise<Page> {
      const phone = await take(settings);
      lent.push(phone);
      await phone.tab.setViewportSize(viewport ?? PHONE);
      if (login)
        await phone.tab.evaluate(({ name, value }) => localStorage.setItem(name, value), storedLogin(login));
      return phone.tab;
    },

    async takeBack(): Promise<void> {
      const discard = ({ tab }: Phone) => tab.context().close();
      for (const phone of lent.splice(0)) {
        if (--phone.loansLeft > 0 && (await wipe(phone))) spare.unshift(phone);
        else await discard(phone);
      }
      await Promise.all(spare.splice(MOST_SPARES).map(discard));
    },
  };
}
