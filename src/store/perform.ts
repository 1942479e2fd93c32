import type { InputOf, OperationName, Outcome, ResultOf } from '../../domain/operations';
import { call } from './call';
import { pollFeeds } from './feeds/poll';
import type { AppThunk } from './types';

/** Calls an operation that changes something. If listeners are down, its effect is fetched without waiting a turn. */
export const perform =
  <Name extends OperationName>(
    name: Name,
    input: InputOf<Name>,
  ): AppThunk<Promise<Outcome<ResultOf<Name>>>> =>
  async (dispatch) => {
    const outcome = await dispatch(call(name, input));
    void dispatch(pollFeeds());
    return outcome;
  };
