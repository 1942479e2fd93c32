import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ValidationError } from 'yup';
import { asRole } from '../../../domain/account/records';
import type { Endpoint, Operation } from '../../../domain/operation';
import { endpointOf, isOperationName, OPERATIONS, type Reply } from '../../../domain/operations';
import { refuse, Refused } from '../../../domain/refusal';
import { HANDLERS } from '../handlers';
import { checkToken, type Caller } from './access';
import { checkRate } from './rateLimit';
import { isTooLarge } from './requestLimits';
import type { Services } from './services';

type AnyHandler = (input: unknown, caller: Caller | null, services: Services) => Promise<unknown>;

function validated(operation: Operation, input: unknown): unknown {
  try {
    return operation.input.validateSync(input, { strict: true });
  } catch (error) {
    return refuse('invalid_input', { field: (error instanceof ValidationError && error.path) || '' });
  }
}

async function route(
  endpoint: Endpoint,
  request: CallableRequest<unknown>,
  services: Services,
): Promise<unknown> {
  if (isTooLarge(endpoint, request.rawRequest)) refuse('too_large');
  const { operation: name, input }: { operation?: unknown; input?: unknown } = request.data ?? {};
  if (!isOperationName(name) || endpointOf(name) !== endpoint)
    refuse('invalid_input', { field: 'operation' });

  const caller = request.auth ? { userId: request.auth.uid, role: asRole(request.auth.token.role) } : null;
  await checkRate(caller, request.rawRequest);
  checkToken(caller, OPERATIONS[name].access);
  return (HANDLERS[name] as AnyHandler)(validated(OPERATIONS[name], input), caller, services);
}

/** The one way in: checks size, rate, token and input, runs the handler, and turns any failure into a code. */
export async function answer(
  endpoint: Endpoint,
  request: CallableRequest<unknown>,
  services: Services,
): Promise<Reply<unknown>> {
  try {
    return { ok: true, result: await route(endpoint, request, services), serverTime: services.clock() };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal, serverTime: services.clock() };
    logger.error(error);
    return { ok: false, refusal: { code: 'unavailable' }, serverTime: services.clock() };
  }
}
