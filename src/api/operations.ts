import { FORMAT } from '../../domain/format';
import { PATIENCE } from '../../domain/operation';
import {
  endpointOf,
  type InputOf,
  type OperationName,
  type Outcome,
  type Reply,
  type ResultOf,
} from '../../domain/operations';
import type { Instant } from '../../domain/time';
import { authTokens, connection } from './connection';
import { withDeadline } from './deadline';

/** Never throws, and hangs up when it gives up, so that a dead request takes no share of a slow connection. */
function attempt<Answer extends Outcome<unknown>>(
  patience: number,
  request: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer | Outcome<never>> {
  const line = new AbortController();
  const answer = request(line.signal).catch((): Outcome<never> => ({
    ok: false,
    refusal: { code: 'unavailable' },
  }));
  return withDeadline(answer, patience).finally(() => line.abort());
}

/** With `sentAt`, by the server's clock, a request that is held up on its way is not carried out after we gave up. */
export function sendRequest<Name extends OperationName>(
  operation: Name,
  input: InputOf<Name>,
  sentAt?: Instant,
): Promise<Reply<ResultOf<Name>> | Outcome<never>> {
  const endpoint = endpointOf(operation);
  return attempt(PATIENCE[endpoint], async (signal) => {
    const token = await authTokens()?.current();
    const response = await fetch(`${connection().functionsUrl}/${endpoint}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ data: { protocol: FORMAT, operation, input, sentAt } }),
      signal,
    });
    const { result } = (await response.json()) as { result?: Reply<ResultOf<Name>> };
    if (!result) throw new Error(`Not our server's reply: ${response.status}`);
    return result;
  });
}

/** The least that can be asked: no token, no preflight and no read. */
export async function serverAnswers(patience: number): Promise<boolean> {
  const outcome = await attempt(patience, async (signal) => {
    const { status } = await fetch(`${connection().functionsUrl}/api/pulse`, {
      method: 'HEAD',
      cache: 'no-store',
      signal,
    });
    return { ok: true, result: status };
  });
  return outcome.ok && outcome.result === 204;
}
