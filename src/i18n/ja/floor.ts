import type { floor as english } from '../en/floor';
import type { Japanese } from '../types';

export const floor: Japanese<typeof english> = {
  refusals: {},
};
