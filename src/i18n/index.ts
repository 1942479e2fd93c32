import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { LOCALES, type Locale } from '../../domain/language';
import { setPageLanguage } from '../device/pageLanguage';
import { whenLoaded } from '../utils/chunks';
import { TEXTS } from './chunks';
import { deviceLocale } from './deviceLocale';

export const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);

void i18n.init({
  resources: Object.fromEntries(
    LOCALES.map((locale) => [locale, { translation: TEXTS[locale].held() ?? {} }]),
  ),
  lng: deviceLocale(),
  initAsync: false,
  // React Native shows text as text; whatever builds HTML escapes it there.
  interpolation: { escapeValue: false },
});

let wanted: Locale;

/** A browser may have to fetch the words first, and keeps its present language until then. */
export async function speak(locale: Locale): Promise<void> {
  wanted = locale;
  if (!TEXTS[locale].held()) i18n.addResourceBundle(locale, 'translation', await whenLoaded(TEXTS[locale]));
  if (locale === wanted) await i18n.changeLanguage(locale);
}

function onLanguageChanged(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

const spokenLocale = (): Locale => (i18n.language === 'ja' ? 'ja' : 'en');

/** Not through `useTranslation`, which copies the whole of `i18n` for each part that calls it. */
export const useLocale = (): Locale => useSyncExternalStore(onLanguageChanged, spokenLocale);
