import { scenes } from '../support/scenes';

scenes('legal', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member('guest'), '/about');
  const press = (name: string) => page.getByRole('button', { name }).click();
  await page.getByText(t('bar.legal.meaning')).waitFor();
  await shot(page, 'about');

  await press(t('bar.legal.titles.Privacy'));
  await page.getByText(t('bar.legal.bar.askStaff')).last().scrollIntoViewIfNeeded();
  await shot(page, 'privacy-end');
  await press(t('common.back'));

  await press(t('bar.legal.titles.Terms'));
  await shot(page, 'terms');
  await press(t('common.back'));

  await press(t('bar.legal.titles.Licences'));
  await shot(page, 'licences');
  await press('Noto Sans JP');
  await shot(page, 'licence');

  const visitor = await open(null, '/privacy');
  await visitor.getByText(t('bar.legal.privacy.lead')).waitFor();
  await shot(visitor, 'privacy');
});
