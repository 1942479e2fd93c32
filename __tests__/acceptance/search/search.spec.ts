import type { Bar } from '../../../dev/harness';
import { draftOffer } from '../../../dev/harness/sakes';
import { saveToCatalogue } from '../../../functions/src/catalogue/packs';
import { writeOffers } from '../../../functions/src/menu/offers';
import { CATALOGUE } from '../../support/catalogue';
import { expect, test, type Open } from '../../support/fixtures';
import { button, heading, sakeRow, shown } from '../../support/locators';

async function openSearch(bar: Bar, open: Open) {
  await bar.db.atomically(async (tx) => {
    await saveToCatalogue(tx, {
      sakes: CATALOGUE.sakes,
      breweries: CATALOGUE.breweries,
    });
    await writeOffers(tx, [draftOffer('dassai')]);
  });
  await bar.addSake({ archived: true, onMenu: false, breweryId: 'niigata' });
  const page = await open(await bar.member(), '/search');
  await expect(shown(page, /^8 sakes$/)).toBeVisible();
  return page;
}

test('results follow Japanese as it is composed, and the composition is never broken', async ({
  bar,
  open,
}) => {
  const page = await openSearch(bar, open);
  const field = page.getByRole('textbox');
  const keyboard = await page.context().newCDPSession(page);
  await field.focus();
  const compositions = await field.evaluateHandle((input) => {
    const seen = { started: 0 };
    input.addEventListener('compositionstart', () => seen.started++);
    return seen;
  });

  for (const text of ['ｄ', 'だ', 'だｓ', 'だっｓ', 'だっさ', 'だっさい', '獺祭']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(sakeRow(page, 'Dassai')).toBeVisible();
    await expect(field).toHaveValue(text);
  }
  await expect(shown(page, /^1 sake$/)).toBeVisible();
  await keyboard.send('Input.insertText', { text: '獺祭' });

  await expect(field).toHaveValue('獺祭');
  await expect(field).not.toHaveAttribute('maxlength');
  expect(await compositions.jsonValue()).toEqual({ started: 1 });
});

test('filters narrow the list together, and one tap undoes them when nothing is left', async ({
  bar,
  open,
}) => {
  const page = await openSearch(bar, open);
  const choose = (role: 'checkbox' | 'radio' | 'tab', name: string) => page.getByRole(role, { name }).click();

  await button(page, 'Style').click();
  await choose('checkbox', 'Junmai');
  await button(page, 'Show 3 sakes').click();
  await button(page, 'Polishing ratio').click();
  await choose('radio', '50% or less');
  await button(page, 'Show 2 sakes').click();
  await button(page, 'Region').click();
  await choose('tab', 'Chubu');
  await choose('checkbox', 'All of Chubu');
  await button(page, 'Show 1 sake').click();
  await expect(sakeRow(page, '萬寿')).toBeVisible();

  await choose('checkbox', 'On menu now');
  await expect(shown(page, 'There are 8 sakes without them.')).toBeVisible();
  await button(page, 'Clear filters').last().click();
  await button(page, 'Brewery').click();
  await page.getByRole('textbox', { name: 'Brewery or prefecture' }).fill('ゆきあかり');
  await choose('radio', '雪灯酒造');
  await expect(button(page, 'Show 3 sakes')).toBeVisible();
});

test('searches and viewed sakes are remembered across a restart, until they are removed', async ({
  bar,
  open,
}) => {
  const page = await openSearch(bar, open);
  await page.getByRole('textbox').fill('dassau');
  await expect(shown(page, 'No exact match')).toBeVisible();
  await sakeRow(page, 'Dassai').click();
  await expect(heading(page, 'Dassai')).toBeVisible();

  await page.goto('/search');
  await button(page, 'Clear recently viewed').click();
  await button(page, 'dassau').click();
  await expect(page.getByRole('textbox')).toHaveValue('dassau');
  await button(page, 'Clear').click();
  await button(page, 'Remove “dassau” from recent searches').click();
  await expect(shown(page, /^Recent/)).toHaveCount(0);
});

test('a heart keeps a sake on the want-to-try list, which marks tonight’s menu', async ({ bar, open }) => {
  const page = await openSearch(bar, open);
  const heart = (name: string) => page.getByRole('checkbox', { name: `Want to try: ${name}` });
  const saved = async () => (await bar.firestore.collection('lists').get()).docs[0]?.get('wantToTry');
  for (const name of ['Dassai', 'Kokuryu']) {
    await sakeRow(page, name).click();
    await heart(name).click();
    await button(page, 'Back').click();
  }
  await expect.poll(saved).toEqual(['dassai', 'kokuryu']);

  await page.goto('/want-to-try');
  await expect(shown(page, '2 sakes · 1 on tonight’s menu')).toBeVisible();
  await expect(sakeRow(page, 'Dassai')).toContainText('On menu');
  await heart('Kokuryu').click();
  await expect(heart('Kokuryu')).not.toBeChecked();
  await expect.poll(saved).toEqual(['dassai']);
});

test('a heart given offline does not undo one given meanwhile on another phone', async ({ bar, open }) => {
  const [guest, first, second] = await Promise.all([bar.member(), bar.addSake(), bar.addSake()]);
  const heartOn = async ({ sake }: typeof first) =>
    (await open(guest, `/sakes/${sake.id}`)).getByRole('checkbox', { name: 'Want to try' });
  const saved = async () => (await bar.db.get('lists', guest.userId))?.wantToTry;
  const [offline, online] = [await heartOn(second), await heartOn(first)];
  await expect(offline).toBeEnabled();
  await offline.page().context().setOffline(true);
  await offline.click();
  await online.click();
  await expect.poll(saved).toEqual([first.sake.id]);

  await offline.page().context().setOffline(false);
  await expect.poll(saved).toEqual([first.sake.id, second.sake.id]);
});
