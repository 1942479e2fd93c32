import './environment';
import { createFunctions } from '../../functions/src/createFunctions';
import { devAdapters } from './adaptersFor';

export const { api, imports, site } = createFunctions(devAdapters());
