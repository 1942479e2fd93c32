import { saveBadge } from './badges';
import { deleteRating, saveRating } from './ratings';
import { logScan } from './scans';
import { exportJournal, importJournal, previewJournal, undoJournalImport } from './spreadsheets';

export const journalHandlers = {
  logScan,
  saveRating,
  deleteRating,
  exportJournal,
  previewJournal,
  importJournal,
  undoJournalImport,
  saveBadge,
};
