import { choice, flag, shape, text, textOr, whole } from '../schema';
import { MAX_THRESHOLDS } from './badges';
import { BADGE_RULES } from './records';

export const MAX_REVIEW_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
const MAX_TITLE_LENGTH = 30;

export const ratingSchema = shape({ stars: whole(1, 5), text: text(0, MAX_REVIEW_LENGTH) });

export const noteSchema = shape({ text: text(0, MAX_NOTE_LENGTH) });

const threshold = BADGE_RULES.reduce(
  (schema, rule) => schema.when('rule', { is: rule, then: () => whole(1, MAX_THRESHOLDS[rule]) }),
  whole(1, Math.max(...Object.values(MAX_THRESHOLDS))),
);

export const badgeSchema = shape({
  titleJa: textOr('titleEn', MAX_TITLE_LENGTH),
  titleEn: text(0, MAX_TITLE_LENGTH),
  rule: choice(BADGE_RULES),
  threshold,
  retired: flag(),
});
