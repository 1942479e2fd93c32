import type { home as english } from '../en/home';
import type { Japanese } from '../types';

export const home: Japanese<typeof english> = {
  refusals: {},
};
