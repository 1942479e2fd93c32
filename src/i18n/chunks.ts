// Hermes has no Intl.PluralRules, without which i18next prints raw keys for plurals.
import 'intl-pluralrules';
import type { Locale } from '../../domain/language';
import { builtIn, type Chunk } from '../utils/chunks';
import { en } from './en';
import { ja } from './ja';

export const TEXTS: Record<Locale, Chunk<object>> = { en: builtIn(() => en), ja: builtIn(() => ja) };
