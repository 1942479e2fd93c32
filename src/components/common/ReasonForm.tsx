import { yupResolver } from '@hookform/resolvers/yup';
import type { ComponentProps, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { reasonForm } from '../../../domain/orders/operations';
import type { Refusal } from '../../../domain/refusal';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { Button } from './Button';
import { ChipChoice } from './Chips';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

interface Props {
  title: string;
  /** Reasons that take one tap. */
  usual: string[];
  /** Whatever more a reason calls for. */
  renderQuestion?: (reason: string) => ReactNode;
  action: Omit<ComponentProps<typeof Button>, 'onPress'>;
  refusal: Refusal | null;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for anything that goes on record with its reason. */
export function ReasonForm({
  title,
  usual,
  renderQuestion,
  action,
  refusal,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(reasonForm),
    defaultValues: { reason: '' },
  });
  const typed = useWatch({ control, name: 'reason' });
  const submit = handleSubmit(({ reason }) => onConfirm(reason));
  return (
    <FormSheet
      title={title}
      action={<Button {...action} disabled={!online || action.disabled} onPress={() => submit()} />}
      dirty={typed !== '' && !usual.includes(typed)}
      refusal={refusal}
      onClose={onClose}
    >
      {children}
      <ChipChoice
        options={usual.map((label) => ({ label, value: label }))}
        value={typed}
        onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
      />
      {renderQuestion?.(typed)}
      <FormField control={control} name="reason" label={t('orders.reason')} />
    </FormSheet>
  );
}
