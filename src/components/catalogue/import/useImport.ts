import { useState } from 'react';
import {
  NO_CHOICES,
  type ImportChoices,
  type ImportPreview,
  type MatchQuestion,
} from '../../../../domain/catalogue/import/types';
import { MB, SHEET_LIMITS, type Column } from '../../../../domain/catalogue/sheet/types';
import type { InputOf } from '../../../../domain/operations';
import type { Refusal } from '../../../../domain/refusal';
import { pickFile } from '../../../device/filePicker';
import { importInSteps } from '../../../store/catalogue';
import { useAppDispatch } from '../../../store/hooks';
import { askServer } from '../../../store/sync/requests';

export type ImportStep = 'columns' | 'prices' | 'matches' | 'preview' | 'saving' | 'done';

type Upload = InputOf<'previewImport'>;

export interface ImportDraft extends Upload {
  preview: ImportPreview;
  step: ImportStep;
  saved: number;
}

export const chosenColumns = ({ preview, choices }: ImportDraft): Column[] =>
  preview.columns.map((column, index) => ({ ...column, ...choices.columns?.[index] }));

export function openQuestions({ preview, choices }: ImportDraft): MatchQuestion[] {
  const answered = new Set(choices.matches.map(({ row }) => row));
  return preview.questions.filter(({ row, answer }) => !answer && !answered.has(row));
}

/** The steps before anything is written. */
export function stepsOf({ choices, preview }: ImportDraft): ImportStep[] {
  const needed = {
    columns: true,
    prices: choices.columns?.some(({ field }) => field === 'price'),
    matches: preview.questions.length + preview.archivedIds.length > 0,
    preview: true,
  };
  return (['columns', 'prices', 'matches', 'preview'] as const).filter((step) => needed[step]);
}

function stepAfter(draft: ImportDraft): ImportStep {
  const steps = stepsOf(draft);
  return (steps.includes(draft.step) && steps[steps.indexOf(draft.step) + 1]) || 'preview';
}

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

  /** Has the server read the file with these choices, and shows the first step or the one after `from`. */
  async function read({ file, choices }: Upload, from?: ImportStep) {
    const outcome = await dispatch(askServer('previewImport', { file, choices }));
    if (!outcome.ok) return outcome.refusal;
    const preview = outcome.result;
    const { tableName, pricesIncludeTax } = preview;
    const columns = preview.columns.map(({ field, servingMl }) => ({ field, servingMl }));
    const fresh = { file, preview, saved: 0, choices: { ...choices, tableName, pricesIncludeTax, columns } };
    setDraft({ ...fresh, step: from ? stepAfter({ ...fresh, step: from }) : 'columns' });
  }

  async function openFile(): Promise<Refusal | void> {
    const picked = await pickFile();
    if (!picked) return;
    const limit = SHEET_LIMITS.fileMb;
    if (picked.size > limit * MB) return { code: 'file_too_large', details: { limit } };
    return read({
      file: { name: picked.name, base64: await picked.readBase64() },
      choices: NO_CHOICES,
    });
  }

  async function save({ file, choices, preview }: ImportDraft) {
    update(() => ({ step: 'saving' }));
    const count = (sakes: number) => update(({ saved }) => ({ saved: saved + sakes }));
    const outcome = await dispatch(importInSteps({ file, choices }, preview.toSave, count));
    if (!outcome.ok) return outcome.refusal;
    update(() => ({ step: 'done' }));
  }

  async function advance(current: ImportDraft) {
    if (current.step === 'preview' || current.step === 'saving') return save(current);
    if (stepAfter(current) !== 'prices') return read(current, current.step);
    update(() => ({ step: 'prices' }));
  }

  return {
    draft,
    busy,
    refusal,
    chooseFile: () => attempt(() => openFile().catch((): Refusal => ({ code: 'file_unreadable' }))),
    chooseTable: (tableName: string) =>
      draft && !busy && attempt(() => read({ file: draft.file, choices: { ...NO_CHOICES, tableName } })),
    choose: (change: Partial<ImportChoices>) =>
      update(({ choices }) => ({ choices: { ...choices, ...change } })),
    next: () => draft && attempt(() => advance(draft)),
    back: () => {
      if (!draft || busy) return;
      const steps = stepsOf(draft);
      const step = steps[steps.indexOf(draft.step) - 1];
      setRefusal(null);
      setDraft(step ? { ...draft, step } : null);
    },
  };
}
