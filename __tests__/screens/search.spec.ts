import { stockSampleBar } from '../../dev/harness';
import { namesOf } from '../../domain/catalogue/names';
import { button, sakeRow, shown } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('search and sake detail', async ({ bar, open, t, locale, shot }) => {
  const page = await open(await bar.member('staff'), '/search');
  const shotOnce = async (text: string, name: string) => {
    await shown(page, text).first().waitFor();
    await shot(page, name);
  };
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  const back = () => button(page, t('common.back')).click();
  await shotOnce(t('search.empty.add'), 'search-empty-catalogue');

  const sake = (await stockSampleBar(bar.db)).sakes[0]!;
  const { sake: imported } = await bar.addSake({
    nameJa: '北窓 山廃仕込み 特別純米 無濾過生原酒 中取り 蔵元限定 三年熟成',
    brewery: { nameJa: '北窓酒造店', nameEn: '', reading: '', prefecture: 'hokkaido' },
    designation: 'tokubetsu_junmai',
    rice: '吟風、きたしずく',
    tags: ['yamahai', 'muroka', 'genshu'],
    abv: null,
    smv: 4,
    acidity: 1.9,
    onMenu: false,
  });
  const reviewer = await bar.member();
  const text = { en: 'Bright and crisp. Lovely with the sashimi.', ja: '爽やかで、お刺身によく合いました。' }[
    locale
  ];
  await reviewer.ok('saveRating', {
    sakeId: sake.id,
    stars: 4,
    text,
    editedAt: bar.now(),
    acceptsTerms: true,
  });

  const field = page.getByRole('textbox');
  await field.fill({ en: 'yukiakari', ja: 'ゆきあかり' }[locale]);
  await shotOnce('4.0', 'search-results');
  await sakeRow(page, namesOf(sake, locale).primary).click();
  await page.getByRole('checkbox').click();
  await shot(page, 'sake-detail');
  await tab(t('catalogue.detail.tabs.flavour'));
  await shot(page, 'sake-flavour');
  await tab(t('catalogue.detail.tabs.brewery'));
  await shot(page, 'sake-brewery');
  await tab(t('catalogue.detail.tabs.reviews'));
  await shotOnce(text, 'sake-reviews');
  await back();

  await field.fill('北窓 山排');
  await shotOnce(imported.nameJa, 'search-close-match');
  await sakeRow(page, imported.nameJa).click();
  await page.getByRole('checkbox').click();
  await shot(page, 'sake-imported');
  await tab(t('catalogue.detail.tabs.flavour'));
  await shot(page, 'sake-estimated');
  await back();
  await field.fill('chardonnay');
  await shotOnce(t('search.nothing.hint'), 'search-nothing');
  await field.fill('');
  await shotOnce(t('search.recentlyViewed'), 'search');

  for (const [filter, role] of [
    ['styles', 'checkbox'],
    ['prefectures', 'checkbox'],
    ['breweryId', 'radio'],
    ['polishing', 'radio'],
  ] as const) {
    await button(page, t(`search.filters.${filter}`)).click();
    await page.getByRole('dialog').getByRole(role).first().click();
    await shot(page, `search-filter-${filter}`);
    await button(page, t('common.close')).click();
  }
  await shotOnce(t('search.filteredOut.title'), 'search-filtered-out');

  await page.goto('/want-to-try');
  await shotOnce(imported.nameJa, 'want-to-try');
});
