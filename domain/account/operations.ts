import type { OperationTable } from '../operation';

export type AccountRefusal =
  'wrong_credentials' | 'email_taken' | 'email_invalid' | 'password_weak' | 'sign_in_again';

export const accountOperations = {} satisfies OperationTable;
