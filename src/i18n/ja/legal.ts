import type { legal as english } from '../en/legal';
import type { Japanese } from '../types';

export const legal: Japanese<typeof english> = {
  refusals: {},
};
