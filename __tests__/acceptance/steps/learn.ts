import type { Page } from '@playwright/test';
import type { Member } from '../../../dev/harness';
import type { Locale } from '../../../domain/language';
import type { Lesson, Quiz } from '../../../domain/learn/lessons/lesson';
import type { Answers } from '../../../domain/taste/taste';
import { textsIn } from '../../support/fixtures';
import { guestAt } from './orders';

/** What a guest does to learn about sake, and about their own taste. */
export function learnerAt(page: Page, locale: Locale = 'en') {
  const t = textsIn(locale);
  const guest = guestAt(page, t);
  const radio = (name: string) => page.getByRole('radio', { name });
  const guess = (quiz: Quiz, choice: number) =>
    page.getByRole('radiogroup', { name: quiz.question[locale] }).getByRole('radio').nth(choice).click();

  return {
    ...guest,
    radio,
    guess,
    explain: (label: string) => guest.button(t('learn.glossary.explain', { label })).first().click(),

    async prefer(...choices: Answers[keyof Answers][]) {
      for (const choice of choices) await radio(t(`taste.finder.choices.${choice}.title`)).click();
    },

    async pass({ quizzes }: Lesson) {
      for (const quiz of quizzes) await guess(quiz, quiz.answer);
    },
  };
}

export const giveStars = (member: Member, sakeId: string, stars: number) =>
  member.ok('saveRating', { sakeId, stars, text: '', editedAt: Date.now(), acceptsTerms: false });
