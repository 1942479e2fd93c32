import type { OperationTable } from '../operation';

export type VisitRefusal = never;

export const visitOperations = {} satisfies OperationTable;
