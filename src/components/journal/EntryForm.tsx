import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { changesIn } from '../../../domain/catalogue/fields';
import type { OwnEntry } from '../../../domain/journal/records';
import { entrySchema, type EntryFields } from '../../../domain/journal/schemas';
import { addDays, type PlainDate } from '../../../domain/time';
import { useDialogs } from '../../context/dialogs';
import { newId } from '../../device/ids';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { selectSake } from '../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeOwnEntry, writeOwnEntry } from '../../store/journal/notebook';
import { rateSake, selectRating } from '../../store/journal/ratings';
import { SakeSummary } from '../catalogue/SakeSummary';
import {
  Button,
  Card,
  DateField,
  FormField,
  IconButton,
  Screen,
  Section,
  Text,
  TopBar,
  useDiscardGuard,
} from '../common';
import { StarPicker } from './StarPicker';
import { UnlistedFlavour, UnlistedSake } from './UnlistedSake';

interface Props {
  /** Left out for a new entry. */
  entryId?: string;
  entry: EntryFields & Partial<OwnEntry>;
  today: PlainDate;
}

export function EntryForm({ entryId, entry: { createdAt, ...entry }, today }: Props) {
  const { t } = useTranslation();
  const { confirm, inform, toast } = useDialogs();
  const dispatch = useAppDispatch();
  const rated = useAppSelector((state) => selectRating(state, entry.sakeId ?? ''))?.stars;
  const { control, handleSubmit, setError, formState } = useForm<EntryFields>({
    resolver: yupResolver(entrySchema),
    defaultValues: { ...entry, stars: rated ?? entry.stars },
  });
  const { field: stars } = useController({ control, name: 'stars' });
  const { field: sakeId } = useController({ control, name: 'sakeId' });
  const sake = useAppSelector((state) => selectSake(state, sakeId.value ?? ''));
  const leave = useDiscardGuard(formState.isDirty);

  function save(fields: EntryFields) {
    // After midnight the calendar is a day ahead of the business day.
    if (fields.date && fields.date > addDays(today, 1))
      return setError('date', { message: 'account.refusals.born_in_future' }, { shouldFocus: true });
    const touched = changesIn(formState.defaultValues ?? {}, fields);
    // A guest has one rating of a listed sake, so its stars go there.
    const { stars: newStars, ...others } = touched;
    const change = sake ? others : touched;
    const before = { ...entry, createdAt: createdAt ?? Date.now() };
    const refusal = dispatch(
      entryId ? changeOwnEntry(entryId, before, change) : writeOwnEntry(newId(), { ...before, ...change }),
    );
    if (refusal) return void inform({ title: refusalText(t, refusal) });
    if (sake && newStars) dispatch(rateSake(sake.id, { stars: newStars }));
    toast(t('journal.entry.saved'));
    leave();
  }

  async function remove(id: string) {
    const question = {
      title: t('journal.entry.removeTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    leave();
    dispatch(writeOwnEntry(id, null));
    toast(t('journal.entry.removed'));
  }

  const bin = entryId && (
    <IconButton
      icon="trash-outline"
      color="dangerText"
      label={t('journal.entry.remove')}
      onPress={() => remove(entryId)}
    />
  );
  const clearStars = (
    <Button
      kind="plain"
      size="small"
      label={t('common.clear')}
      aria-label={t('journal.entry.clearStars')}
      onPress={() => stars.onChange(null)}
    />
  );
  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={<TopBar closes title={t('journal.entry.title')} right={bin} />}
      footer={<Button label={t('common.save')} onPress={handleSubmit(save)} />}
    >
      {sake ? (
        <Card color="stage" padding="md">
          <SakeSummary sake={sake} />
          {(entryId || !entry.sakeId) && (
            <Button
              kind="plain"
              size="small"
              label={t('journal.entry.another')}
              onPress={() => sakeId.onChange(null)}
            />
          )}
        </Card>
      ) : (
        <UnlistedSake control={control} />
      )}
      <Section title={t('journal.rate.yours')}>
        <StarPicker label={t('journal.rate.yours')} stars={stars.value ?? 0} onChange={stars.onChange} />
        {sake ? (
          <Text variant="caption" align="center">
            {t('journal.entry.starsCount')}
          </Text>
        ) : (
          stars.value && clearStars
        )}
      </Section>
      <Section title={t('journal.entry.occasion')}>
        <DateField control={control} name="date" label={t('journal.entry.date')} today={today} />
        <FormField control={control} name="place" label={t('journal.entry.place')} />
        <FormField
          multiline
          control={control}
          name="note"
          label={t('journal.entry.note')}
          placeholder={t('journal.note.placeholder')}
          hint={t('journal.entry.private')}
        />
      </Section>
      {!sake && <UnlistedFlavour control={control} />}
    </Screen>
  );
}
