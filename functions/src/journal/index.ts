import { saveBadge } from './badges';
import { deleteRating, saveRating } from './ratings';
import { logScan } from './scans';

export const journalHandlers = { logScan, saveRating, deleteRating, saveBadge };
