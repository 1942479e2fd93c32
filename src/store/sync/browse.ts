import { AppState } from 'react-native';
import type { CataloguePack } from '../../../domain/catalogue/records';
import { CURRENT } from '../../../domain/collections';
import type { FeedName } from '../../../domain/feeds';
import type { Outcome } from '../../../domain/operations';
import { SECOND } from '../../../domain/time';
import { selectRole } from '../account/session';
import type { AppThunk, StoreAccess } from '../types';
import { selectOnline } from './device';
import { feedsDelivered, pollFailed } from './feeds';
import { askServer } from './requests';
import { watch } from './watch';

// A visitor has no listeners. The server's excerpts fill the same feeds, so that the same screens read them.

const BROWSE_INTERVAL = 30 * SECOND;
const MENU_PACK = 'on the menu';
const BROWSED: FeedName[] = ['settings', 'menu', 'catalogue', 'scores'];

type TaggedPack = CataloguePack & { tag: string };

const deliver =
  (feeds: Partial<Record<FeedName, Record<string, object>>>): AppThunk =>
  (dispatch, getState) => {
    // They may have signed in meanwhile, and an excerpt must never be stored as the whole catalogue.
    if (selectRole(getState())) return;
    const deliveries = BROWSED.flatMap((feed) =>
      feeds[feed] ? { feed, records: feeds[feed], cursor: 0 } : [],
    );
    dispatch(feedsDelivered({ deliveries, link: 'polling' }));
  };

/** False if it could not. */
export const browseMenu = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const held = getState().feeds.catalogue.records[MENU_PACK] as TaggedPack | undefined;
  const outcome = await dispatch(askServer('browseMenu', { heldTag: held?.tag ?? '' }));
  if (outcome.ok) {
    const { settings, menu, scores, pack, tag } = outcome.result;
    dispatch(
      deliver({
        settings: { [CURRENT]: settings },
        menu: { [CURRENT]: menu },
        catalogue: { [MENU_PACK]: { ...(pack ?? held), tag } },
        scores: { [MENU_PACK]: scores },
      }),
    );
  } else if (!selectRole(getState())) dispatch(pollFailed(BROWSED));
  return outcome.ok;
};

/** Fetches one sake that is not on the menu, by its id or QR token. */
export const browseSake =
  (key: string): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('browseSake', { key }));
    const packId = `for ${key}`;
    if (outcome.ok)
      dispatch(
        deliver({
          catalogue: { [packId]: outcome.result.pack },
          scores: { [packId]: outcome.result.scores },
        }),
      );
    return outcome;
  };

export function keepBrowsing(store: StoreAccess): () => void {
  const refresh = () => {
    if (AppState.currentState !== 'background') void store.dispatch(browseMenu());
  };
  const timer = setInterval(refresh, BROWSE_INTERVAL);
  const foreground = AppState.addEventListener('change', refresh);
  const stopWatching = watch(store, selectOnline, refresh);
  refresh();
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopWatching();
  };
}
