import type { Schema } from 'yup';
import type { Role } from './account/records';

/** The least that a caller must be. `signed_in` has an Auth user but perhaps no profile. */
export type Access = 'anyone' | 'signed_in' | Role;

/** Imports run in a function of their own, so that a large file never slows an order. */
export type Endpoint = 'api' | 'imports';

export interface Operation {
  access: Access;
  input: Schema;
  result: { type?: unknown };
  endpoint?: Endpoint;
}

export type OperationTable = Record<string, Operation>;

/** Carries an operation's result type; it has no value at run time. */
export const returns = <Result = null>(): { type?: NoInfer<Result> } => ({});
