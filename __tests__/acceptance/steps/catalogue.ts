import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Bar } from '../../../dev/harness';
import { allCataloguePacks } from '../../../domain/catalogue/queries';
import type { Sake } from '../../../domain/catalogue/records';
import { expect } from '../../support/fixtures';
import { button, field } from '../../support/locators';
import { savePrinted } from './phone';

export const storedSakes = async (bar: Bar): Promise<Sake[]> =>
  (await bar.db.list(allCataloguePacks({}))).flatMap((pack) => pack.sakes);

/** Taps a button that opens the file chooser, and answers it. */
export async function chooseFile(opener: Locator, name: string, content: string | Buffer): Promise<void> {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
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
  const tap = (name: string) => button(page, name).click();
  const type = (name: string, text: string) => field(page, name).fill(text);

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

/** What the QR codes in a picture say. */
export async function codesIn(picture: Buffer): Promise<string[]> {
  const decoder = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });
  return (await readBarcodes(new Uint8Array(picture), { formats: ['QRCode'] })).map(({ text }) => text);
}

/** On the Labels screen: prints every label as "Save as PDF" would, and reads the first page back. */
export async function printLabels(page: Page, pdfPath: string) {
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Make a PDF' }).click();
  const { pdf } = await savePrinted(page, pdfPath);
  const names = await page.locator('#printed-page .name').allTextContents();

  const firstPage = (...crop: string[]) =>
    execFileSync('pdftoppm', ['-png', '-r', '200', '-singlefile', ...crop, pdfPath]);
  return {
    names,
    pages: pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length,
    firstPage: await codesIn(firstPage()),
    firstLabel: await codesIn(firstPage('-W', '560', '-H', '370')),
  };
}
