import type { OperationTable } from '../operation';

export type JournalRefusal = never;

export const journalOperations = {} satisfies OperationTable;
