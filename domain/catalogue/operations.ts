import type { OperationTable } from '../operation';

export type CatalogueRefusal = never;

export const catalogueOperations = {} satisfies OperationTable;
