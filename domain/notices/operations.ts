import type { OperationTable } from '../operation';

export type NoticeRefusal = never;

export const noticeOperations = {} satisfies OperationTable;
