import { deleteBrewery, saveBrewery, saveSake } from './editors';
import { mergeSakes } from './merge';
import { saveReadings, wordQuestions } from './readings';
import { exportCatalogue, previewImport, runImport } from './spreadsheets';

export const catalogueHandlers = {
  saveSake,
  wordQuestions,
  saveReadings,
  mergeSakes,
  saveBrewery,
  deleteBrewery,
  previewImport,
  runImport,
  exportCatalogue,
};
