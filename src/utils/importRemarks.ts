import type { TFunction } from 'i18next';
import type { DoubtfulColumn, Remark } from '../../domain/catalogue/sheet/types';

export const remarkPlace = (t: TFunction, { row, column }: Remark): string =>
  column ? t('catalogue.import.cell', { row, column }) : t('catalogue.import.row', { row });

export const remarkText = (t: TFunction, { code, value, details }: Remark): string =>
  t(`catalogue.import.remarks.${code}`, { value, ...details });

export function columnQuestion(t: TFunction, { heading, perhaps }: DoubtfulColumn): string {
  const isPublicText = /^(notes|history)/.test(perhaps);
  const kind = perhaps === 'price' || perhaps === 'stock' || perhaps === 'servingMl' ? perhaps : 'other';
  return t(`catalogue.import.columns.questions.${isPublicText ? 'text' : kind}`, {
    heading,
    field: t(`catalogue.fields.${perhaps}`),
  });
}
