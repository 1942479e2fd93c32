import type { service as english } from '../en/service';
import type { Japanese } from '../types';

export const service: Japanese<typeof english> = {
  refusals: {},
};
