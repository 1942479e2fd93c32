import { NOTEBOOK_SIZE, notebookPageFor } from '../../../domain/journal/pages';
import type { NotebookPage, OwnEntry } from '../../../domain/journal/records';
import type { Refusal } from '../../../domain/refusal';
import { selectUserId } from '../account/session';
import type { RootState } from '../reducer';
import { editQueued, selectWaitingEdit } from '../sync/outbox';
import { itemsOf } from '../sync/records';
import type { AppThunk } from '../types';

export const selectNotes = itemsOf('notebook', 'notes');
export const selectOwnEntries = itemsOf('notebook', 'entries');

const selectWaitingEntry = (state: RootState, entryId: string) =>
  selectWaitingEdit(state, 'notebook', `entries/${entryId}`);

export const selectEntryIsWaiting = (state: RootState, entryId: string): boolean =>
  selectWaitingEntry(state, entryId) !== undefined;

const writeItem =
  (
    group: 'entries' | 'notes',
    itemId: string,
    value: OwnEntry | string | null,
    paths?: string[],
  ): AppThunk<Refusal | null> =>
  (dispatch, getState) => {
    const { feeds, outbox } = getState();
    const userId = selectUserId(getState());
    if (!userId) return { code: 'signed_out' };

    // Unsent items take up room too.
    const pages = { ...feeds.notebook.records } as Record<string, NotebookPage>;
    for (const { feed, id, fields } of Object.values(outbox.edits)) {
      if (feed !== 'notebook') continue;
      const { entries, notes } = fields as NotebookPage;
      pages[id] = {
        userId,
        entries: { ...pages[id]?.entries, ...entries },
        notes: { ...pages[id]?.notes, ...notes },
      };
    }
    const id = notebookPageFor(userId, pages, itemId);
    if (id === null) return { code: 'notebook_full', details: { limit: NOTEBOOK_SIZE } };

    const fields = { userId, [group]: { [itemId]: value }, lastWritten: itemId };
    dispatch(editQueued({ feed: 'notebook', id, item: `${group}/${itemId}`, fields, paths }));
    return null;
  };

/** An empty text removes the note. */
export const writeNote = (entryId: string, text: string) => writeItem('notes', entryId, text);

/** Null deletes the entry. */
export const writeOwnEntry = (entryId: string, entry: OwnEntry | null) =>
  writeItem('entries', entryId, entry);

/** Sends only the change, with any that is still waiting. An entry that has never been sent goes whole. */
export const changeOwnEntry =
  (entryId: string, entry: OwnEntry, change: Partial<OwnEntry>): AppThunk<Refusal | null> =>
  (dispatch, getState) => {
    const { paths } = selectWaitingEntry(getState(), entryId) ?? { paths: ['lastWritten'] };
    const changed = Object.keys(change).map((field) => `entries.${entryId}.${field}`);
    return dispatch(writeItem('entries', entryId, { ...entry, ...change }, paths?.concat(changed)));
  };
