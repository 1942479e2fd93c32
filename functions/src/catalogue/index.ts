import { deleteBrewery, saveBrewery, saveReadings, saveSake } from './editors';
import { mergeSakes } from './merge';
import { exportCatalogue, previewImport, runImport } from './spreadsheets';

export const catalogueHandlers = {
  saveSake,
  saveReadings,
  mergeSakes,
  saveBrewery,
  deleteBrewery,
  previewImport,
  runImport,
  exportCatalogue,
};
