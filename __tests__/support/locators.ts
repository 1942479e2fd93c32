import type { Locator, Page } from '@playwright/test';

const named = (role: Parameters<Page['getByRole']>[0]) => (scope: Page | Locator, name: string) =>
  scope.getByRole(role, { name, exact: true });

// Each of these matches the whole name.
export const button = named('button');
export const field = named('textbox');
export const heading = named('heading');
export const radio = named('radio');

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (scope: Page | Locator, text: string | RegExp, options?: { exact: boolean }) =>
  scope.getByText(text, options).filter({ visible: true });

/** A label with the value beside it. */
export const fact = (scope: Page | Locator, label: string) =>
  shown(scope, label, { exact: true }).locator('..');

export const sakeRow = (page: Page, name: string) => page.getByRole('button', { name }).last();

export const scrollTo = (target: Locator) => target.evaluate((element) => element.scrollIntoView());
