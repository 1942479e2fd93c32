import { defineQuery } from '../query';

export const wholeCellar = defineQuery('cellar', {});
