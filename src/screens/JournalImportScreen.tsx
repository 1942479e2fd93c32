import { useState } from 'react';
import { MB, SHEET_LIMITS } from '../../domain/catalogue/sheet/types';
import type { JournalPreview } from '../../domain/journal/sheet/types';
import type { InputOf, ResultOf } from '../../domain/operations';
import type { Refusal } from '../../domain/refusal';
import { Button, Callout, EmptyState, RefusalNote, Screen, TopBar } from '../components/common';
import { ImportPreview } from '../components/journal/ImportPreview';
import { useDialogs } from '../context/dialogs';
import { useOnline } from '../context/online';
import { pickFile } from '../device/filePicker';
import { useTranslation } from '../i18n';
import { useOperation } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

type Upload = InputOf<'importJournal'>;

export default function JournalImportScreen({ navigation }: ScreenProps<'JournalImport'>) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const online = useOnline();
  const reading = useOperation('previewJournal');
  const adding = useOperation('importJournal');
  const undoing = useOperation('undoJournalImport');
  const [draft, setDraft] = useState<{ upload: Upload; preview: JournalPreview }>();
  const [done, setDone] = useState<ResultOf<'importJournal'>>();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const disabled = !online || reading.busy || adding.busy;

  async function read(upload: Upload) {
    const outcome = await reading.run({ file: upload.file, dateOrder: upload.dateOrder });
    setRefusal(outcome.ok ? null : outcome.refusal);
    if (outcome.ok) setDraft({ upload, preview: outcome.result });
  }

  async function choose() {
    const picked = await pickFile();
    if (!picked) return;
    setDraft(undefined);
    const limit = SHEET_LIMITS.fileMb;
    if (picked.size > limit * MB) return setRefusal({ code: 'file_too_large', details: { limit } });
    const file = { name: picked.name, base64: await picked.readBase64() };
    await read({ file, dateOrder: null, importedAt: Date.now() });
  }

  async function add(upload: Upload) {
    const outcome = await adding.run(upload);
    setRefusal(outcome.ok ? null : outcome.refusal);
    if (outcome.ok) setDone(outcome.result);
  }

  async function undo(importedAt: number) {
    if (!(await undoing.run({ importedAt })).ok) return;
    setDone(undefined);
    setDraft(undefined);
    toast(t('journal.import.undone'));
  }

  const header = <TopBar title={t('journal.import.title')} />;
  if (draft && done) {
    return (
      <Screen scroll header={header}>
        <EmptyState
          pose="toasting"
          title={t('journal.import.done', { count: done.added })}
          hint={t('journal.import.private')}
        >
          <Button label={t('journal.import.open')} onPress={() => navigation.popTo('History')} />
          <Button
            kind="plain"
            label={t('journal.import.undo')}
            busy={undoing.busy}
            disabled={disabled}
            onPress={() => undo(draft.upload.importedAt)}
          />
          <RefusalNote refusal={undoing.refusal} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      {draft && draft.preview.toAdd > 0 && (
        <Button
          label={t('journal.import.add', { count: draft.preview.toAdd })}
          busy={adding.busy}
          disabled={disabled || (draft.preview.dateQuestion !== null && draft.upload.dateOrder === null)}
          onPress={() => add(draft.upload)}
        />
      )}
      <Button
        kind={draft ? 'plain' : 'primary'}
        label={t(draft ? 'journal.import.chooseAnother' : 'journal.import.choose')}
        busy={reading.busy}
        disabled={disabled}
        onPress={() => choose().catch(() => setRefusal({ code: 'file_unreadable' }))}
      />
    </>
  );
  return (
    <Screen scroll padding="xl" gap="lg" header={header} footer={footer}>
      {draft ? (
        <ImportPreview
          {...draft.preview}
          dateOrder={draft.upload.dateOrder}
          onDateOrder={(dateOrder) => read({ ...draft.upload, dateOrder })}
        />
      ) : (
        <>
          <EmptyState pose="writing" title={t('journal.import.lead')} hint={t('journal.import.formats')} />
          <Callout text={t('journal.import.private')} />
        </>
      )}
    </Screen>
  );
}
