import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../../domain/journal/records';
import { noteSchema } from '../../../domain/journal/schemas';
import { useDialogs } from '../../context/dialogs';
import { selectSake } from '../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNote } from '../../store/journal/history';
import { writeNote } from '../../store/journal/notebook';
import { SakeSummary } from '../catalogue/SakeSummary';
import { Button, FormField, Row, Sheet, useSheetGuard } from '../common';

export function NoteSheet({ entry, onClose }: { entry: HistoryEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const dispatch = useAppDispatch();
  const sake = useAppSelector((state) => selectSake(state, entry.sakeId));
  const note = useAppSelector((state) => selectNote(state, entry.id));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: { text: note },
  });
  const close = useSheetGuard(formState.isDirty, onClose);

  function save({ text }: { text: string }) {
    if (text !== note) dispatch(writeNote(entry.id, text));
    onClose();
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
      {sake && <SakeSummary sake={sake} />}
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
