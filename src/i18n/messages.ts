import type { TFunction } from 'i18next';
import type { Refusal, RefusalCode } from '../../domain/refusal';
import { en } from './en';

// The one place where codes become words.

type Texts = typeof en;
type WordedCode = {
  [Area in keyof Texts]: Texts[Area] extends { refusals: infer Words } ? keyof Words : never;
}[keyof Texts];

/** Stops compiling when a refusal has no words in any area's `refusals`. */
const worded = (code: RefusalCode): WordedCode => code;

const KEY_OF_CODE = new Map(
  Object.entries(en).flatMap(([area, texts]) =>
    Object.keys('refusals' in texts ? texts.refusals : {}).map(
      (code) => [code, `${area}.refusals.${code}`] as const,
    ),
  ),
);

export function refusalText(t: TFunction, { code, details }: Refusal): string {
  // A newer server may send a code that this version of the app has never heard of.
  const defaultValue = t('common.refusals.unavailable');
  return t(KEY_OF_CODE.get(worded(code)) ?? code, { ...details, defaultValue });
}

/** A schema's message is a translation key, perhaps with a limit after a colon. */
export function problemText(t: TFunction, message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  const [key = '', limit] = message.split(':');
  return t(key, { limit, defaultValue: t('common.problems.invalid') });
}
