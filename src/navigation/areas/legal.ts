import type { Area } from '../area';

export const legal: Area = {};
