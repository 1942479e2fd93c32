import { string } from 'yup';
import { LOCALES } from '../language';
import { servingMl } from '../menu/offers';
import { returns, type OperationTable } from '../operation';
import { choice, flag, id, list, shape, text, whole } from '../schema';
import { breweryEdit, sakeEdit } from './edits';
import { reading, TEXT_LIMITS } from './fields';
import type { ImportPreview, ImportProgress } from './import/types';
import type { WordQuestion } from './readings/questions';
import { COLUMN_FIELDS, SHEET_LIMITS } from './sheet/types';

export type CatalogueRefusal =
  | 'name_missing'
  | 'brewery_missing'
  | 'brewery_in_use'
  | 'too_many_sizes'
  | 'too_many_readings'
  | 'merge_unserved'
  | 'merge_in_one_flight'
  | 'photo_not_image'
  | 'file_too_large'
  | 'file_unreadable'
  | 'file_garbled'
  | 'workbook_too_large'
  | 'workbook_far_cell'
  | 'sheet_too_long'
  | 'sheet_empty'
  | 'sheet_open_quote'
  | 'sheet_without_names'
  | 'sheet_unanswered'
  | 'pricing_switched';

/** The phone shrinks a photo to this many pixels on its longer side, which leaves it well under the size limit. */
export const PHOTO_LIMITS = { pixels: 900, quality: 0.7, base64Length: 800_000 } as const;

/** Null keeps a sake's photo; a null picture removes it. */
export const photoEdit = shape({
  base64: string().max(PHOTO_LIMITS.base64Length).defined().nullable(),
}).nullable();

/** A screenful. */
export const MAX_READINGS_AT_ONCE = 12;
/** A catalogue of 1,289 real sakes asks about 620. */
export const MAX_WORDS = 10_000;
export const MAX_IMPORT_STEP = 2000;

const rowNumber = () => whole(1, Number.MAX_SAFE_INTEGER);

/** The server keeps no file between calls, so each carries it. Its length is bounded with the whole request's. */
export const sheetFile = shape({ name: text(1, 255), base64: string().defined() });

const upload = {
  file: sheetFile,
  choices: shape({
    tableName: string().max(100).defined().nullable(),
    columns: list(
      shape({ field: choice(COLUMN_FIELDS).nullable(), servingMl: servingMl().nullable() }),
      0,
      SHEET_LIMITS.columns,
    ).nullable(),
    servingMl: servingMl().nullable(),
    pricesIncludeTax: flag().nullable(),
    matches: list(shape({ row: rowNumber(), sakeId: id().nullable() }), 0, SHEET_LIMITS.rows),
    restoredIds: list(id(), 0, SHEET_LIMITS.rows),
  }),
};

export const catalogueOperations = {
  saveSake: {
    access: 'staff',
    input: sakeEdit.shape({ photo: photoEdit }),
    result: returns(),
  },
  wordQuestions: {
    access: 'staff',
    endpoint: 'imports',
    input: shape({}),
    result: returns<WordQuestion[]>(),
  },
  /** An empty reading takes an answer back. */
  saveReadings: {
    access: 'staff',
    endpoint: 'imports',
    input: shape({
      readings: list(shape({ word: text(1, TEXT_LIMITS.name), reading }), 1, MAX_READINGS_AT_ONCE),
    }),
    result: returns(),
  },
  mergeSakes: {
    access: 'staff',
    input: shape({ keptId: id(), duplicateId: id(), addsStock: flag() }),
    result: returns(),
  },
  saveBrewery: { access: 'staff', input: breweryEdit, result: returns() },
  deleteBrewery: { access: 'staff', input: shape({ breweryId: id() }), result: returns() },
  previewImport: {
    access: 'staff',
    endpoint: 'imports',
    input: shape(upload),
    result: returns<ImportPreview>(),
  },
  runImport: {
    access: 'staff',
    endpoint: 'imports',
    input: shape({ ...upload, fromRow: rowNumber(), most: whole(1, MAX_IMPORT_STEP) }),
    result: returns<ImportProgress>(),
  },
  exportCatalogue: {
    access: 'staff',
    endpoint: 'imports',
    input: shape({ locale: choice(LOCALES) }),
    result: returns<{ fileName: string; mimeType: string; base64: string }>(),
  },
} satisfies OperationTable;
