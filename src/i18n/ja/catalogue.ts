import type { catalogue as english } from '../en/catalogue';
import type { Japanese } from '../types';

export const catalogue: Japanese<typeof english> = {
  refusals: {},
};
