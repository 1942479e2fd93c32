import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { localised } from '../../../../domain/language';
import type { Ware } from '../../../../domain/menu/records';
import type { Outcome } from '../../../../domain/operations';
import type { Refusal } from '../../../../domain/refusal';
import { useDialogs } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { useOperation } from '../../../store/hooks';
import { Button, Callout, RefusalNote, Screen, TopBar, useDiscardGuard } from '../../common';

interface Props<Values extends FieldValues> {
  title: string;
  /** Absent for a new one. */
  stored: Ware | undefined;
  form: UseFormReturn<Values>;
  refusal: Refusal | null;
  onSave: (values: Values) => Promise<Outcome<unknown>>;
  children: ReactNode;
}

/** Saving, deleting and leaving, for the editors of a flight and of an item alike. */
export function EditorFrame<Values extends FieldValues>({
  title,
  stored,
  form,
  refusal,
  onSave,
  children,
}: Props<Values>) {
  const { t, locale } = useTranslation();
  const { confirm, toast } = useDialogs();
  const online = useOnline();
  const deletion = useOperation('deleteWare');
  const { isDirty, isSubmitting, errors } = form.formState;
  const leave = useDiscardGuard(isDirty);

  const save = form.handleSubmit(async (values) => {
    if (!(await onSave(values)).ok) return;
    toast(t('common.saved'));
    leave();
  });

  async function remove(ware: Ware) {
    const sure = await confirm({
      title: t('menu.editor.deleteTitle', { name: localised(ware, 'name', locale) }),
      message: t('menu.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && (await deletion.run({ wareId: ware.id })).ok) leave();
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <Callout tone="danger" text={t('bar.settings.fix')} />}
      <RefusalNote refusal={deletion.refusal ?? refusal} />
      <Button label={t('common.save')} busy={isSubmitting} disabled={!online} onPress={save} />
    </>
  );
  return (
    <Screen scroll padding="xl" gap="lg" header={<TopBar closes title={title} />} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      {stored && (
        <Button
          kind="plainDanger"
          label={t('common.delete')}
          busy={deletion.busy}
          disabled={!online}
          onPress={() => remove(stored)}
        />
      )}
    </Screen>
  );
}
