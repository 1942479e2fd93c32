import type { BadgeDef } from '../../../domain/journal/records';
import type { Standing } from '../../../domain/journal/standings';
import { localised } from '../../../domain/language';
import { japanDate } from '../../../domain/time';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../utils/format';

export function useBadgeWords() {
  const { t, locale } = useTranslation();
  return {
    titleOf: (badge: BadgeDef) => localised(badge, 'title', locale),
    goalOf: ({ rule, threshold }: Pick<BadgeDef, 'rule' | 'threshold'>) =>
      t(`journal.badges.goals.${rule}`, { count: threshold }),
    /** The date it was earned, or how far along it is. */
    statusOf: ({ badge, count, earnedAt }: Standing) =>
      earnedAt === null ? `${count}/${badge.threshold}` : formatDate(japanDate(earnedAt), locale),
  };
}
