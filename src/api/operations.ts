import { httpsCallableFromURL } from 'firebase/functions';
import { FORMAT } from '../../domain/format';
import type { Endpoint } from '../../domain/operation';
import {
  endpointOf,
  type InputOf,
  type OperationName,
  type Outcome,
  type Reply,
  type ResultOf,
} from '../../domain/operations';
import { MINUTE } from '../../domain/time';
import { client } from './client';
import { DEADLINE_MS, withDeadline } from './deadline';

const DEADLINES: Record<Endpoint, number> = { api: DEADLINE_MS, imports: 2 * MINUTE };

/** Never throws: a request that fails on the way comes back as a refusal too. */
export function sendRequest<Name extends OperationName>(
  operation: Name,
  input: InputOf<Name>,
): Promise<Reply<ResultOf<Name>> | Outcome<never>> {
  const { functions, functionsUrl } = client();
  const endpoint = endpointOf(operation);
  const post = httpsCallableFromURL<unknown, Reply<ResultOf<Name>>>(
    functions,
    `${functionsUrl}/${endpoint}`,
    {
      timeout: DEADLINES[endpoint],
    },
  );
  const reply = post({ protocol: FORMAT, operation, input }).then(
    ({ data }) => data,
    (): Outcome<never> => ({ ok: false, refusal: { code: 'unavailable' } }),
  );
  // The library's own timeout does not cover refreshing the ID token first.
  return withDeadline(reply, DEADLINES[endpoint]);
}
