import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { FORMAT } from '../../domain/format';
import {
  endpointOf,
  type InputOf,
  type OperationName,
  type Outcome,
  type Reply,
  type ResultOf,
} from '../../domain/operations';
import type { Instant } from '../../domain/time';

export interface TestCaller {
  call<Name extends OperationName>(name: Name, input: InputOf<Name>): Promise<Outcome<ResultOf<Name>>>;
  /** The result, or an error if the call is refused. */
  ok<Name extends OperationName>(name: Name, input: InputOf<Name>): Promise<ResultOf<Name>>;
}

export interface Route {
  url: string;
  headers: Record<string, string>;
  /** By the bar's clock. */
  sentAt: Instant;
}

/** Speaks the callable protocol over plain HTTP, which costs a benchmark's client far less than `fetch`. */
export function postCallable(url: string, headers: Route['headers'], body: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const options = { method: 'POST', headers: { 'content-type': 'application/json', ...headers } };
    request(url, options, (response) => resolve(json(response)))
      .on('error', reject)
      .end(body);
  });
}

export function callerWith(route: () => Route, idToken?: string): TestCaller {
  async function call<Name extends OperationName>(
    operation: Name,
    input: InputOf<Name>,
  ): Promise<Outcome<ResultOf<Name>>> {
    const { url, headers, sentAt } = route();
    const signed = idToken ? { ...headers, authorization: `Bearer ${idToken}` } : headers;
    const answer = await postCallable(
      `${url}/${endpointOf(operation)}`,
      signed,
      JSON.stringify({ data: { protocol: FORMAT, operation, input, sentAt } }),
    );
    const { result: reply } = answer as { result?: Reply<ResultOf<Name>> };
    if (!reply) throw new Error(`${operation} failed: ${JSON.stringify(answer)}`);
    const { serverTime, ...outcome } = reply;
    return outcome;
  }
  return {
    call,
    async ok(operation, input) {
      const outcome = await call(operation, input);
      if (!outcome.ok) throw new Error(`${operation} was refused: ${JSON.stringify(outcome.refusal)}`);
      return outcome.result;
    },
  };
}
