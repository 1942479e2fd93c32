import type { PersonalLists } from '../../domain/journal/records';
import { onlyRecordOf } from './feeds/selectors';
import { editQueued } from './outbox/slice';
import type { RootState } from './reducer';
import { selectUserId } from './session';
import type { AppThunk } from './types';

type ListName = keyof PersonalLists;

const selectLists = onlyRecordOf('lists');
const NOTHING: readonly string[] = [];

export const selectList = (state: RootState, list: ListName): readonly string[] =>
  selectLists(state)?.[list] ?? NOTHING;

/** Adds an id to the front of one of the guest's own lists, or takes it off. */
export const setListed =
  (list: ListName, id: string, listed: boolean): AppThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    // The whole list is written, so one that has not arrived yet must not be replaced.
    if (!userId || !getState().feeds.lists.loaded) return;
    const others = selectList(getState(), list).filter((other) => other !== id);
    dispatch(
      editQueued({ feed: 'lists', id: userId, fields: { [list]: listed ? [id, ...others] : others } }),
    );
  };
