import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { nameSchema } from '../../../domain/account/profile';
import { useDialogs } from '../../context/dialogs';
import { useOperation } from '../../store/hooks';
import { Button, FormSheet, Text } from '../common';
import { NameField } from './ProfileFields';

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const form = useForm({ resolver: yupResolver(nameSchema), defaultValues: { displayName } });
  const { run, busy, refusal } = useOperation('renameProfile');
  const submit = form.handleSubmit(async (name) => {
    if (!(await run(name)).ok) return;
    onClose();
    toast(t('common.saved'));
  });
  return (
    <FormSheet
      title={t('account.settings.rename')}
      action={<Button label={t('common.save')} busy={busy} onPress={submit} />}
      dirty={form.formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <Text color="dim">{t('account.settings.renameHint')}</Text>
      <NameField form={form} onSubmit={submit} />
    </FormSheet>
  );
}
