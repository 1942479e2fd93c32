import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import type { Category } from '../../../../domain/menu/records';
import { categoryForm } from '../../../../domain/menu/wareForms';
import type { Outcome } from '../../../../domain/operations';
import { newId } from '../../../device/ids';
import { useTranslation } from '../../../i18n';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectCategories } from '../../../store/menu/wares';
import { Button, FormSheet, Row, Stepper, Text } from '../../common';
import { NameFields } from './WareFields';

/** Edits a category, or with none makes a new one. */
export function CategorySheet({ category, onClose }: { category?: Category; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(() => category?.id ?? newId());
  const ids = [...new Set([...useAppSelector(selectCategories).map((other) => other.id), id])];
  const saving = useOperation('saveCategory');
  const deletion = useOperation('deleteCategory');
  const form = useForm({
    resolver: yupResolver(categoryForm, { stripUnknown: true }),
    defaultValues: { nameJa: '', nameEn: '', ...category, place: ids.indexOf(id) + 1 },
  });
  const { field: place } = useController({ control: form.control, name: 'place' });
  const finish = ({ ok }: Outcome<unknown>) => ok && onClose();
  const save = form.handleSubmit((values) => saving.run({ ...values, id }).then(finish));
  return (
    <FormSheet
      title={t(category ? 'menu.editor.category' : 'menu.editor.newCategory')}
      action={<Button label={t('common.save')} busy={saving.busy} onPress={save} />}
      dirty={form.formState.isDirty}
      refusal={saving.refusal ?? deletion.refusal}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <NameFields />
      </FormProvider>
      <Row gap="md">
        <Text fill>{t('menu.editor.place')}</Text>
        <Stepper
          name={t('menu.editor.place')}
          value={place.value}
          min={1}
          max={ids.length}
          onStep={(step) => place.onChange(place.value + step)}
        />
      </Row>
      {category && (
        <Button
          kind="plainDanger"
          label={t('common.delete')}
          busy={deletion.busy}
          onPress={() => deletion.run({ categoryId: id }).then(finish)}
        />
      )}
    </FormSheet>
  );
}
