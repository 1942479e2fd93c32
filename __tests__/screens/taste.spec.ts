import { stockSampleBar } from '../../dev/harness';
import { giveStars, learnerAt } from '../acceptance/steps/learn';
import { scrollTo } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('taste', async ({ bar, open, t, locale, shot }) => {
  const [member, { sakes }] = await Promise.all([bar.member('guest'), stockSampleBar(bar.db)]);
  const guest = learnerAt(await open(member, '/my-taste'), locale);
  const { page } = guest;
  await guest.text(t('taste.mine.unknown')).waitFor();
  await shot(page, 'my-taste-empty');

  await guest.button(t('taste.finder.open')).click();
  await shot(page, 'finder-question');
  await guest.prefer('dry', 'light', 'fruity');
  await page.getByRole('radio').nth(1).click();
  await shot(page, 'finder-suggestions');

  const tried = sakes.filter((_, position) => position % 2 === 0);
  await Promise.all(tried.map(({ id, lightRich }) => giveStars(member, id, 6 - (lightRich ?? 3))));
  await guest.button(t('common.back')).click();
  await guest.text(t('taste.finder.basis.both', { count: tried.length })).waitFor();
  await shot(page, 'my-taste');
  await scrollTo(guest.text(t('taste.mine.styles')));
  await shot(page, 'my-taste-places');
  await guest.button(t('taste.mine.legend.enjoyed')).first().click();
  await shot(page, 'my-taste-sakes');
});
