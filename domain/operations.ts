import type { InferType } from 'yup';
import { accountOperations } from './account/operations';
import { barOperations } from './bar/operations';
import { catalogueOperations } from './catalogue/operations';
import { communityOperations } from './community/operations';
import { feedOperations } from './feeds';
import { journalOperations } from './journal/operations';
import { menuOperations } from './menu/operations';
import { noticeOperations } from './notices/operations';
import type { Endpoint, Operation } from './operation';
import { orderOperations } from './orders/operations';
import type { Refusal } from './refusal';
import { tillOperations } from './till/operations';
import type { Instant } from './time';
import { visitOperations } from './visits/operations';

/** Everything that the server does. The phone's calls and the server's handlers are both typed from here. */
export const OPERATIONS = {
  ...accountOperations,
  ...barOperations,
  ...catalogueOperations,
  ...communityOperations,
  ...journalOperations,
  ...menuOperations,
  ...noticeOperations,
  ...orderOperations,
  ...tillOperations,
  ...visitOperations,
  ...feedOperations,
};

export type OperationName = keyof typeof OPERATIONS;
export type AccessOf<Name extends OperationName> = (typeof OPERATIONS)[Name]['access'];
export type InputOf<Name extends OperationName> = InferType<(typeof OPERATIONS)[Name]['input']>;
export type ResultOf<Name extends OperationName> = Exclude<
  (typeof OPERATIONS)[Name]['result']['type'],
  undefined
>;

export type OperationRequest = {
  [Name in OperationName]: { operation: Name; input: InputOf<Name> };
}[OperationName];

export type Outcome<Result> = { ok: true; result: Result } | { ok: false; refusal: Refusal };

/** Each reply carries the server's time, by which the phone corrects its own clock. */
export type Reply<Result> = Outcome<Result> & { serverTime: Instant };

export const isOperationName = (name: unknown): name is OperationName =>
  typeof name === 'string' && Object.hasOwn(OPERATIONS, name);

export function endpointOf(name: OperationName): Endpoint {
  const operation: Operation = OPERATIONS[name];
  return operation.endpoint ?? 'api';
}
