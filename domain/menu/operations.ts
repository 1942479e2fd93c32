import type { OperationTable } from '../operation';

export type MenuRefusal = never;

export const menuOperations = {} satisfies OperationTable;
