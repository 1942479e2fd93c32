import type { TFunction } from 'i18next';
import type { Remark } from '../../domain/catalogue/sheet/types';

export const remarkPlace = (t: TFunction, { row, column }: Remark): string =>
  column ? t('catalogue.import.cell', { row, column }) : t('catalogue.import.row', { row });

export const remarkText = (t: TFunction, { code, value, details }: Remark): string =>
  t(`catalogue.import.remarks.${code}`, { value, ...details });
