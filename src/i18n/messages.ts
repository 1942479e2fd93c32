import type { TFunction } from 'i18next';
import type { Refusal, RefusalCode } from '../../domain/refusal';
import type { en } from './en';

// The one place where codes become words.

const AREAS = [
  'common',
  'account',
  'catalogue',
  'community',
  'journal',
  'menu',
  'notices',
  'orders',
  'till',
  'visits',
] as const;

type Area = (typeof AREAS)[number];
type WordedCode = { [Name in Area]: keyof (typeof en)[Name]['refusals'] }[Area];

/** Stops compiling when a refusal has no words in the `refusals` of any of these areas. */
const worded = (code: RefusalCode): WordedCode => code;

export function refusalText(t: TFunction, { code, details }: Refusal): string {
  // A newer server may send a code that this version of the app has never heard of.
  const defaultValue = t('common.refusals.unavailable');
  const keys = AREAS.map((area): string => `${area}.refusals.${worded(code)}`);
  return t(keys, { ...details, defaultValue });
}

/** A schema's message is a translation key, perhaps with a limit after a colon. */
export function problemText(t: TFunction, message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  const [key = '', limit] = message.split(':');
  return t(key, { limit, defaultValue: t('common.problems.invalid') });
}
