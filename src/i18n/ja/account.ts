import type { account as english } from '../en/account';
import type { Japanese } from '../types';

export const account: Japanese<typeof english> = {
  refusals: {},
};
