import { stockSampleBar } from '../../../dev/harness';
import { expect, test } from '../../support/fixtures';
import { button } from '../../support/locators';

test('a list beneath another screen is hidden, renders no more rows and keeps its place', async ({
  bar,
  open,
}) => {
  await stockSampleBar(bar.db);
  const page = await open(await bar.member(), '/menu');
  const rows = page.getByRole('button', { name: /\d+ left/, includeHidden: true });
  // Below the fold, and well within what a list draws ahead.
  const name = await rows.nth(6).textContent();
  const row = rows.filter({ hasText: name! });
  await expect(row).not.toBeInViewport();
  await row.scrollIntoViewIfNeeded();
  await row.hover();
  const [count, place] = [await rows.count(), await row.boundingBox()];

  await row.click();
  await expect(page.getByRole('tab', { name: 'Reviews' })).toBeVisible();
  await expect(row).toBeHidden();
  await button(page, 'Back').click();

  await expect.poll(() => row.boundingBox()).toEqual(place);
  expect(await rows.count()).toBeLessThanOrEqual(count + 3);
});
