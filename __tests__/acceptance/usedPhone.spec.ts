import { BLANK_PAGE } from '../../dev/harness/site';
import { expect, test } from '../support/fixtures';

test('a phone that one test has used shows the next nothing of it', async ({ bar, open, premises }) => {
  const leftovers = async () => {
    await premises.phones.takeBack();
    return (await open(null, BLANK_PAGE)).evaluate(async () => ({
      stored: [...Object.keys(localStorage), ...(await indexedDB.databases()), ...(await caches.keys())],
      online: navigator.onLine,
      fakeClock: Date.now() === 0,
    }));
  };
  const asNew = { stored: [], online: true, fakeClock: false };

  const page = await open(await bar.member());
  await page.getByRole('tab').first().waitFor();
  await page.context().setOffline(true);
  expect(await leftovers()).toEqual(asNew);

  await page.clock.setFixedTime(0);
  expect(await leftovers()).toEqual(asNew);
});
