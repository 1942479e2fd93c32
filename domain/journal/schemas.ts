import { PREFECTURES } from '../catalogue/places';
import { choice, flag, id, list, shape, text, textOr, typedDate, whole } from '../schema';
import { MAX_THRESHOLDS } from './badges';
import { BADGE_RULES, type OwnEntry } from './records';
import { MAX_TASTING_WORDS, TASTING_WORDS } from './tastingWords';

export const MAX_REVIEW_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
const MAX_TITLE_LENGTH = 30;

const review = text(0, MAX_REVIEW_LENGTH);
const words = list(choice(TASTING_WORDS), 0, MAX_TASTING_WORDS);

export const ratingSchema = shape({ stars: whole(1, 5), text: review, words });
export const ratingChangeSchema = ratingSchema.shape({ text: review.optional(), words: words.optional() });

export const noteSchema = shape({ text: text(0, MAX_NOTE_LENGTH) });

/** An entry's note has room for an exported note, review and tasting words together. */
export const ENTRY_LIMITS = { name: 80, note: 2000 };

export type EntryFields = Omit<OwnEntry, 'createdAt'>;

export const entrySchema = shape({
  sakeId: id().nullable(),
  name: text(1, ENTRY_LIMITS.name),
  brewery: text(0, ENTRY_LIMITS.name),
  prefecture: choice(PREFECTURES).nullable(),
  sweetDry: whole(1, 5).nullable(),
  lightRich: whole(1, 5).nullable(),
  place: text(0, ENTRY_LIMITS.name),
  date: typedDate().nullable(),
  stars: whole(1, 5).nullable(),
  note: text(0, ENTRY_LIMITS.note),
});

export const BLANK_ENTRY: EntryFields = {
  sakeId: null,
  name: '',
  brewery: '',
  prefecture: null,
  sweetDry: null,
  lightRich: null,
  place: '',
  date: null,
  stars: null,
  note: '',
};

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
