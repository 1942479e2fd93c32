import type { journal as english } from '../en/journal';
import type { Japanese } from '../types';

export const journal: Japanese<typeof english> = {
  refusals: {},
};
