import fc from 'fast-check';
import { applyEdit, DELETED, rescored, STAR_STEPS, type RatingChange } from '../../../domain/journal/ratings';
import type { Rating, Score } from '../../../domain/journal/records';
import { ratingSchema } from '../../../domain/journal/schemas';

const NOW = 1_000_000;
const SEEDED = { seed: 20270108, numRuns: 500 };

const starred = (stars: number): RatingChange => ({ stars, text: '', words: stars > 3 ? ['melon'] : [] });
const edit = (stored: Rating | undefined, content: RatingChange, editedAt: number) =>
  applyEdit(stored, { ...content, userId: 'aoi', sakeId: 'kawakaze', editedAt }, NOW);
const anyContent = fc.constantFrom(DELETED, ...STAR_STEPS.map(starred));

test('after hiding, unhiding, editing and deleting in any order, the average equals a recount of visible ratings', () => {
  const step = fc.record({
    guest: fc.nat(5),
    change: fc.oneof(anyContent, fc.record({ hidden: fc.boolean() })),
  });
  const holds = fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
    const ratings = new Map<number, Rating | undefined>();
    let score: Score | undefined;
    for (const [time, { guest, change }] of steps.entries()) {
      const before = ratings.get(guest);
      const after = 'hidden' in change ? before && { ...before, ...change } : edit(before, change, time);
      ratings.set(guest, after);
      score = rescored(score, before, after);
    }
    const visible = [...ratings.values()].flatMap((rating) =>
      rating && !rating.hidden && !rating.deleted ? rating.stars : [],
    );
    expect(rescored(score, undefined, undefined)).toEqual({
      revision: 0,
      words: { melon: visible.filter((stars) => stars > 3).length || undefined },
      ratingCount: visible.length,
      ratingAvg: visible.reduce((sum, stars) => sum + stars, 0) / Math.max(1, visible.length),
      spread: STAR_STEPS.map((step) => visible.filter((stars) => stars === step).length),
    });
  });
  fc.assert(holds, SEEDED);
});

test('whatever order edits and deletions arrive in, the one made last stands', () => {
  const edits = fc.uniqueArray(fc.record({ content: anyContent, at: fc.nat(NOW) }), {
    minLength: 1,
    selector: ({ at }) => at,
  });
  const holds = fc.property(edits, (arrivals) => {
    let stored: Rating | undefined;
    for (const { content, at } of arrivals) stored = edit(stored, content, at);
    const last = arrivals.reduce((a, b) => (a.at > b.at ? a : b));
    expect(stored).toMatchObject({ ...last.content, updatedAt: last.at });
  });
  fc.assert(holds, SEEDED);
});

test('a star changes only stars, whether it arrives before or after an earlier review', () => {
  const review: RatingChange = { stars: 3, text: 'Melon', words: ['crisp'] };
  const both = { ...review, stars: 5, updatedAt: 200 };
  expect(edit(edit(undefined, review, 100), { stars: 5 }, 200)).toMatchObject(both);
  expect(edit(edit(undefined, { stars: 5 }, 200), review, 100)).toMatchObject(both);
});

test('an edit keeps the date of creation, and a rating after a deletion starts anew', () => {
  const edited = edit(edit(undefined, starred(3), 100), starred(5), 200);
  expect(edited).toMatchObject({ createdAt: 100, updatedAt: 200 });
  expect(edit(edit(edited, DELETED, 300), starred(2), 400)).toMatchObject({ createdAt: 400, deleted: false });
});

test('a review may have 1,000 characters, counted as a person would', () => {
  expect(ratingSchema.isValidSync({ words: [], stars: 5, text: '𠮷'.repeat(1000) })).toBe(true);
  expect(ratingSchema.isValidSync({ words: [], stars: 5, text: 'a'.repeat(1001) })).toBe(false);
});

test.each([0, 3.5, 6])('%s stars is not a rating', (stars) => {
  expect(ratingSchema.isValidSync({ words: [], stars, text: '' })).toBe(false);
});
