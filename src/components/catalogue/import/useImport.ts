import { useState } from 'react';
import type { ImportPreview } from '../../../../domain/catalogue/import/types';
import {
  DEFAULT_CHOICES,
  MB,
  SHEET_LIMITS,
  type SheetChoices,
} from '../../../../domain/catalogue/sheet/types';
import type { InputOf } from '../../../../domain/operations';
import type { Refusal } from '../../../../domain/refusal';
import { pickFile } from '../../../device/filePicker';
import { importInSteps } from '../../../store/catalogue';
import { useAppDispatch } from '../../../store/hooks';
import { askServer } from '../../../store/sync/requests';

export type ImportStep = 'columns' | 'prices' | 'review' | 'saving' | 'done';

type Upload = InputOf<'previewImport'>;

export interface ImportDraft extends Upload {
  preview: ImportPreview;
  step: ImportStep;
  saved: number;
}

export const sakesToSave = ({ added, changed }: ImportPreview): number => added.count + changed.count;

/** The steps before anything is written. */
export const questionsOf = ({ choices }: ImportDraft): ImportStep[] =>
  choices.columns?.some(({ field }) => field === 'price')
    ? ['columns', 'prices', 'review']
    : ['columns', 'review'];

/** One import, from choosing its file to its last row. `draft` is null until a file has been read. */
export function useImport() {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const update = (change: (draft: ImportDraft) => Partial<ImportDraft>) =>
    setDraft((current) => current && { ...current, ...change(current) });

  async function attempt(work: () => Promise<Refusal | void>) {
    setRefusal(null);
    setBusy(true);
    setRefusal((await work()) ?? null);
    setBusy(false);
  }

  async function show(step: ImportStep, { file, choices }: Upload) {
    const outcome = await dispatch(askServer('previewImport', { file, choices }));
    if (!outcome.ok) return outcome.refusal;
    const preview = outcome.result;
    const { tableName, pricesIncludeTax } = preview;
    const columns = preview.columns.map(({ field, servingMl }) => ({ field, servingMl }));
    setDraft({
      file,
      preview,
      step,
      saved: 0,
      choices: { ...choices, tableName, pricesIncludeTax, columns },
    });
  }

  async function openFile(): Promise<Refusal | void> {
    const picked = await pickFile();
    if (!picked) return;
    const limit = SHEET_LIMITS.fileMb;
    if (picked.size > limit * MB) return { code: 'file_too_large', details: { limit } };
    return show('columns', {
      file: { name: picked.name, base64: await picked.readBase64() },
      choices: DEFAULT_CHOICES,
    });
  }

  async function save({ file, choices, preview }: ImportDraft) {
    update(() => ({ step: 'saving' }));
    const count = (sakes: number) => update(({ saved }) => ({ saved: saved + sakes }));
    const outcome = await dispatch(importInSteps({ file, choices }, sakesToSave(preview), count));
    if (!outcome.ok) return outcome.refusal;
    update(() => ({ step: 'done' }));
  }

  async function advance(current: ImportDraft) {
    if (current.step === 'review' || current.step === 'saving') return save(current);
    if (current.step === 'prices' || !questionsOf(current).includes('prices')) return show('review', current);
    update(() => ({ step: 'prices' }));
  }

  return {
    draft,
    busy,
    refusal,
    chooseFile: () => attempt(() => openFile().catch((): Refusal => ({ code: 'file_unreadable' }))),
    chooseTable: (tableName: string) =>
      draft &&
      !busy &&
      attempt(() => show('columns', { file: draft.file, choices: { ...DEFAULT_CHOICES, tableName } })),
    choose: (change: Partial<SheetChoices>) =>
      update(({ choices }) => ({ choices: { ...choices, ...change } })),
    next: () => draft && attempt(() => advance(draft)),
    back: () => {
      if (!draft || busy) return;
      const questions = questionsOf(draft);
      const step = questions[questions.indexOf(draft.step) - 1];
      setRefusal(null);
      setDraft(step ? { ...draft, step } : null);
    },
  };
}
