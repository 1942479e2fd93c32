import type { Page } from '@playwright/test';
import { expect } from '../../support/fixtures';
import { button, radio, shown } from '../../support/locators';

// What staff do, in English. Each step opens its own screen if it is not showing already.

export async function showScreen(page: Page, path: string) {
  if (new URL(page.url()).pathname !== path) await page.goto(path);
}

export async function setPasscode(page: Page, code: string) {
  await showScreen(page, '/staff/passcode');
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await button(page, 'Set passcode').click();
  await expect(shown(page, code, { exact: true })).toBeVisible();
}

export const cardOf = (page: Page, number: number) =>
  page.getByRole('article', { name: `Order ${number}`, exact: true });

export async function markReady(page: Page, number: number) {
  await showScreen(page, '/staff/board');
  await button(cardOf(page, number), 'Ready').click();
  await expect(button(cardOf(page, number), 'Served')).toBeVisible();
}

/** Waits out the time for undoing, until the server has it. */
export async function markServed(page: Page, number: number) {
  await showScreen(page, '/staff/board');
  await button(cardOf(page, number), 'Served').click();
  await page.waitForResponse((response) => response.request().postData()?.includes('"to":"served"') ?? false);
}

type Method = 'Cash' | 'Card' | 'E-money';

/** In the payment sheet, once it is open. */
async function confirmPayment(page: Page, method: Method) {
  const sheet = page.getByRole('dialog', { name: 'Take payment' });
  await sheet.getByRole('radio', { name: method }).click();
  await sheet.getByRole('button', { name: 'Record payment' }).click();
  await expect(sheet).toBeHidden();
}

export async function takePayment(page: Page, number: number, method: Method = 'Cash') {
  await showScreen(page, '/staff/board');
  await button(cardOf(page, number), 'Take payment').click();
  await confirmPayment(page, method);
}

/** For an admin. `seats` is one name, or a run such as `Counter 1-8`. */
export async function describeBar(page: Page, { name, seats }: { name: string; seats?: string }) {
  await showScreen(page, '/staff/settings');
  await page.getByRole('textbox', { name: 'Bar name' }).fill(name);
  if (seats) {
    await page.getByRole('textbox', { name: 'Seat name' }).fill(seats);
    await button(page, 'Add').click();
  }
  await button(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Bar name' })).toBeHidden();
}

/** In the sheet for cancelling, writing off or refunding, once it is open. */
export async function giveReason(page: Page, title: string, reason: string, confirmation: string) {
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await button(sheet, confirmation).click();
  await expect(sheet).toBeHidden();
}

/** On the Seats screen. */
export const partyAt = (page: Page, seat: string) => page.getByRole('article', { name: seat });

export async function settleTab(page: Page, seat: string, method: Method) {
  await showScreen(page, '/staff/seats');
  await button(partyAt(page, seat), 'Settle tab').click();
  await confirmPayment(page, method);
}

/** On the Walk-in order screen. */
export async function addToSlip(page: Page, sakeName: string, qty: number) {
  await button(page, `Add ${sakeName}`).click();
  await radio(page.getByRole('dialog'), String(qty)).click();
  await page.getByRole('button', { name: 'Add to order' }).click();
}
