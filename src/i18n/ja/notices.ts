import type { notices as english } from '../en/notices';
import type { Japanese } from '../types';

export const notices: Japanese<typeof english> = {
  refusals: {},
};
