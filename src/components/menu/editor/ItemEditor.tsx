import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { InferType } from 'yup';
import { localised } from '../../../../domain/language';
import { ITEM_PICTURES, type Item } from '../../../../domain/menu/records';
import { itemForm } from '../../../../domain/menu/wareForms';
import { WarePicture } from '../../../assets/art/WarePicture';
import { newId } from '../../../device/ids';
import { useTranslation } from '../../../i18n';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectCategories } from '../../../store/menu/wares';
import { colors, radius, space } from '../../../theme';
import { ChipChoice, FormField, FormNumberField, Row, Section, Tappable } from '../../common';
import { EditorFrame } from './EditorFrame';
import { BLANK_WARE, WareFields } from './WareFields';

type Values = InferType<typeof itemForm>;

export function ItemEditor({ id, categoryId, stored }: { id: string; categoryId: string; stored?: Item }) {
  const { t } = useTranslation();
  const { run, refusal } = useOperation('saveItem');
  const form = useForm<Values>({
    resolver: yupResolver(itemForm, { stripUnknown: true }),
    defaultValues: {
      ...BLANK_WARE,
      categoryId,
      picture: 'bowl',
      allergensJa: '',
      allergensEn: '',
      stock: null,
    },
    // Follows what is stored, so that saving undoes neither a sale nor a colleague's change.
    values: stored,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [editorId] = useState(newId);

  // A typed count is held against the figure that it replaced, until staff have been told that sales overtook it.
  const left = stored?.stock ?? null;
  const [seen, setSeen] = useState(left);
  const recounting = form.formState.dirtyFields.stock === true;
  if (seen !== left && (!recounting || refusal?.code === 'stock_changed')) setSeen(left);

  return (
    <EditorFrame
      title={t(stored ? 'menu.editor.editItem' : 'menu.editor.newItem')}
      stored={stored}
      form={form}
      refusal={refusal}
      onSave={(values) =>
        run({
          ...values,
          id,
          editId: `${editorId}-${values.stock}`,
          stockSeen: recounting ? seen : values.stock,
        })
      }
    >
      <WareFields />
      <FormField control={control} name="allergensJa" label={t('menu.editor.allergensJa')} />
      <FormField control={control} name="allergensEn" label={t('menu.editor.allergensEn')} />
      <FormNumberField
        control={control}
        name="stock"
        label={t('menu.editor.stock')}
        hint={left === null ? t('menu.editor.stockHint') : t('menu.editor.stockNow', { left })}
        inputMode="numeric"
      />
      <CategoryChoice />
      <PictureChoice />
    </EditorFrame>
  );
}

function CategoryChoice() {
  const { t, locale } = useTranslation();
  const { field } = useController<Values, 'categoryId'>({ name: 'categoryId' });
  const options = useAppSelector(selectCategories).map((category) => ({
    value: category.id,
    label: localised(category, 'name', locale),
  }));
  return (
    <Section title={t('menu.editor.category')}>
      <ChipChoice options={options} value={field.value} onChange={field.onChange} />
    </Section>
  );
}

function PictureChoice() {
  const { t } = useTranslation();
  const { field } = useController<Values, 'picture'>({ name: 'picture' });
  return (
    <Section title={t('menu.editor.picture')}>
      <Row role="radiogroup" aria-label={t('menu.editor.picture')} wrap gap="sm">
        {ITEM_PICTURES.map((name) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`menu.editor.pictures.${name}`)}
            aria-checked={name === field.value}
            onPress={() => field.onChange(name)}
            style={[styles.picture, name === field.value && styles.chosen]}
          >
            <WarePicture name={name} size={56} />
          </Tappable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.clear,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.plum },
});
