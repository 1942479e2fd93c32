import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noticeForm } from '../../../domain/notices/operations';
import {
  Button,
  Callout,
  FormField,
  RefusalNote,
  Screen,
  Section,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { newId } from '../../device/ids';
import { useOperation } from '../../store/hooks';

const BLANK = { titleJa: '', bodyJa: '', titleEn: '', bodyEn: '' };

export default function NoticeEditorScreen() {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const online = useOnline();
  // Chosen once, so that trying again after a lost reply cannot push the notice twice.
  const [id] = useState(newId);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noticeForm),
    defaultValues: BLANK,
  });
  const leave = useDiscardGuard(formState.isDirty);
  const publishing = useOperation('publishNotice');

  const publish = handleSubmit(async (notice) => {
    const question = { title: t('notices.editor.question'), message: t('notices.editor.effect') };
    if (!(await confirm({ ...question, confirmLabel: t('notices.editor.confirm') }))) return;
    if (!(await publishing.run({ ...notice, id })).ok) return;
    toast(t('notices.editor.published'));
    leave();
  });

  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={<TopBar closes title={t('notices.write')} />}
      footer={
        <>
          <RefusalNote refusal={publishing.refusal} />
          <Button
            label={t('notices.editor.publish')}
            busy={publishing.busy}
            disabled={!online}
            onPress={publish}
          />
        </>
      }
    >
      <Callout text={t('notices.editor.fallback')} />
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
    </Screen>
  );
}
