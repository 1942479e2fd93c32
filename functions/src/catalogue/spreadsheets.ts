import { exportRows } from '../../../domain/catalogue/import/export';
import { japanDate } from '../../../domain/time';
import { procedure } from '../core/handler';
import { csvFile } from '../csv';
import { readCatalogue } from './readCatalogue';

/** Loaded when first needed, so that the function which takes orders starts without the spreadsheet libraries. */
const importer = () => import('./importFile');

const decoded = ({ name, base64 }: { name: string; base64: string }) => ({
  name,
  bytes: Buffer.from(base64, 'base64'),
});

export const previewImport = procedure('previewImport', async ({ file, choices }, { db, now }) =>
  (await importer()).previewFile(db, decoded(file), choices, now),
);

export const runImport = procedure('runImport', async ({ file, choices, ...step }, { db, now }) => {
  const { saved, nextRow } = await (
    await importer()
  ).importFile(db, decoded(file), choices, { ...step, now });
  return { saved, nextRow };
});

export const exportCatalogue = procedure('exportCatalogue', async ({ locale }, { db, now }) =>
  csvFile(`mokkiri-sakes-${japanDate(now)}.csv`, exportRows(await readCatalogue(db), locale)),
);
