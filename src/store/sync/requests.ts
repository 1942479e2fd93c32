import type { InputOf, OperationName, Outcome, ResultOf } from '../../../domain/operations';
import { renewIdentity } from '../../api/identity';
import { sendRequest } from '../../api/operations';
import type { AppThunk } from '../types';
import { buildRefused, clockMeasured, selectOnline } from './device';

export const askServer =
  <Name extends OperationName>(
    name: Name,
    input: InputOf<Name>,
  ): AppThunk<Promise<Outcome<ResultOf<Name>>>> =>
  async (dispatch, getState) => {
    if (!selectOnline(getState())) return { ok: false, refusal: { code: 'offline' } };
    const sentAt = Date.now();
    const reply = await sendRequest(name, input);
    if ('serverTime' in reply)
      dispatch(clockMeasured({ least: reply.serverTime - Date.now(), most: reply.serverTime - sentAt }));
    // The account may have been deleted on another phone; renewing then signs this one out.
    if (!reply.ok && reply.refusal.code === 'no_profile') void renewIdentity();
    if (!reply.ok && reply.refusal.code === 'update_required') dispatch(buildRefused());
    return reply;
  };
