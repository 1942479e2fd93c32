import { createInstance } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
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

const Spoken = createContext({ t: i18n.t, locale: deviceLocale() });

/** The library's hook copies the whole of `i18n` for each part that calls it, so it is called once, for all of them. */
export function TranslationProvider({ children }: { children: ReactNode }) {
  const { t } = useI18next(undefined, { i18n });
  const locale: Locale = i18n.language === 'ja' ? 'ja' : 'en';
  return <Spoken value={useMemo(() => ({ t, locale }), [t, locale])}>{children}</Spoken>;
}

export const useTranslation = () => use(Spoken);

export const useLocale = (): Locale => use(Spoken).locale;
