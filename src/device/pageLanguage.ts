import type { Locale } from '../../domain/language';

/** Only a browser has a page, whose language picks the screen reader's voice and the line breaks. */
export const setPageLanguage: (locale: Locale) => void = () => {};
