import type { Instant } from '../time';
import { countsOf } from './badges';
import type { BadgeDef, BadgeRule, Progress } from './records';

/** Where one guest stands with one badge. */
export interface Standing {
  badge: BadgeDef;
  /** Never more than the badge's threshold. */
  count: number;
  earnedAt: Instant | null;
}

const TIER_STEPS: Record<BadgeRule, number[]> = {
  distinct_sakes: [10, 30, 100],
  reviews_written: [5, 20, 50],
  visits: [5, 12, 50],
  regions_tried: [5, 8, 9],
  styles_tried: [4, 5],
};

/** A medal's metal follows from its goal alone, so adding a badge never changes the look of another. */
export const tierOf = ({ rule, threshold }: Pick<BadgeDef, 'rule' | 'threshold'>): number =>
  TIER_STEPS[rule].filter((step) => threshold >= step).length;

/** A retired badge is shown only to those who earned it, and one whose goal has changed since, as they earned it. */
export function standingsOf(progress: Progress, badges: readonly BadgeDef[]): Standing[] {
  const counts = countsOf(progress);
  const earned = new Map(progress.badges.map((each) => [each.badgeId, each]));
  return badges
    .filter(({ id, retired }) => !retired || earned.has(id))
    .map((current) => {
      const { earnedAs = current, earnedAt = null } = earned.get(current.id) ?? {};
      const sameGoal = earnedAs.rule === current.rule && earnedAs.threshold === current.threshold;
      const badge = sameGoal ? current : { ...current, ...earnedAs };
      return { badge, count: Math.min(counts[badge.rule], badge.threshold), earnedAt };
    });
}

export const latestFirst = (standings: readonly Standing[]): Standing[] =>
  standings.filter(({ earnedAt }) => earnedAt !== null).sort((a, b) => (b.earnedAt ?? 0) - (a.earnedAt ?? 0));

export const nearestLocked = (standings: readonly Standing[]): Standing | undefined =>
  standings
    .filter(({ earnedAt }) => earnedAt === null)
    .sort((a, b) => b.count / b.badge.threshold - a.count / a.badge.threshold)
    .at(0);
