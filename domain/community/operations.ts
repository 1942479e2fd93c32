import type { OperationTable } from '../operation';

export type CommunityRefusal = never;

export const communityOperations = {} satisfies OperationTable;
