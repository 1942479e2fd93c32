import {
  OPERATIONS,
  type AccessOf,
  type InputOf,
  type OperationName,
  type ResultOf,
} from '../../../domain/operations';
import type { Instant } from '../../../domain/time';
import type { Database, Transaction } from '../database';
import { guardedBy } from '../database/guard';
import { checkRecord, type Caller } from './access';
import type { Services } from './services';

type CallerOf<Name extends OperationName> = AccessOf<Name> extends 'anyone' ? Caller | null : Caller;

type Handler<Name extends OperationName> = (
  input: InputOf<Name>,
  caller: CallerOf<Name>,
  services: Services,
) => Promise<ResultOf<Name>>;

export type HandlerTable = { [Name in OperationName]: Handler<Name> };

interface Context<Name extends OperationName> {
  caller: CallerOf<Name>;
  now: Instant;
}

/**
 * An action that reads, decides and commits once. It may run more than once, so anything that reaches outside
 * the transaction belongs in `tx.afterCommit`.
 */
export function atomic<Name extends OperationName>(
  name: Name,
  decide: (
    input: InputOf<Name>,
    context: Context<Name> & { tx: Transaction; services: Services },
  ) => Promise<ResultOf<Name>> | ResultOf<Name>,
): Handler<Name> {
  return (input, caller, services) =>
    services.db.atomically((tx) =>
      guardedBy(checkRecord(tx, caller, OPERATIONS[name].access), () =>
        decide(input, { tx, caller, services, now: services.clock() }),
      ),
    );
}

/** An action that only reads, or that has steps outside Firestore. It runs once. */
export function procedure<Name extends OperationName>(
  name: Name,
  run: (input: InputOf<Name>, context: Context<Name> & Services) => Promise<ResultOf<Name>>,
): Handler<Name> {
  return async (input, caller, services) => {
    await checkRecord(services.db, caller, OPERATIONS[name].access);
    return run(input, { ...services, caller, now: services.clock() });
  };
}

/** A procedure that is asked for often, and gets its documents from memory. A `lenient` one most often reads nothing. */
export function lookup<Name extends OperationName>(
  name: Name,
  run: Parameters<typeof procedure<Name>>[1],
  { lenient = false } = {},
): Handler<Name> {
  return async (input, caller, services) => {
    const memory = await services.db.remembered(lenient ? { now: services.clock() } : undefined);
    const db: Database = { ...services.db, get: (collection, id) => memory.get(collection, id) };
    return procedure(name, run)(input, caller, { ...services, db });
  };
}
