import { createHash } from 'node:crypto';
import { isMember } from '../../../domain/account/records';
import { allCataloguePacks } from '../../../domain/catalogue/queries';
import { NOTEBOOK_SIZE, notebookPageFor, notebookPageIds } from '../../../domain/journal/pages';
import { journalOfGuest, notebookOfGuest } from '../../../domain/journal/queries';
import type { NotebookPage } from '../../../domain/journal/records';
import { rowsOf, type Journal } from '../../../domain/journal/rows';
import { journalSheet } from '../../../domain/journal/sheet/export';
import { groupedRemarks, newEntries } from '../../../domain/journal/sheet/plan';
import { readEntries, type SheetEntry } from '../../../domain/journal/sheet/readEntries';
import { byId, chunksOf, unpack } from '../../../domain/lists';
import type { InputOf } from '../../../domain/operations';
import { refuse } from '../../../domain/refusal';
import { japanDate, type Instant } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { procedure } from '../core/handler';
import { csvFile } from '../csv';
import type { Database, Transaction } from '../database';

const ENTRIES_PREVIEWED = 20;
const ENTRIES_PER_COMMIT = 1000;

async function readEverything(db: Database, userId: string) {
  const [pages, notebook, packs] = await Promise.all([
    db.list(journalOfGuest({ userId })),
    db.list(notebookOfGuest({ userId })),
    db.list(allCataloguePacks({})),
  ]);
  // As on the phone, the first page's copy of an item wins.
  notebook.reverse();
  const journal: Journal = {
    history: unpack(pages.map(({ entries }) => entries)),
    ratings: unpack(pages.map(({ ratings }) => ratings)),
    ownEntries: unpack(notebook.map(({ entries = {} }) => entries)),
    notes: unpack(notebook.map(({ notes = {} }) => notes)),
  };
  return {
    journal,
    sakes: byId(packs.flatMap(({ sakes }) => sakes)),
    breweries: byId(packs.flatMap(({ breweries }) => breweries)),
  };
}

export const exportJournal = procedure('exportJournal', async ({ locale }, { db, caller, now }) => {
  const [{ journal, sakes, breweries }, settings] = await Promise.all([
    readEverything(db, caller.userId),
    readSettings(db),
  ]);
  const context = { ratings: journal.ratings, breweries, barName: settings.name, locale };
  return csvFile(
    `mokkiri-journal-${japanDate(now)}.csv`,
    journalSheet(rowsOf(journal, sakes, settings), context),
  );
});

async function planFile(
  db: Database,
  userId: string,
  { file, dateOrder }: InputOf<'previewJournal'>,
  now: Instant,
) {
  // Loaded when first needed, so that the function which takes orders starts without the spreadsheet libraries.
  const { readTables } = await import('../catalogue/tables');
  const tables = await readTables({ name: file.name, bytes: Buffer.from(file.base64, 'base64') });
  const sheet = readEntries(tables, dateOrder, japanDate(now));
  const { journal, ...catalogue } = await readEverything(db, userId);
  const toAdd = newEntries(sheet.entries, journal, catalogue, (seed) =>
    createHash('sha256').update(seed).digest('hex').slice(0, 32),
  );
  const written = Object.keys({ ...journal.ownEntries, ...journal.notes }).length;
  if (toAdd.length > 0 && written + toAdd.length > NOTEBOOK_SIZE)
    refuse('notebook_full', { limit: NOTEBOOK_SIZE });
  return { ...sheet, toAdd, held: journal.ownEntries };
}

export const previewJournal = procedure('previewJournal', async (input, { db, caller, now }) => {
  const { entries, toAdd, held, remarks, ...sheet } = await planFile(db, caller.userId, input, now);
  return {
    ...sheet,
    toAdd: toAdd.length,
    alreadyHeld: entries.length - toAdd.length,
    first: toAdd.slice(0, ENTRIES_PREVIEWED).map(({ fields }) => fields),
    remarks: groupedRemarks(remarks),
  };
});

/** Stores the pages that `change` replaces or adds. Each is read through the transaction, which notices its owner's writes. */
async function changeNotebook(
  db: Database,
  userId: string,
  change: (pages: Record<string, NotebookPage>) => void,
) {
  const readPages = async (tx: Transaction, ids: string[]) => {
    const pages = await Promise.all(ids.map((id) => tx.get('notebooks', id)));
    return Object.fromEntries(ids.flatMap((id, index) => (pages[index] ? [[id, pages[index]]] : [])));
  };
  await db.atomically(async (tx) => {
    const [owner, before] = await Promise.all([
      tx.get('users', userId),
      readPages(tx, notebookPageIds(userId)),
    ]);
    // A deletion may have begun while the file was being read.
    if (!isMember(owner)) refuse('no_profile');
    const after = { ...before };
    change(after);
    for (const [id, page] of Object.entries(after)) if (page !== before[id]) tx.set('notebooks', id, page);
  });
}

export const importJournal = procedure('importJournal', async (input, { db, caller: { userId }, now }) => {
  const { importedAt } = input;
  const { toAdd, held, dateQuestion } = await planFile(db, userId, input, now);
  if (dateQuestion && !input.dateOrder) refuse('sheet_unanswered');
  const add = (pages: Record<string, NotebookPage>, { id, fields }: SheetEntry) => {
    const pageId = notebookPageFor(userId, pages, id) ?? refuse('notebook_full', { limit: NOTEBOOK_SIZE });
    pages[pageId] = {
      ...pages[pageId],
      userId,
      entries: { ...pages[pageId]?.entries, [id]: { ...fields, createdAt: importedAt } },
    };
  };
  for (const entries of chunksOf(toAdd, ENTRIES_PER_COMMIT))
    await changeNotebook(db, userId, (pages) => entries.forEach((entry) => add(pages, entry)));
  const fromEarlierTries = Object.values(held).filter((entry) => entry?.createdAt === importedAt);
  return { added: fromEarlierTries.length + toAdd.length };
});

export const undoJournalImport = procedure('undoJournalImport', async ({ importedAt }, { db, caller }) => {
  await changeNotebook(db, caller.userId, (pages) => {
    for (const [id, page] of Object.entries(pages)) {
      const entries = Object.entries(page.entries ?? {});
      const kept = entries.filter(([, entry]) => entry?.createdAt !== importedAt);
      if (kept.length < entries.length) pages[id] = { ...page, entries: Object.fromEntries(kept) };
    }
  });
  return null;
});
