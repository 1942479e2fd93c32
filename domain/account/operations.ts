import type { OperationTable } from '../operation';

export type AccountRefusal = never;

export const accountOperations = {} satisfies OperationTable;
