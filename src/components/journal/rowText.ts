import type { TFunction } from 'i18next';
import type { JournalRow } from '../../../domain/journal/rows';
import { japanTime } from '../../../domain/time';
import { joinFacts } from '../../utils/format';

/** How the guest came by a sake: the serving and its time, or where they had it. */
export function describeRow({ type, own, listed, serving, at }: JournalRow, t: TFunction): string {
  if (own) return joinFacts(!listed && own.brewery, own.place) || t('journal.history.ownEntry');
  if (type === 'rated') return t('journal.history.onlyRated');
  const what = serving
    ? `${t('common.ml', { ml: serving.servingMl })}${serving.qty > 1 ? ` × ${serving.qty}` : ''}`
    : t('journal.history.views.scanned');
  return joinFacts(what, japanTime(at));
}
