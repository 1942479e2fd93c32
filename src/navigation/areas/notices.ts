import type { Area } from '../area';

export const notices: Area = {};
