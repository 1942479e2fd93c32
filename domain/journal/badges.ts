import { REGIONS } from '../catalogue/places';
import { STYLES } from '../catalogue/vocabulary';
import type { Instant } from '../time';
import type { BadgeDef, BadgeRule, Progress } from './records';

export const MAX_BADGES = 100;

/** No badge may ask for more regions or styles than there are. */
export const MAX_THRESHOLDS: Record<BadgeRule, number> = {
  distinct_sakes: 1000,
  reviews_written: 1000,
  visits: 1000,
  regions_tried: REGIONS.length,
  styles_tried: STYLES.length,
};

export const badgeCode = (rule: BadgeRule, threshold: number): string => `${rule}_${threshold}`;

export const countsOf = (progress: Progress): Record<BadgeRule, number> => ({
  distinct_sakes: progress.distinctSakes,
  reviews_written: progress.reviewsWritten,
  visits: progress.visitDays,
  regions_tried: progress.regions.length,
  styles_tried: progress.styles.length,
});

export function badgesDue(progress: Progress, badges: readonly BadgeDef[]): BadgeDef[] {
  const counts = countsOf(progress);
  const earned = new Set(progress.badges.map(({ badgeId }) => badgeId));
  return badges.filter(
    ({ id, rule, threshold, retired }) => !retired && !earned.has(id) && counts[rule] >= threshold,
  );
}

/** Only ever adds: a badge stays even when the count behind it falls. */
export function awardBadges(progress: Progress, badges: readonly BadgeDef[], now: Instant): Progress {
  const { userId } = progress;
  const awarded = badgesDue(progress, badges).map(({ id, titleJa, titleEn, rule, threshold }) => ({
    userId,
    badgeId: id,
    earnedAt: now,
    earnedAs: { titleJa, titleEn, rule, threshold },
  }));
  return { ...progress, badges: [...progress.badges, ...awarded] };
}
