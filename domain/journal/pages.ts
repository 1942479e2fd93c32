import { noProgress } from './progress';
import type { JournalPage, NotebookPage, OpenPage } from './records';

// Firestore bills by the document, so a guest's records reach their phone in pages.

/** This many items, with every text at its limit, still fit a document. The rules allow more, for two phones at once. */
export const PAGE_SIZE = 100;
const NOTEBOOK_PAGES = 100;
export const NOTEBOOK_SIZE = NOTEBOOK_PAGES * PAGE_SIZE;

export const pageIdOf = (userId: string, number: number): string => `${userId}_${number}`;

const isFull = (...groups: object[]): boolean =>
  groups.flatMap((items) => Object.keys(items)).length >= PAGE_SIZE;

export const firstPage = (userId: string): OpenPage => ({
  userId,
  number: 1,
  entries: {},
  ratings: {},
  progress: noProgress(userId),
});

/** What to store for the open page, by id: itself, or once it is full, its closed copy and an empty successor. */
export function pagesToStore(open: OpenPage): Record<string, JournalPage> {
  const { userId, number, entries, ratings, progress } = open;
  if (!isFull(entries, ratings)) return { [userId]: open };
  return {
    [pageIdOf(userId, number)]: { ...open, progress: null },
    [userId]: { ...firstPage(userId), number: number + 1, progress },
  };
}

export const notebookPageIds = (userId: string): string[] =>
  Array.from({ length: NOTEBOOK_PAGES }, (_, number) => (number === 0 ? userId : pageIdOf(userId, number)));

/** The id of the first page that holds an item, or else of one with room for it. Null once the notebook is full. */
export function notebookPageFor(
  userId: string,
  pages: Readonly<Record<string, NotebookPage>>,
  itemId: string,
): string | null {
  const groupsOn = (id: string) => [pages[id]?.entries ?? {}, pages[id]?.notes ?? {}];
  const holder = Object.keys(pages)
    .sort()
    .find((id) => groupsOn(id).some((items) => itemId in items));
  if (holder) return holder;
  const hasRoom = (id: string) => !isFull(...groupsOn(id));
  const ids = notebookPageIds(userId);
  // Pages fill in order, so those before the last are counted only when all the rest are full.
  return ids.slice(Math.max(0, Object.keys(pages).length - 1)).find(hasRoom) ?? ids.find(hasRoom) ?? null;
}
