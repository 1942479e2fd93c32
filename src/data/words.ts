import type { Locale } from '../../domain/language';

/** One thought in each language. Each is written for its own readers, so neither is a translation of the other. */
export type Words = Record<Locale, string>;
