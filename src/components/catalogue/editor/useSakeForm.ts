import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  isSameSake,
  sakeEditOf,
  sakeForm,
  sakeFormOf,
  type SakeForm,
} from '../../../../domain/catalogue/forms';
import { useDialogs } from '../../../context/dialogs';
import { newId } from '../../../device/ids';
import { useTranslation } from '../../../i18n';
import { selectSakes } from '../../../store/catalogue';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectAllOffers } from '../../../store/menu/offers';
import { useDiscardGuard } from '../../common';

/** Edits the sake with this id, or without one makes a new sake. */
export function useSakeForm(storedId: string | undefined) {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const [sakeId] = useState(() => storedId ?? newId());
  const sakes = useAppSelector(selectSakes);
  const offer = useAppSelector((state) => selectAllOffers(state)[sakeId]);
  const sake = storedId ? sakes[storedId] : undefined;

  const [opened] = useState(() => sakeFormOf(sake, offer));
  const { control, formState, handleSubmit, register } = useForm<SakeForm>({
    resolver: yupResolver(sakeForm),
    defaultValues: opened,
  });
  register('nameEn', { deps: 'nameJa' });
  const { isDirty, errors } = formState;
  const leave = useDiscardGuard(isDirty);
  const { run, busy, refusal } = useOperation('saveSake');

  const makesTwin = (values: SakeForm) =>
    !isSameSake(opened, values) &&
    Object.values(sakes).some((other) => other.id !== sakeId && isSameSake(other, values));
  const confirmTwin = () =>
    confirm({
      title: t('catalogue.editor.twin'),
      message: t('catalogue.editor.twinHint'),
      confirmLabel: t('catalogue.editor.saveAnyway'),
    });

  const save = handleSubmit(async (values) => {
    if (makesTwin(values) && !(await confirmTwin())) return;
    if (!(await run(sakeEditOf(sakeId, opened, values))).ok) return;
    toast(t('common.saved'));
    leave();
  });

  return {
    sakeId,
    sake,
    offer,
    control,
    invalid: Object.keys(errors).length > 0,
    busy,
    refusal,
    save,
    leaveIfUntouched: () => void (isDirty || leave()),
  };
}
