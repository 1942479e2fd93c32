import type { Locator, Page } from '@playwright/test';
import type { Sake } from '../../../domain/catalogue/records';
import { button } from '../../support/locators';

export const star = (scope: Page | Locator, stars: number) =>
  scope.getByRole('radio', { name: `${stars} out of 5 stars` });

/** The button on a History row that shows the guest's stars. */
export const ownStars = (page: Page, sake: Sake, stars: number) =>
  button(page, `${sake.nameEn}: ${stars} out of 5 stars. Change rating`);

/** On History, in two taps. */
export async function rateFromHistory(page: Page, sake: Sake, stars: number) {
  await button(page, `Rate ${sake.nameEn}`)
    .or(page.getByRole('button', { name: `${sake.nameEn}: ` }))
    .click();
  await star(page, stars).click();
}

export async function openReviewsTab(page: Page, sake: Sake) {
  await page.goto(`/sakes/${sake.id}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
}

export const reviewSaying = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });
