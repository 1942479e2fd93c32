// Hermes has no Intl.PluralRules, without which i18next prints raw keys for plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Locale } from '../../domain/language';
import { setPageLanguage } from '../device/pageLanguage';
import { deviceLocale } from './deviceLocale';
import { en } from './en';
import { ja } from './ja';

export const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);

void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: deviceLocale(),
  initAsync: false,
  // React Native shows text as text; whatever builds HTML escapes it there.
  interpolation: { escapeValue: false },
});

export const useLocale = (): Locale => (useTranslation().i18n.language === 'ja' ? 'ja' : 'en');
