import { findBestLanguageTag } from 'react-native-localize';
import { LOCALES, type Locale } from '../../domain/language';

export const deviceLocale = (): Locale => findBestLanguageTag(LOCALES)?.languageTag ?? 'en';
