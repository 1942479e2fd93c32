import { deleteBrewery, saveBrewery, saveSake } from './editors';
import { exportCatalogue, previewImport, runImport } from './spreadsheets';

export const catalogueHandlers = {
  saveSake,
  saveBrewery,
  deleteBrewery,
  previewImport,
  runImport,
  exportCatalogue,
};
