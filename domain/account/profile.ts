import { string, type InferType } from 'yup';
import { LOCALES } from '../language';
import { choice, plainDate, shape, text } from '../schema';
import { toHalfWidth } from '../text';
import { isPlainDate, type PlainDate } from '../time';
import type { User } from './records';

export const NAME_LENGTH = { min: 2, max: 30 };

export const nameSchema = shape({
  displayName: text(NAME_LENGTH.min, NAME_LENGTH.max).test({
    message: 'common.problems.invalid',
    skipAbsent: true,
    // Line breaks and direction overrides would garble whatever stands beside the name.
    test: (name) => !/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u.test(name),
  }),
});

export const profileSchema = nameSchema.shape({
  birthDate: plainDate().matches(/^(19|20)/),
  locale: choice(LOCALES),
});

/** What sign-up asks before any account is made. */
export type NewProfile = InferType<typeof profileSchema>;

export const DATE_PARTS = ['year', 'month', 'day'] as const;
export type TypedDate = Record<(typeof DATE_PARTS)[number], string>;

/** Joined as text, never through a `Date`, so the phone's time zone cannot move it. */
export const toPlainDate = ({ year, month, day }: TypedDate): PlainDate =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

const FULL_PARTS = { year: /^\d{4}$/, month: /^([2-9]|\d\d)$/, day: /^([4-9]|\d\d)$/ };

/** No further digit could belong to it. */
export const isFullPart = (part: keyof TypedDate, typed: string): boolean => FULL_PARTS[part].test(typed);

const datePart = (pattern: RegExp, problem: string) =>
  string().transform(toHalfWidth).defined().matches(pattern, problem);

const dateParts = shape({
  year: datePart(/^(19|20)\d\d$/, 'account.problems.year'),
  month: datePart(/^(0?[1-9]|1[0-2])$/, 'account.problems.month'),
  day: datePart(/^(0?[1-9]|[12]\d|3[01])$/, 'account.problems.day'),
});

/** The day is blamed for a date that does not exist only when no part is wrong by itself. */
export const typedBirthDateSchema = dateParts.test((typed, { createError }) =>
  dateParts.isValidSync(typed) && !isPlainDate(toPlainDate(typed))
    ? createError({ path: 'day', message: 'common.problems.notDate' })
    : true,
);

/** Short enough to read out across a counter: how an admin finds someone who has no e-mail address. */
export const memberCodeOf = ({ authorId }: Pick<User, 'authorId'>): string =>
  `${authorId.slice(0, 4)}-${authorId.slice(4, 8)}`.toUpperCase();

/** The start of the author id that a typed member code stands for. */
export function readMemberCode(typed: string): string | null {
  const digits = toHalfWidth(typed)
    .toLowerCase()
    .replace(/[\s\-ー−]/g, '');
  return /^[0-9a-f]{8}$/.test(digits) ? digits : null;
}
