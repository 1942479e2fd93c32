import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { noticeForm } from '../../../domain/notices/operations';
import type { Notice } from '../../../domain/notices/records';
import {
  AwaitedRecord,
  Button,
  Callout,
  DateField,
  FormField,
  FormNumberField,
  RefusalNote,
  Screen,
  Section,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { newId } from '../../device/ids';
import { useTranslation } from '../../i18n';
import { useBusinessDay } from '../../store/bar';
import { useAppSelector, useFeedLoading, useOperation } from '../../store/hooks';
import { selectNotices } from '../../store/notices/published';
import type { ScreenProps } from '../../types/routes';

export default function NoticeEditorScreen({ route }: ScreenProps<'NoticeEditor'>) {
  const noticeId = route.params?.noticeId;
  const { t } = useTranslation();
  const loading = useFeedLoading('notices');
  const published = useAppSelector(selectNotices).find(({ id }) => id === noticeId);
  if (noticeId && !published) return <AwaitedRecord closes title={t('notices.edit')} loading={loading} />;
  return <NoticeForm key={noticeId} published={published} />;
}

function NoticeForm({ published }: { published: Notice | undefined }) {
  const { titleJa = '', bodyJa = '', titleEn = '', bodyEn = '', event = null } = published ?? {};
  const today = useBusinessDay();
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const online = useOnline();
  // Chosen once, so that trying again after a lost reply cannot push the notice twice.
  const [id] = useState(published?.id ?? newId);
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    resolver: yupResolver(noticeForm),
    defaultValues: { titleJa, bodyJa, titleEn, bodyEn, event },
  });
  const leave = useDiscardGuard(formState.isDirty);
  const publishing = useOperation('publishNotice');

  const publish = handleSubmit(async (notice) => {
    const question = { title: t('notices.editor.question'), message: t('notices.editor.effect') };
    if (!published && !(await confirm({ ...question, confirmLabel: t('notices.editor.confirm') }))) return;
    if (!(await publishing.run({ ...notice, id, quiet: published !== undefined })).ok) return;
    toast(t(published ? 'notices.editor.saved' : 'notices.editor.published'));
    leave();
  });

  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={<TopBar closes title={t(published ? 'notices.edit' : 'notices.write')} />}
      footer={
        <>
          <RefusalNote refusal={publishing.refusal} />
          <Button
            label={t(published ? 'common.save' : 'notices.editor.publish')}
            busy={publishing.busy}
            disabled={!online}
            onPress={publish}
          />
        </>
      }
    >
      <Callout text={t(published ? 'notices.editor.quiet' : 'notices.editor.fallback')} />
      {(['Ja', 'En'] as const).map((language) => (
        <Section key={language} title={t(`notices.editor.language${language}`)}>
          <FormField
            control={control}
            name={`title${language}`}
            label={t(`notices.editor.title${language}`)}
          />
          <FormField
            multiline
            control={control}
            name={`body${language}`}
            label={t(`notices.editor.body${language}`)}
          />
        </Section>
      ))}
      <Section title={t('notices.editor.event')}>
        {watch('event') ? (
          <>
            <DateField control={control} name="event.date" label={t('notices.editor.date')} today={today} />
            <FormNumberField
              control={control}
              name="event.places"
              inputMode="numeric"
              label={t('notices.editor.places')}
              hint={t('notices.editor.placesHint')}
            />
            <Button
              kind="plainDanger"
              label={t('notices.editor.noEvent')}
              onPress={() => setValue('event', null, { shouldDirty: true })}
            />
          </>
        ) : (
          <Button
            kind="secondary"
            icon="calendar-outline"
            label={t('notices.editor.addEvent')}
            onPress={() => setValue('event', event ?? { date: today, places: null }, { shouldDirty: true })}
          />
        )}
      </Section>
    </Screen>
  );
}
