import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import type { JournalRow } from '../../../domain/journal/rows';
import { noteSchema } from '../../../domain/journal/schemas';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { useAppDispatch } from '../../store/hooks';
import { writeNote } from '../../store/journal/notebook';
import { SakeSummary } from '../catalogue/SakeSummary';
import { Button, FormField, Row, Sheet, useSheetGuard } from '../common';

export function NoteSheet({ row: { id, sake, note }, onClose }: { row: JournalRow; onClose: () => void }) {
  const { t } = useTranslation();
  const { confirm, inform } = useDialogs();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: { text: note },
  });
  const close = useSheetGuard(formState.isDirty, onClose);

  function save({ text }: { text: string }) {
    const refusal = text === note ? null : dispatch(writeNote(id, text));
    if (refusal) void inform({ title: refusalText(t, refusal) });
    else onClose();
  }

  async function remove() {
    const question = {
      title: t('journal.note.removeTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) save({ text: '' });
  }

  return (
    <Sheet
      title={t('journal.note.title')}
      onClose={close}
      footer={
        <Row gap="md">
          {note ? <Button kind="plainDanger" label={t('common.delete')} onPress={remove} /> : null}
          <Button fill label={t('common.save')} onPress={handleSubmit(save)} />
        </Row>
      }
    >
      <SakeSummary sake={sake} />
      <FormField
        multiline
        control={control}
        name="text"
        label={t('journal.note.label')}
        placeholder={t('journal.note.placeholder')}
      />
    </Sheet>
  );
}
