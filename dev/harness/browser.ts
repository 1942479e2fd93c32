import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import { HOUR } from '../../domain/time';
import { findChromium } from '../../scripts/chromium.cjs';
import { API_KEY } from '../addresses';
import type { Login } from './members';
import { tapLikeAPerson } from './thumb';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1180, height: 820 };

export const launchOptions = (...moreArgs: string[]): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-gpu',
    ...moreArgs,
  ],
});

/** What Firebase Auth keeps in a browser after a sign-in, so that a test can start past that screen. */
export function storedLogin({ userId, email, idToken, refreshToken }: Login) {
  const user = {
    uid: userId,
    email,
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: { accessToken: idToken, refreshToken, expirationTime: Date.now() + HOUR / 2 },
  };
  return { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(user) };
}

/** A page with storage of its own, as a separate phone has. It has not opened the app yet. */
export async function newPhone(
  browser: Browser,
  appUrl: string,
  login: Login | null,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: PHONE,
    locale: 'en-GB',
    // Playwright cannot intercept what passes through a worker.
    serviceWorkers: 'block',
    ...(login && {
      storageState: { cookies: [], origins: [{ origin: appUrl, localStorage: [storedLogin(login)] }] },
    }),
    ...options,
  });
  const page = await context.newPage();
  await tapLikeAPerson(page);
  return page;
}
