import { returns, type OperationTable } from '../operation';
import { flag, id, instant, shape } from '../schema';
import { badgeSchema, ratingChangeSchema } from './schemas';

export type JournalRefusal = 'rating_superseded' | 'terms_not_accepted' | 'too_many_badges' | 'notebook_full';

export const journalOperations = {
  /** Does nothing for a scan outside a visit, or a repeat within one. With no `scannedAt`, the scan is now. */
  logScan: {
    access: 'guest',
    input: shape({ sakeId: id(), scannedAt: instant().nullable() }),
    result: returns(),
  },
  /** Acceptance of the terms travels with the review, so that a first review can be written offline. */
  saveRating: {
    access: 'guest',
    input: ratingChangeSchema.shape({ sakeId: id(), editedAt: instant(), acceptsTerms: flag() }),
    result: returns(),
  },
  deleteRating: { access: 'guest', input: shape({ sakeId: id(), editedAt: instant() }), result: returns() },
  saveBadge: { access: 'admin', input: badgeSchema.shape({ id: id() }), result: returns() },
} satisfies OperationTable;
