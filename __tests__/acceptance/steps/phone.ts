import type { Page } from '@playwright/test';
import type { Bar, Member } from '../../../dev/harness';
import { tokensOfGuest } from '../../../domain/notices/queries';

declare global {
  var shownNotifications: { title: string; data: unknown }[];
}

/** Headless Chromium has no notification tray, so this records what the app asks it to show. Reloads the page. */
export async function watchNotifications(page: Page, permission: NotificationPermission = 'granted') {
  await page.addInitScript(`
    globalThis.shownNotifications = [];
    globalThis.Notification = { permission: '${permission}', requestPermission: async () => '${permission}' };
    navigator.serviceWorker.getRegistration = async () => ({
      async showNotification(title, options) {
        const close = () => (shownNotifications = shownNotifications.filter((other) => other.close !== close));
        shownNotifications.push({ title, ...options, close });
      },
      getNotifications: async ({ tag }) => shownNotifications.filter((shown) => !tag || shown.tag === tag),
    });`);
  await page.reload();
  return {
    titles: () => page.evaluate(() => shownNotifications.map(({ title }) => title)),
    tapLatest: () =>
      page.evaluate(() =>
        navigator.serviceWorker.dispatchEvent(
          new MessageEvent('message', { data: shownNotifications.at(-1)!.data }),
        ),
      ),
  };
}

export const tokensOf = (bar: Bar, { userId }: Member) => bar.db.list(tokensOfGuest({ userId }));

export const blockFirestore = (page: Page) =>
  page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());

/** Starts the app with no network. Its own files still load, as an installed app's do. */
export async function launchOffline(page: Page, path: string) {
  const { origin } = new URL(page.url());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.route(
    (url) => url.origin !== origin || /^\/(functions|photos)\//.test(url.pathname),
    (route) => route.abort('internetdisconnected'),
  );
  await page.route(`${origin}/`, (route) =>
    route.request().method() === 'HEAD' ? route.abort() : route.fallback(),
  );
  await page.goto(path);
}

export const setVisibility = (page: Page, state: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** Opens a screen, unless it is showing already. */
export async function showScreen(page: Page, path: string) {
  if (new URL(page.url()).pathname !== path) await page.goto(path);
}

/** Makes the page's requests those of an earlier release, until the function that it returns is called. */
export async function asOlderBuild(page: Page) {
  await page.route('**/functions/api', (route) =>
    route.continue({ postData: { data: { ...route.request().postDataJSON().data, protocol: 1 } } }),
  );
  return () => page.unroute('**/functions/api');
}

/** Prints what the app has handed to the print dialog, as "Save as PDF" would. */
export async function savePrinted(page: Page, path?: string) {
  await page.locator('#printed-page').waitFor({ state: 'attached' });
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  await page.emulateMedia({ media: 'print' });
  const words = await page.locator('body').innerText();
  await page.emulateMedia({ media: null });
  return { pdf, words: words.replace(/\s+/g, ' ') };
}
