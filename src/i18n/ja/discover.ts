import type { discover as english } from '../en/discover';
import type { Japanese } from '../types';

export const discover: Japanese<typeof english> = {
  refusals: {},
};
