import { createInstance } from 'i18next';
import type { Locale } from '../../domain/language';
import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';

const i18n = createInstance({
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
void i18n.init();

export const textsIn = (locale: Locale) => i18n.getFixedT(locale);
