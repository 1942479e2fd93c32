import type { ordering as english } from '../en/ordering';
import type { Japanese } from '../types';

export const ordering: Japanese<typeof english> = {
  refusals: {},
};
