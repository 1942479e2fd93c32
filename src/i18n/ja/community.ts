import type { community as english } from '../en/community';
import type { Japanese } from '../types';

export const community: Japanese<typeof english> = {
  refusals: {},
};
