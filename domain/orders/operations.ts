import type { OperationTable } from '../operation';

export type OrderRefusal = never;

export const orderOperations = {} satisfies OperationTable;
