import type { Area } from '../area';

export const ordering: Area = {};
