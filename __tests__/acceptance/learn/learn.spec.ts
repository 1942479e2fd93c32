import { TERMS } from '../../../domain/learn/glossary';
import { LESSONS } from '../../../domain/learn/lessons';
import { polishing } from '../../../domain/learn/lessons/polishing';
import { expect, test } from '../../support/fixtures';
import { learnerAt } from '../steps/learn';

test('a term on Sake Detail is explained in place, and leads to its lesson', async ({ bar, open }) => {
  const { sake } = await bar.addSake({ tags: ['kimoto'], rice: '雄町' });
  const { sheet, explain, button, text } = learnerAt(await open(await bar.member(), `/sakes/${sake.id}`));

  await explain('Omachi');
  await expect(sheet).toContainText(TERMS.omachi.meaning.en);
  await button('Close').click();

  await explain('Kimoto');
  await expect(sheet).toContainText('きもと');
  await expect(sheet).toContainText(TERMS.kimoto.meaning.en);
  await button('Nama, nigori, kimoto and kin').click();
  await expect(text('Lesson 6')).toBeVisible();

  await button('Back').click();
  await expect(text(sake.nameEn)).toBeVisible();
});

test('a lesson is read and finished offline, and follows the account to another phone', async ({
  bar,
  open,
}) => {
  const { sake } = await bar.addSake({ designation: 'junmai_daiginjo', polishingRatio: 45 });
  const guest = await bar.member();
  const { page, button, text, fact, guess, pass, prefer } = learnerAt(await open(guest, '/menu'));
  await expect(text(sake.nameEn)).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Learn' }).click();
  await button(polishing.title.en).click();
  await expect(text('40% milled away')).toBeVisible();
  await button('Lower: Polishing ratio').click();
  await expect(text('50% milled away')).toBeVisible();
  await expect(fact('Alcohol added')).toContainText('Daiginjo');

  await guess(polishing.quizzes[0]!, 0);
  await expect(text('Not quite. Try another.')).toBeVisible();
  await expect(text('Lesson finished')).toBeHidden();
  await pass(polishing);
  await expect(text('Lesson finished')).toBeVisible();
  await expect(text(sake.nameEn)).toBeVisible();

  await button('Next: Reading a label').click();
  await expect(text('Lesson 4')).toBeVisible();
  await button('Back').click();
  await expect(text(`1 of ${LESSONS.length} finished`)).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/taste-finder');
  await prefer('dry', 'light', 'fruity');
  const second = learnerAt(await open(guest, '/learn'));
  await expect(second.text(`1 of ${LESSONS.length} finished`)).toBeVisible();
  await second.page.goto('/taste-finder');
  await expect(second.text(sake.nameEn)).toBeVisible();
});

test('dragging along the temperature scale warms the flask', async ({ bar, open }) => {
  const { page, button, text } = learnerAt(await open(await bar.member(), '/lessons/temperature'));
  const colder = (await button('Lower: Temperature').boundingBox())!;
  const warmer = (await button('Raise: Temperature').boundingBox())!;
  const y = colder.y + colder.height / 2;
  await expect(text('Yukibie')).toBeVisible();

  await page.mouse.move(colder.x + 1.5 * colder.width, y);
  await page.mouse.down();
  await page.mouse.move(warmer.x, y, { steps: 12 });
  await page.mouse.up();
  await expect(text('Tobikirikan')).toBeVisible();
});
