import type { Migration } from '../types';

interface Edit {
  feed: string;
  id: string;
  fields: { sakeId?: string; text?: string; updatedAt?: number };
}

interface Before {
  learn?: { finished?: string[]; finderAnswers?: object | null };
  outbox?: { edits?: Record<string, Edit> };
}

type Queued = [key: string, edit: object];

/** A rating, a scan and a note are each an item on a page now. */
function paged([key, edit]: [string, Edit], userId: string): Queued {
  const asItem = (feed: string, group: string, itemId: string, value: unknown): Queued => {
    const item = `${group}/${itemId}`;
    const fields = {
      userId,
      [group]: { [itemId]: value },
      ...(feed === 'notebook' && { lastWritten: itemId }),
    };
    return [`${feed}/${item}`, { ...edit, waitsFor: undefined, feed, id: userId, item, fields }];
  };
  const { sakeId = '', text, updatedAt: at } = edit.fields;
  if (edit.feed === 'history') return asItem('journal', 'entries', edit.id, edit.fields);
  if (edit.feed === 'notes') return asItem('notebook', 'notes', edit.id, text);
  if (edit.feed !== 'ratings') return [key, edit];
  const partsUpdatedAt = { stars: at, text: at, words: at };
  return asItem('journal', 'ratings', sakeId, { ...edit.fields, words: [], page: null, partsUpdatedAt });
}

/** Queued edits follow their records into pages. Lessons and taste answers leave the phone, for the account. */
export const followTheAccount: Migration = ({ learn = {}, outbox, ...others }: Before, userId) => {
  const { finished = [], finderAnswers } = learn;
  const toLists = { feed: 'lists', id: userId, fields: {} };
  const edits = Object.entries(outbox?.edits ?? {}).map((queued) => paged(queued, userId));
  for (const itemId of finished) {
    const listing = { list: 'finishedLessons', itemId, listed: true };
    edits.push([`lists/finishedLessons/${itemId}`, { ...toLists, listing }]);
  }
  if (finderAnswers) edits.push([`lists/${userId}`, { ...toLists, fields: { finderAnswers } }]);
  return { ...others, outbox: { refusals: [], ...outbox, edits: Object.fromEntries(edits) } };
};
