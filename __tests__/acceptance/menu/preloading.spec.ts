import { SMALL_PHONE } from '../../../dev/harness/browser';
import { place } from '../../../dev/harness/service';
import { expect, test } from '../../support/fixtures';
import { button, shown } from '../../support/locators';
import { sidewaysOverflow } from '../../support/screenFaults';

test('a Menu drawn ahead opens with the stock and the width of that moment', async ({ bar, open }) => {
  const [guest, { item }] = await Promise.all([bar.member(), bar.addSake({ items: [{ stockServings: 4 }] })]);
  await bar.seat(guest);
  const page = await open(guest, '/');
  await expect(page.getByText('4 left')).toBeAttached();

  await place(guest, item);
  await page.setViewportSize(SMALL_PHONE);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(shown(page, '3 left')).toBeVisible();
  await expect(button(page, 'Add Yukiakari Nama')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => sidewaysOverflow(page)).toEqual([]);
});
