import { fetched } from '../utils/chunks';
import type * as native from './chunks';

export const TEXTS: typeof native.TEXTS = {
  en: fetched(async () => (await import('./en')).en),
  ja: fetched(async () => (await import('./ja')).ja),
};
