import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { toHalfWidth } from '../../../domain/text';
import { useTranslation } from '../../i18n';
import { problemText } from '../../i18n/messages';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form, with its schema's message beneath it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
      error={problemText(t, fieldState.error?.message) ?? props.error}
    />
  );
}

function readNumber(typed: string): number | null {
  const text = toHalfWidth(typed).replace('−', '-');
  if (text === '') return null;
  // A comma counts only between thousands, so that 15,5 is an error rather than 155.
  return /^[+-]?(\d*|\d{1,3}(,\d{3})+)(\.\d*)?$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}

/** Holds a number, or null when blank, while leaving the text exactly as it is typed. */
export function FormNumberField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  const [typed, setTyped] = useState('');
  const held: number | null = field.value ?? null;
  return (
    <FormField
      inputMode="decimal"
      {...props}
      value={Object.is(readNumber(typed), held) ? typed : String(held ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        field.onChange(readNumber(text));
      }}
    />
  );
}
