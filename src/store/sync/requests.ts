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
    // Another phone may have deleted the account or changed its password; renewing then signs this one out.
    if (!reply.ok && ['no_profile', 'signed_out'].includes(reply.refusal.code)) void renewIdentity();
    if (!reply.ok && reply.refusal.code === 'update_required') dispatch(buildRefused());
    return reply;
  };
