import type { Locale } from '../../../domain/language';

/** Each in its own language, so that someone who cannot read the present one still finds theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = { ja: '日本語', en: 'English' };

export const GREETINGS: Record<Locale, string> = { ja: 'いらっしゃいませ', en: 'Welcome, come on in' };
