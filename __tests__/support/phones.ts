import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { newPhone, PHONE, storedLogin } from '../../dev/harness/browser';
import type { Login } from '../../dev/harness/members';
import { BLANK_PAGE } from '../../dev/harness/site';
import { tapLikeAPerson } from '../../dev/harness/thumb';

/** With these, a new tab joins the process of one that is open, and finds the app's script compiled already. */
export const KEEP_COMPILED = ['--process-per-site', '--js-flags=--no-flush-bytecode'];

/** These two bound the memory that a worker holds. */
const MOST_SPARES = 3;
const MOST_LOANS = 25;

interface Phone {
  /** The settings that cannot be changed later. */
  model: string;
  /** Stays open between loans, and keeps the phone's process alive. */
  blankTab: Page;
  globalsWhenNew: string;
  loansLeft: number;
}

const globalsOf = (page: Page) => page.evaluate(() => Object.keys(globalThis).join());

/**
 * Lends phones to one test after another, wiped in between. Most of what starting the app costs is compiling it, which
 * a used phone has done already.
 */
export function phoneRack(browser: Browser, appUrl: string) {
  const spare: Phone[] = [];
  const lent: Phone[] = [];

  async function take(settings: BrowserContextOptions): Promise<Phone> {
    const model = JSON.stringify(settings);
    const index = spare.findIndex((phone) => phone.model === model);
    if (index >= 0) return spare.splice(index, 1)[0]!;

    const blankTab = await newPhone(browser, appUrl, null, settings);
    await blankTab.goto(BLANK_PAGE);
    blankTab.context().addInitScript = () =>
      Promise.reject(new Error('It would outlive this test: use the page’s.'));
    return { model, blankTab, globalsWhenNew: await globalsOf(blankTab), loansLeft: MOST_LOANS };
  }

  /** False if it cannot be made as new: a fake clock, for one, stays for good. */
  async function wipe({ blankTab, globalsWhenNew }: Phone): Promise<boolean> {
    if (blankTab.isClosed() || (await globalsOf(blankTab)) !== globalsWhenNew) return false;
    const context = blankTab.context();
    await Promise.all(context.pages().map((page) => page !== blankTab && page.close()));
    const devTools = await context.newCDPSession(blankTab);
    await Promise.all([
      devTools.send('Storage.clearDataForOrigin', { origin: appUrl, storageTypes: 'all' }),
      context.setOffline(false),
      context.clearPermissions(),
      context.unrouteAll({ behavior: 'ignoreErrors' }),
    ]);
    await devTools.detach();
    return true;
  }

  return {
    /** A tab that has not opened the app yet, on a phone that stores only the login. */
    async lend(login: Login | null, { viewport, ...settings }: BrowserContextOptions = {}): Promise<Page> {
      const phone = await take(settings);
      lent.push(phone);
      // A wipe would undo these.
      if (settings.permissions || settings.storageState || settings.offline) phone.loansLeft = 1;
      if (login)
        await phone.blankTab.evaluate(
          ({ name, value }) => localStorage.setItem(name, value),
          storedLogin(login),
        );
      const page = await phone.blankTab.context().newPage();
      await Promise.all([page.setViewportSize(viewport ?? PHONE), tapLikeAPerson(page)]);
      return page;
    },

    async takeBack(): Promise<void> {
      const discard = ({ blankTab }: Phone) => blankTab.context().close();
      for (const phone of lent.splice(0)) {
        if (--phone.loansLeft > 0 && (await wipe(phone))) spare.unshift(phone);
        else await discard(phone);
      }
      await Promise.all(spare.splice(MOST_SPARES).map(discard));
    },
  };
}
