import type { Page } from '@playwright/test';
import { expect } from '../../support/fixtures';
import { button } from '../../support/locators';
import { showScreen } from './phone';
import { partyAt } from './visits';

type Method = 'Cash' | 'Card' | 'E-money';

/** In the payment sheet, once it is open. */
async function confirmPayment(page: Page, method: Method) {
  const sheet = page.getByRole('dialog', { name: 'Take payment' });
  await sheet.getByRole('radio', { name: method }).click();
  await sheet.getByRole('button', { name: 'Record payment' }).click();
  await expect(sheet).toBeHidden();
}

export async function takePayment(page: Page, party: string, method: Method = 'Cash') {
  await showScreen(page, '/staff/board');
  await button(partyAt(page, party), 'Take payment').click();
  await confirmPayment(page, method);
}

/** On a day's Orders & Receipts. */
export const openOrder = (page: Page, number: number) =>
  page.getByRole('button', { name: `No. ${number} ·` }).click();

/** In a paid order's sheet. */
export async function openCorrection(page: Page, name: string) {
  await button(page, 'Correct').click();
  await button(page, name).click();
}

export async function settleTab(page: Page, seat: string, method: Method) {
  await showScreen(page, '/staff/seats');
  await button(partyAt(page, seat), 'Settle tab').click();
  await confirmPayment(page, method);
}
