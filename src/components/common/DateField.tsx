import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { addDays, type PlainDate } from '../../../domain/time';
import { readDate } from '../../../domain/writtenDate';
import { useTranslation } from '../../i18n';
import { formatDateWithWeekday } from '../../utils/format';
import { FormField } from './FormField';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Where the arrows start from while the field holds no date. */
  today: PlainDate;
}

/** A date that is typed, or stepped a day at a time, and spelt out beneath. */
export function DateField<Values extends FieldValues, Output>({ today, ...props }: Props<Values, Output>) {
  const { t, locale } = useTranslation();
  const { field } = useController(props);
  const date = readDate(field.value ?? '');
  const step = (days: number) => field.onChange(date ? addDays(date, days) : today);
  return (
    <Row>
      <FormField
        {...props}
        fill
        inputMode="numeric"
        hint={
          date
            ? formatDateWithWeekday(date, locale)
            : t('common.date.hint', { example: today.replaceAll('-', '') })
        }
      />
      <IconButton repeatable icon="chevron-back" label={t('common.date.earlier')} onPress={() => step(-1)} />
      <IconButton repeatable icon="chevron-forward" label={t('common.date.later')} onPress={() => step(1)} />
    </Row>
  );
}
