import { stockSampleBar } from '../../dev/harness';
import { localised } from '../../domain/language';
import { TERMS } from '../../domain/learn/glossary';
import { LESSONS } from '../../domain/learn/lessons';
import { polishing } from '../../domain/learn/lessons/polishing';
import { learnerAt } from '../acceptance/steps/learn';
import { scrollTo } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('learn', async ({ bar, open, t, locale, shot }) => {
  const [member] = await Promise.all([bar.member('guest'), stockSampleBar(bar.db)]);
  const guest = learnerAt(await open(member, '/learn'), locale);
  const { page } = guest;
  await guest.button(t('learn.course.start')).waitFor();
  await shot(page, 'learn');

  await guest.button(polishing.title[locale]).click();
  await shot(page, 'lesson');
  await guest.pass(polishing);
  await scrollTo(guest.text(t('learn.lesson.quiz')));
  await shot(page, 'lesson-quiz');
  await scrollTo(guest.text(t('learn.lesson.finished')));
  await shot(page, 'lesson-examples');

  await guest.button(t('common.back')).click();
  await scrollTo(guest.text(t('learn.course.title')));
  await shot(page, 'learn-lessons');

  await guest.button(t('learn.glossary.title')).click();
  await shot(page, 'glossary');
  await page.getByRole('textbox').fill('kimoto');
  await guest
    .button(localised(TERMS.kimoto, 'name', locale))
    .first()
    .click();
  await shot(page, 'glossary-term');
  await guest.button(t('common.close')).click();
  await page.getByRole('textbox').fill('zinfandel');
  await shot(page, 'glossary-empty');
});

for (const half of [LESSONS.slice(0, 5), LESSONS.slice(5)]) {
  scenes(`figures from ${half[0]!.id}`, async ({ bar, open, t, locale, shot }) => {
    const guest = learnerAt(await open(await bar.member('guest'), '/learn'), locale);
    for (const { id, title, passages } of half) {
      await guest.button(title[locale]).click();
      await scrollTo(guest.text(passages.find(({ figure }) => figure)!.heading[locale]));
      await shot(guest.page, `lesson-${id}`);
      await guest.button(t('common.back')).click();
    }
  });
}

scenes('terms on Sake Detail', async ({ bar, open, t, locale, shot }) => {
  const { sake } = await bar.addSake({ tags: ['nama'], rice: '五百万石', smv: 4, acidity: 1.3 });
  const guest = learnerAt(await open(await bar.member('guest'), `/sakes/${sake.id}`), locale);
  await guest.explain(localised(TERMS.nama, 'name', locale));
  await shot(guest.page, 'detail-term');
  await guest.button(t('common.close')).click();
  await scrollTo(guest.text(t('catalogue.detail.figures')));
  await shot(guest.page, 'detail-figures');
});
