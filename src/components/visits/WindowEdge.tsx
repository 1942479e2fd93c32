import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import type { passcodeForm } from '../../../domain/visits/passcodeWindow';
import { ChipChoice, FormField, Stack, Text } from '../common';

interface Props {
  control: Control<InferType<typeof passcodeForm>>;
  edge: 'from' | 'until';
}

/** One end of a passcode's validity: the usual moment, or a time of the staff's choosing. */
export function WindowEdge({ control, edge }: Props) {
  const { t } = useTranslation();
  const name = `hours.${edge}` as const;
  const { field } = useController({ control, name });
  const timed = field.value !== null;
  return (
    <Stack gap="sm" role="group" aria-label={t(`visits.passcode.${edge}.label`)}>
      <Text>{t(`visits.passcode.${edge}.label`)}</Text>
      <ChipChoice
        options={[
          { value: false, label: t(`visits.passcode.${edge}.usual`) },
          { value: true, label: t('visits.passcode.setTime') },
        ]}
        value={timed}
        onChange={(wanted) => field.onChange(wanted ? (field.value ?? '') : null)}
      />
      {timed && (
        <FormField
          autoFocus
          control={control}
          name={name}
          label={t(`visits.passcode.${edge}.time`)}
          hint={t('common.timeHint')}
          inputMode="numeric"
        />
      )}
    </Stack>
  );
}
