import type { Page } from '@playwright/test';
import { expect } from '../../support/fixtures';
import { button } from '../../support/locators';
import { showScreen } from './phone';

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
