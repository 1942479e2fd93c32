import { createFunctions } from './createFunctions';

export const { api, imports } = createFunctions();
