import { defineQuery } from '../query';

export const allCataloguePacks = defineQuery('catalogue', {});

export const sakesOfBrewery = defineQuery('sakes', { match: ['breweryId'] });
