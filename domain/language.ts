export const LOCALES = ['ja', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** One thought in each language. Each is written for its own readers, so neither is a translation of the other. */
export type Words = Record<Locale, string>;

export type Bilingual<Field extends string> = Record<`${Field}Ja` | `${Field}En`, string>;

/** Reads `nameJa` or `nameEn` and the like. An empty translation falls back to the other language. */
export function localised<Field extends string>(
  record: Bilingual<Field>,
  field: Field,
  locale: Locale,
): string {
  const ja: string = record[`${field}Ja`];
  const en: string = record[`${field}En`];
  return locale === 'ja' ? ja || en : en || ja;
}
