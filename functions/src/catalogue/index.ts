import { deleteBrewery, saveBrewery, saveReadings, saveSake } from './editors';
import { exportCatalogue, previewImport, runImport } from './spreadsheets';

export const catalogueHandlers = {
  saveSake,
  saveReadings,
  saveBrewery,
  deleteBrewery,
  previewImport,
  runImport,
  exportCatalogue,
};
