import { FEEDS, type Feed, type FeedName } from '../../../domain/feeds';
import { isTemporary } from '../../../domain/refusal';
import { SECOND } from '../../../domain/time';
import { firebase } from '../../api/firebase';
import type { RootState } from '../reducer';
import type { StoreAccess } from '../types';
import { selectOnline, serverNow } from './device';
import { selectEditionId } from './edition';
import { editSettled } from './outbox';
import { pollFeeds } from './poll';
import { selectLink } from './records';
import { askServer } from './requests';
import { watch } from './watch';

const RETRY_INTERVAL = 15 * SECOND;

const selectCanSend = (state: RootState): boolean => selectOnline(state) && selectEditionId(state) !== null;

/** Sends one account's queued edits for as long as that account is signed in. */
export function keepSendingEdits(store: StoreAccess, userId: string): () => void {
  const { dispatch, getState } = store;
  const inFlight = new Set<string>();
  let stopped = false;

  async function send(key: string): Promise<void> {
    const edit = getState().outbox.edits[key];
    if (!edit || stopped) return;
    const { source, fetch }: Feed = FEEDS[edit.feed];
    const outcome = edit.request
      ? await dispatch(askServer(edit.request.operation, edit.request.input))
      : await firebase().writeOwnDocument(
          source({ userId, now: serverNow(getState()) }).collection,
          edit.id,
          edit.listing ? firebase().fieldsOfListing(edit.listing) : edit.fields,
          edit.paths,
        );
    if (stopped || (!outcome.ok && (isTemporary(outcome.refusal) || outcome.refusal.code === 'signed_out')))
      return;

    // The stored record must be here before the edit stops covering it, or the old value would come back.
    // A listener on one document shows this phone's own write at once. A rating also moves its sake's average.
    const isHere = !edit.request && fetch === 'whole' && selectLink(getState(), edit.feed) === 'live';
    const changed: FeedName[] = edit.request ? [edit.feed, 'scores'] : [edit.feed];
    if (!(await dispatch(pollFeeds(isHere ? [] : changed))) || stopped) return;
    if (getState().outbox.edits[key] !== edit) return send(key);
    dispatch(editSettled({ key, refusal: outcome.ok ? null : outcome.refusal }));
  }

  function flush(): void {
    if (!selectCanSend(getState())) return;
    for (const key of Object.keys(getState().outbox.edits)) {
      if (inFlight.has(key)) continue;
      inFlight.add(key);
      void send(key).finally(() => inFlight.delete(key));
    }
  }

  const stops = [watch(store, (state) => state.outbox.edits, flush), watch(store, selectCanSend, flush)];
  const retrying = setInterval(flush, RETRY_INTERVAL);
  flush();

  return () => {
    stopped = true;
    clearInterval(retrying);
    stops.forEach((stop) => stop());
  };
}
