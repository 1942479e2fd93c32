import { MAX_REVIEW_LENGTH } from '../journal/schemas';
import { returns, type OperationTable } from '../operation';
import { choice, flag, id, list, plainDate, shape, text, whole } from '../schema';
import { itemsIn } from '../text';
import { REPORT_REASONS, type Cursor, type ModeratedReview, type Page, type PublicReview } from './records';

export type CommunityRefusal = 'word_not_allowed' | 'own_review' | 'too_many_words';

export const REVIEWS_PER_PAGE = 20;

export const REVIEW_ORDERS = ['newest', 'highest', 'lowest'] as const;
export type ReviewOrder = (typeof REVIEW_ORDERS)[number];

export const MODERATION_VIEWS = ['all', 'hidden'] as const;
export type ModerationView = (typeof MODERATION_VIEWS)[number];

const cursor = shape({ stars: whole(0, 5), date: plainDate(), serial: whole(0, Number.MAX_SAFE_INTEGER) });
const staffCursor = cursor.shape({ reported: flag() });
export type StaffCursor = Cursor & { reported: boolean };

export type PublicPage = Page<PublicReview>;
export type StaffPage = Page<ModeratedReview, StaffCursor>;

const MAX_WORD_LENGTH = 40;
const wordSchema = shape({ word: text(1, MAX_WORD_LENGTH) });

/** Several may be typed at once, with commas between them. */
export const wordsForm = shape({
  words: text(1, 1000)
    .test({ message: 'common.problems.required', test: (typed) => itemsIn(typed).length > 0 })
    .test({
      message: `common.problems.tooLong:${MAX_WORD_LENGTH}`,
      test: (typed) => itemsIn(typed).every((word) => wordSchema.isValidSync({ word })),
    }),
});

export const lineSchema = shape({
  text: text(0, 80).matches(/^.*$/, 'common.problems.invalid'),
});

export const MAX_FOLLOWED = 50;
/** The phone names them, so that a follow which is still waiting to be sent counts too. */
const authorIds = list(id(), 0, MAX_FOLLOWED);

export const communityOperations = {
  sakeReviews: {
    access: 'guest',
    input: shape({ sakeId: id(), order: choice(REVIEW_ORDERS), after: cursor.nullable() }),
    result: returns<PublicPage>(),
  },
  /** Everyone's reviews, or one author's, up to the last business day. */
  communityFeed: {
    access: 'guest',
    input: shape({ authorId: id().nullable(), after: cursor.nullable() }),
    result: returns<PublicPage>(),
  },
  followedReviews: {
    access: 'guest',
    input: shape({ authorIds, after: cursor.nullable() }),
    result: returns<PublicPage>(),
  },
  /** Each one's stars by sake id. The name is null for one who has nothing in public. */
  followedReviewers: {
    access: 'guest',
    input: shape({ authorIds }),
    result: returns<{ authorId: string; name: string | null; stars: Record<string, number> }[]>(),
  },
  /** The name is null once the account has been deleted. A hidden line is given only to its author. */
  reviewer: {
    access: 'guest',
    input: shape({ authorId: id() }),
    result: returns<{ name: string | null; line: Pick<ModeratedReview, 'id' | 'text' | 'hidden'> | null }>(),
  },
  /** An empty text removes the line. */
  saveLine: { access: 'guest', input: lineSchema, result: returns() },
  checkWording: { access: 'guest', input: shape({ text: text(1, MAX_REVIEW_LENGTH) }), result: returns() },
  setKanpai: {
    access: 'guest',
    input: shape({ reviewId: id(), raised: flag() }),
    result: returns<Pick<PublicReview, 'raised' | 'kanpaiCount'>>(),
  },
  reportReview: {
    access: 'guest',
    input: shape({ reviewId: id(), reason: choice(REPORT_REASONS) }),
    result: returns(),
  },

  reviewsToModerate: {
    access: 'staff',
    input: shape({ view: choice(MODERATION_VIEWS), after: staffCursor.nullable() }),
    result: returns<StaffPage>(),
  },
  /** Either ruling closes the review's reports. */
  setReviewHidden: { access: 'staff', input: shape({ reviewId: id(), hidden: flag() }), result: returns() },
  filteredWords: { access: 'staff', input: shape({}), result: returns<readonly string[]>() },
  setWordFiltered: {
    access: 'staff',
    input: wordSchema.shape({ filtered: flag() }),
    result: returns<readonly string[]>(),
  },
} satisfies OperationTable;
