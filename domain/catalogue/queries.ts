import { defineQuery } from '../query';

export const allCataloguePacks = defineQuery('catalogue', {});

export const sakesOfBrewery = defineQuery('sakes', { match: ['breweryId'] });
export const sakesMergedInto = defineQuery('sakes', { match: ['mergedInto'] });
export const sakesInPack = defineQuery('sakes', { match: ['packId'] });
export const breweriesInPack = defineQuery('breweries', { match: ['packId'] });
