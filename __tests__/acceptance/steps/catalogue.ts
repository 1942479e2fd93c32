import type { Locator, Page } from '@playwright/test';
import type { Bar } from '../../../dev/harness';
import { allCataloguePacks } from '../../../domain/catalogue/queries';
import type { Sake } from '../../../domain/catalogue/records';
import { expect } from '../../support/fixtures';

export const storedSakes = async (bar: Bar): Promise<Sake[]> =>
  (await bar.db.list(allCataloguePacks({}))).flatMap((pack) => Object.values(pack.sakes));

/** Taps a button that opens the file chooser, and answers it. */
export async function chooseFile(button: Locator, name: string, content: string | Buffer): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

interface NewSake {
  nameJa: string;
  nameEn: string;
  notesJa?: string;
  notesEn?: string;
}

/** From the Sakes screen: a sake of a new Niigata brewery, on the menu with ten servings of 90 ml at ¥800. */
export async function createSake(
  page: Page,
  bar: Bar,
  { nameJa, nameEn, notesJa = '', notesEn = '' }: NewSake,
) {
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const type = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);

  await tap('Add a sake');
  await type('Japanese name', nameJa);
  await type('English name', nameEn);
  await tap('Brewery: Choose');
  await tap('Add a brewery');
  await type('Brewery name', '雪灯酒造');
  await type('Brewery in English', 'Yukiakari Brewery');
  await tap('Prefecture: Choose');
  await page.getByRole('radio', { name: 'Chubu' }).click();
  await page.getByRole('radio', { name: 'Niigata' }).click();
  await tap('Add and choose');
  await expect(page.getByRole('button', { name: 'Brewery: Yukiakari Brewery' })).toBeVisible();
  await tap('Add 90 ml');
  await type('Price before tax', '800');
  await type('Opening stock', '10');
  await page.getByRole('radio', { name: 'Junmai ginjo' }).click();
  await type('Notes in Japanese', notesJa);
  await type('Notes in English', notesEn);
  await tap('Save');
  await expect(page.getByRole('button', { name: `QR code of ${nameEn}` })).toBeVisible();
  return (await storedSakes(bar)).find((sake) => sake.nameEn === nameEn)!;
}
