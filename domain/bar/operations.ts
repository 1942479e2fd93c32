import type { OperationTable } from '../operation';

export type BarRefusal = never;

export const barOperations = {} satisfies OperationTable;
