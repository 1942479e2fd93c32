/**
 * Numbers the shape of all that is stored or sent: records, requests and what a phone keeps. Raise it whenever an
 * older build could misread something, even a new temperature, or a newer one would miss a field (CONTRIBUTING.md).
 */
export const FORMAT = 2;

/** Tells phones whether they can read the database, and whether what they have cached still belongs to it. */
export interface Edition {
  /** Random, and new after each upgrade or rebuild. */
  id: string;
  format: number;
  /** Some records are not in that format yet. */
  upgrading: boolean;
}

/** The document that every commit rewrites, so checking the format costs no read. In format 1 it is empty. */
export interface Head {
  format?: number;
  /** How far the migration to the next format has come: its step, and the last record done. */
  migrated?: { step: number; lastId: string | null };
  /** Names the latest commit of each recent process, so that one whose reply was lost can be recognised. */
  marks?: string[];
  /** A process that keeps losing the head has asked the others to wait, for at most this long. */
  turn?: { writer: string; ms: number };
}
