import { awardBadges } from '../../../domain/journal/badges';
import { noProgress } from '../../../domain/journal/progress';
import { BADGE_RULES, type BadgeDef } from '../../../domain/journal/records';
import { badgeSchema } from '../../../domain/journal/schemas';
import { latestFirst, nearestLocked, standingsOf, tierOf } from '../../../domain/journal/standings';
import { STARTER_BADGES } from '../../../domain/journal/starterBadges';

const form = {
  titleJa: '三銘柄',
  titleEn: 'Trio',
  rule: 'distinct_sakes',
  threshold: 3,
  retired: false,
} as const;
const badge = (id: string, changes: Partial<BadgeDef> = {}): BadgeDef => ({
  ...form,
  id,
  code: id,
  ...changes,
});
const tasted = (distinctSakes: number) => ({ ...noProgress('aoi'), distinctSakes });

test('a badge is awarded at its threshold, once, and keeps its first date', () => {
  const badges = [badge('trio')];
  expect(awardBadges(tasted(2), badges, 100).badges).toEqual([]);
  expect(awardBadges(awardBadges(tasted(3), badges, 100), badges, 200).badges).toMatchObject([
    { userId: 'aoi', badgeId: 'trio', earnedAt: 100 },
  ]);
});

test('a retired badge is neither awarded nor shown, except to those who earned it', () => {
  const retired = [badge('trio', { retired: true })];
  expect(awardBadges(tasted(3), retired, 100).badges).toEqual([]);
  expect(standingsOf(tasted(3), retired)).toEqual([]);
  expect(standingsOf(awardBadges(tasted(3), [badge('trio')], 100), retired)).toMatchObject([
    { earnedAt: 100 },
  ]);
});

test('the latest badge is the last earned, and the next is the one nearest its goal', () => {
  const badges = [
    badge('one', { threshold: 1 }),
    badge('trio'),
    badge('fifty', { threshold: 50 }),
    badge('ten', { threshold: 10 }),
  ];
  const progress = awardBadges({ ...awardBadges(tasted(1), badges, 100), distinctSakes: 7 }, badges, 200);
  const standings = standingsOf(progress, badges);
  expect(latestFirst(standings).map((standing) => standing.badge.id)).toEqual(['trio', 'one']);
  expect(nearestLocked(standings)).toMatchObject({ badge: { id: 'ten' }, count: 7 });
});

test('the starter set covers every rule with reachable goals and medals that all differ', () => {
  expect(new Set(STARTER_BADGES.map(({ rule }) => rule))).toEqual(new Set(BADGE_RULES));
  expect(STARTER_BADGES.filter(({ id, code, ...fields }) => !badgeSchema.isValidSync(fields))).toEqual([]);
  expect(new Set(STARTER_BADGES.map((starter) => starter.rule + tierOf(starter))).size).toBe(
    STARTER_BADGES.length,
  );
});

test.each([
  [{ titleJa: '' }, true],
  [{ titleEn: '' }, true],
  [{ titleJa: '', titleEn: ' ' }, false],
  [{ threshold: 0 }, false],
  [{ rule: 'styles_tried', threshold: 5 }, true],
  [{ rule: 'styles_tried', threshold: 6 }, false],
  [{ rule: 'regions_tried', threshold: 10 }, false],
])('a badge with %j is valid: %s', (changes, valid) => {
  expect(badgeSchema.isValidSync({ ...form, ...changes })).toBe(valid);
});
