import type { Schema } from 'yup';
import type { Role } from './account/records';
import { MINUTE, SECOND } from './time';

/** The least that a caller must be. `signed_in` has an Auth user but perhaps no profile. */
export type Access = 'anyone' | 'signed_in' | Role;

/** Imports and other long jobs run in a function of their own, so that they never slow an order. */
export type Endpoint = 'api' | 'imports';

/** How long a phone waits for a reply before it reports failure. */
export const PATIENCE: Record<Endpoint, number> = { api: 15 * SECOND, imports: 2 * MINUTE };

export interface Operation {
  access: Access;
  input: Schema;
  result: { type?: unknown };
  endpoint?: Endpoint;
}

export type OperationTable = Record<string, Operation>;

/** Carries an operation's result type; it has no value at run time. */
export const returns = <Result = null>(): { type?: NoInfer<Result> } => ({});
