import { sheetFile } from '../catalogue/operations';
import { LOCALES } from '../language';
import { returns, type OperationTable } from '../operation';
import { choice, flag, id, instant, shape } from '../schema';
import { DATE_ORDERS } from '../writtenDate';
import { badgeSchema, ratingChangeSchema } from './schemas';
import type { JournalPreview } from './sheet/types';

export type JournalRefusal = 'rating_superseded' | 'terms_not_accepted' | 'too_many_badges' | 'notebook_full';

const upload = shape({ file: sheetFile, dateOrder: choice(DATE_ORDERS).nullable() });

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
  exportJournal: {
    access: 'guest',
    endpoint: 'imports',
    input: shape({ locale: choice(LOCALES) }),
    result: returns<{ fileName: string; mimeType: string; base64: string }>(),
  },
  previewJournal: { access: 'guest', endpoint: 'imports', input: upload, result: returns<JournalPreview>() },
  /**
   * Every row becomes an own entry, so nothing is published and no average or badge moves. The phone chooses
   * `importedAt`, so that an import which took several tries is counted and undone as one.
   */
  importJournal: {
    access: 'guest',
    endpoint: 'imports',
    input: upload.shape({ importedAt: instant() }),
    result: returns<{ added: number }>(),
  },
  undoJournalImport: {
    access: 'guest',
    endpoint: 'imports',
    input: shape({ importedAt: instant() }),
    result: returns(),
  },
  saveBadge: { access: 'admin', input: badgeSchema.shape({ id: id() }), result: returns() },
} satisfies OperationTable;
