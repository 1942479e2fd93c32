import { eachRecord } from '../eachRecord';

interface Place {
  stars: number;
  date: string;
  serial: number;
}
interface Review extends Place {
  id: string;
  sakeId: string;
  authorId: string;
  authorName: string;
  hidden: boolean;
  raisedBy?: string[];
}

const KEPT = { raisedBy: 50, packed: 20, marks: 500 };

const newestFirst = (a: Place, b: Place) => b.date.localeCompare(a.date) || b.serial - a.serial;
const placeOf = ({ stars, date, serial }: Place): Place => ({ stars, date, serial });

/** A review names those who raised a kanpai to it, and is copied to its sake's first page and its author's marks. */
export const packReviews = [
  eachRecord<{ userId: string; reviewId: string }>('kanpais', async ({ userId, reviewId }, { tx }) => {
    const review = (await tx.get('reviews', reviewId)) as Review | undefined;
    const raisedBy = [...(review?.raisedBy ?? []), userId].slice(0, KEPT.raisedBy);
    if (review) tx.set('reviews', reviewId, { ...review, raisedBy });
  }),

  eachRecord<Review>('reviews', async (old, { tx }) => {
    const review = { raisedBy: [], ...old, withdrawn: false, doubtfulWord: null };
    const { id, sakeId, authorId, authorName: name, hidden } = review;
    if (hidden) return review;
    const [pack, reviewer] = (await Promise.all([
      tx.get('reviewPacks', sakeId),
      tx.get('reviewers', authorId),
    ])) as [{ reviews: Review[] }?, { marks: Place[] }?];
    const reviews = [...(pack?.reviews ?? []), review].sort(newestFirst);
    const last = reviews.length > KEPT.packed && reviews[KEPT.packed - 1];
    tx.set('reviewPacks', sakeId, {
      reviews: reviews.slice(0, KEPT.packed),
      next: last ? placeOf(last) : null,
    });
    const marks = [...(reviewer?.marks ?? []), { ...placeOf(review), id, sakeId }].sort(newestFirst);
    tx.set('reviewers', authorId, { name, lineId: null, marks: marks.slice(0, KEPT.marks) });
    return review;
  }),
];
