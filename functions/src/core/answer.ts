import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ValidationError } from 'yup';
import { FORMAT } from '../../../domain/format';
import { PATIENCE, type Endpoint, type Operation } from '../../../domain/operation';
import { endpointOf, isOperationName, OPERATIONS, type Reply } from '../../../domain/operations';
import { refuse, Refused } from '../../../domain/refusal';
import { SECOND } from '../../../domain/time';
import type { Database } from '../database';
import { HANDLERS } from '../handlers';
import { checkToken, type Caller } from './access';
import { checkRate } from './rateLimit';
import type { Services } from './services';
import { callerOf } from './tokens';

/** Room for a shrunken label photo, and for a 5 MB spreadsheet in base64. */
const MAX_REQUEST_BYTES: Record<Endpoint, number> = { api: 1_000_000, imports: 8_000_000 };

/** Less than a phone waits, so that it is told why. */
const UPGRADE_PATIENCE = 8 * SECOND;

/** Left of a phone's patience for the commit, and for the reply to reach it. */
const TIME_TO_REPLY = 3 * SECOND;

interface RequestBody {
  data?: { protocol?: unknown; operation?: unknown; input?: unknown; sentAt?: unknown } | null;
}

type AnyHandler = (input: unknown, caller: Caller | null, services: Services) => Promise<unknown>;

/** A build sends the format that it knows; 1.0.0 sends none. One ahead of the server has only to wait for it. */
function checkProtocol(protocol: unknown): void {
  if (typeof protocol !== 'number' || protocol < FORMAT) refuse('update_required');
  if (protocol > FORMAT) refuse('upgrading');
}

function validated(operation: Operation, input: unknown): unknown {
  try {
    return operation.input.validateSync(input, { strict: true });
  } catch (error) {
    return refuse('invalid_input', { field: (error instanceof ValidationError && error.path) || '' });
  }
}

/** A request can be held up on its way for longer than its phone waits, so it says when it left, by our clock. */
function deadlineOf(endpoint: Endpoint, sentAt: unknown, { clock }: Services): number {
  const travelled = typeof sentAt === 'number' ? Math.max(0, clock() - sentAt) : 0;
  const left = PATIENCE[endpoint] - TIME_TO_REPLY - travelled;
  return left > 0 ? Date.now() + left : refuse('timeout');
}

/** Work that its caller has given up on is never started. Work of several commits, once started, is finished. */
function startingBy(deadline: number, db: Database): Database {
  let started = false;
  return {
    ...db,
    atomically: (work) => db.atomically(work, started ? Infinity : deadline).finally(() => (started = true)),
  };
}

async function route(endpoint: Endpoint, request: Request, services: Services): Promise<unknown> {
  if (request.method !== 'POST' || !request.is('json')) refuse('invalid_input', { field: '' });
  if (request.rawBody.length > MAX_REQUEST_BYTES[endpoint]) refuse('too_large');
  const { protocol, operation: name, input, sentAt } = (request.body as RequestBody).data ?? {};
  checkProtocol(protocol);
  if (!isOperationName(name) || endpointOf(name) !== endpoint)
    refuse('invalid_input', { field: 'operation' });
  const db = startingBy(deadlineOf(endpoint, sentAt, services), services.db);

  const caller = await callerOf(services.auth, request.get('authorization'));
  await checkRate(caller, request);
  checkToken(caller, OPERATIONS[name].access);
  await db.upgrade(UPGRADE_PATIENCE);
  return (HANDLERS[name] as AnyHandler)(validated(OPERATIONS[name], input), caller, { ...services, db });
}

/** The one way in: checks size, protocol, rate, token and input, runs the handler, and turns any failure into a code. */
export async function answer(
  endpoint: Endpoint,
  request: Request,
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
