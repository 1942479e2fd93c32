import type { Area } from '../area';

export const discover: Area = {};
