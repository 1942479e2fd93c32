import type { Bar, Member } from '../../dev/harness';
import { place, serve } from '../../dev/harness/service';
import type { Sake } from '../../domain/catalogue/records';
import { journalOfGuest, notebookOfGuest } from '../../domain/journal/queries';
import { ratingIdOf } from '../../domain/journal/ratings';
import type { MenuItem } from '../../domain/menu/records';
import { DAY } from '../../domain/time';
import { recentJournal } from '../../functions/src/journal/pages';

type SakeRef = Pick<Sake, 'id'>;

export const UNTAPPD_EXPORT = `beer_name,brewery_name,beer_type,beer_abv,comment,venue_name,rating_score,created_at,global_rating_score
Hoshizora 45,Hoshi Shuzo,Sake - Junmai Daiginjo,16,"Pear, then rice",The Cellar,4.25,2024-03-01 20:12:00,3.9
Harbour Haze,Quay Brewing,IPA - New England,6.1,,,3.5,2024-03-02 18:00:00,3.7
Kawakaze Dry,Kawakaze Brewery,Sake - Honjozo,15,,,,2024-04-10 21:40:11,3.6
For Goodness Sake,Quay Brewing,Koji / Ginjo Beer,7,,,4,2024-05-05 17:00:00,3.5
`;

/** What a guest does to fill their journal, through the real operations, and ways to look at the result. */
export function journalOf(bar: Bar) {
  const ratingOf = (guest: Member, sake: SakeRef) => bar.db.get('ratings', ratingIdOf(guest.userId, sake.id));
  const rate = (guest: Member, sake: SakeRef, stars: number, text = '', editedAt = bar.now()) =>
    guest.call('saveRating', { sakeId: sake.id, stars, text, editedAt, acceptsTerms: true });

  return {
    ratingOf,
    rate,
    unrate: (guest: Member, sake: SakeRef, editedAt = bar.now()) =>
      guest.call('deleteRating', { sakeId: sake.id, editedAt }),
    scoreOf: async (sake: Sake) => (await bar.db.get('scores', sake.packId))?.sakes[sake.id],
    progressOf: async (guest: Member) => (await recentJournal(bar.db, guest.userId)).progress,
    historyOf: async ({ userId }: Member) =>
      (await bar.db.list(journalOfGuest({ userId }))).flatMap(({ entries }) => Object.values(entries)),
    ownEntriesOf: async ({ userId }: Member) =>
      (await bar.db.list(notebookOfGuest({ userId }))).flatMap(({ entries = {} }) =>
        Object.values(entries).flatMap((entry) => entry ?? []),
      ),
    reviewsOf: async (sake: SakeRef, reader: Member) =>
      (await reader.ok('sakeReviews', { sakeId: sake.id, order: 'newest', after: null })).reviews,

    /** Returns the review's public id. */
    async review(guest: Member, sake: SakeRef, stars: number, text: string) {
      await rate(guest, sake, stars, text);
      return (await ratingOf(guest, sake))!.reviewId!;
    },

    async serve(staff: Member, guest: Member, glasses: { item: MenuItem }[], qty = 1) {
      await bar.seat(guest);
      const order = await place(guest, ...glasses.map(({ item }): [MenuItem, number] => [item, qty]));
      return (await serve(staff, order)).id;
    },

    async daysAgo<Result>(days: number, act: () => Promise<Result>) {
      bar.setClock(bar.now() - days * DAY);
      const result = await act();
      bar.setClock(bar.now() + days * DAY);
      return result;
    },
  };
}

export type Journal = ReturnType<typeof journalOf>;
