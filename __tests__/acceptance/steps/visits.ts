import type { Page } from '@playwright/test';
import { expect } from '../../support/fixtures';
import { button, shown } from '../../support/locators';
import { showScreen } from './phone';

export async function setPasscode(page: Page, code: string) {
  await showScreen(page, '/staff/passcode');
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await button(page, 'Set passcode').click();
  await expect(shown(page, code, { exact: true })).toBeVisible();
}

/** On the Seats screen. */
export const partyAt = (page: Page, seat: string) => page.getByRole('article', { name: seat });
