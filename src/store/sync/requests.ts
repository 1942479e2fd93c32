import type { InputOf, OperationName, Outcome, ResultOf } from '../../../domain/operations';
import { authTokens } from '../../api/connection';
import { sendRequest } from '../../api/operations';
import type { AppThunk } from '../types';
import { buildRefused, clockMeasured, selectClockOffset, selectOnline, serverHeard } from './device';

export const askServer =
  <Name extends OperationName>(
    name: Name,
    input: InputOf<Name>,
  ): AppThunk<Promise<Outcome<ResultOf<Name>>>> =>
  async (dispatch, getState) => {
    if (!selectOnline(getState())) return { ok: false, refusal: { code: 'offline' } };
    const sentAt = Date.now();
    const offset = selectClockOffset(getState());
    const reply = await sendRequest(name, input, sentAt + offset);
    if ('serverTime' in reply) {
      dispatch(serverHeard());
      dispatch(clockMeasured({ least: reply.serverTime - Date.now(), most: reply.serverTime - sentAt }));
      // It only looked too old to carry out, by a clock that has just been corrected.
      if (!reply.ok && reply.refusal.code === 'timeout' && selectClockOffset(getState()) > offset)
        return dispatch(askServer(name, input));
    }
    // Another phone may have deleted the account or changed its password; renewing then signs this one out.
    if (!reply.ok && ['no_profile', 'signed_out'].includes(reply.refusal.code)) void authTokens()?.renew();
    if (!reply.ok && reply.refusal.code === 'update_required') dispatch(buildRefused());
    return reply;
  };
