import { defineQuery } from '../query';

export const allCataloguePacks = defineQuery('catalogue', {});
