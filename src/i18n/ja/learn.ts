import type { learn as english } from '../en/learn';
import type { Japanese } from '../types';

export const learn: Japanese<typeof english> = {
  refusals: {},
};
