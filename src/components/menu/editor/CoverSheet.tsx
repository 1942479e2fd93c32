import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useController, useForm } from 'react-hook-form';
import type { InferType } from 'yup';
import { COVER_ID } from '../../../../domain/menu/records';
import { coverForm } from '../../../../domain/menu/wareForms';
import { useDialogs } from '../../../context/dialogs';
import { useTranslation } from '../../../i18n';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectWare } from '../../../store/menu/wares';
import { Button, FormSheet, Row, Stack, Text, Toggle } from '../../common';
import { BLANK_WARE, WareFields } from './WareFields';

const USUAL_COVER = { ...BLANK_WARE, nameJa: 'お通し', nameEn: 'Cover charge', onMenu: true };

export function CoverSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { run, busy, refusal } = useOperation('saveCover');
  const form = useForm<InferType<typeof coverForm>>({
    resolver: yupResolver(coverForm, { stripUnknown: true }),
    defaultValues: useAppSelector((state) => selectWare(state, COVER_ID)) ?? USUAL_COVER,
  });
  const { field: charged } = useController({ control: form.control, name: 'onMenu' });

  const save = form.handleSubmit(async (values) => {
    if (!(await run(values)).ok) return;
    onClose();
    toast(t('common.saved'));
  });

  return (
    <FormSheet
      title={t('menu.cover.title')}
      action={<Button label={t('common.save')} busy={busy} onPress={save} />}
      dirty={form.formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <Row gap="md">
        <Stack fill>
          <Text variant="lead">{t('menu.cover.charge')}</Text>
          <Text variant="caption">{t('menu.cover.chargeHint')}</Text>
        </Stack>
        <Toggle label={t('menu.cover.charge')} value={charged.value} onChange={charged.onChange} />
      </Row>
      <FormProvider {...form}>
        <WareFields />
      </FormProvider>
    </FormSheet>
  );
}
