import { createFunctions } from './createFunctions';

export const { api, imports, site } = createFunctions();
