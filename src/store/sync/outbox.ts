import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedName, FeedRecord } from '../../../domain/feeds';
import type { Listing } from '../../../domain/journal/records';
import type { OperationRequest } from '../../../domain/operations';
import type { Refusal } from '../../../domain/refusal';

/** By default, an edit's `fields` are written to the owner's own document. */
interface Sending {
  /** The server makes the change instead. */
  request?: OperationRequest;
  /** One id of a list is written instead. */
  listing?: Listing;
  /** The one item of a page that the fields hold. It is queued apart from the page's others. */
  item?: string;
  /** Only these paths of the fields are written, since another phone may have changed the rest. */
  paths?: string[];
}

/** A change to one record that shows at once, survives a restart and is sent when it can be. */
type Edit = Sending &
  { [Name in FeedName]: { feed: Name; id: string; fields: Partial<FeedRecord<Name>> } }[FeedName];

interface QueuedEdit extends Sending {
  feed: FeedName;
  id: string;
  fields: object;
}

interface OutboxState {
  edits: Record<string, QueuedEdit>;
  /** Edits that the server turned down, until the guest has been told. */
  refusals: Refusal[];
}

const initialState: OutboxState = { edits: {}, refusals: [] };

const keyOf = (feed: FeedName, id: string): string => `${feed}/${id}`;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    editQueued(state, { payload: edit }: PayloadAction<Edit>) {
      const { feed, id, listing, item = id } = edit;
      const key = keyOf(feed, listing ? `${listing.list}/${listing.itemId}` : item);
      state.edits[key] = { ...edit, fields: { ...state.edits[key]?.fields, ...edit.fields } };
    },
    editSettled(state, { payload }: PayloadAction<{ key: string; refusal: Refusal | null }>) {
      delete state.edits[payload.key];
      if (payload.refusal) state.refusals.push(payload.refusal);
    },
    refusalShown(state) {
      state.refusals.shift();
    },
  },
  selectors: {
    selectWaitingEdit: (state, feed: FeedName, item: string) => state.edits[keyOf(feed, item)],
    selectEditRefusal: (state) => state.refusals.at(0),
  },
});

export const { editQueued, editSettled, refusalShown } = outboxSlice.actions;
export const { selectWaitingEdit, selectEditRefusal } = outboxSlice.selectors;
