import { useEffect } from 'react';
import { useDialogs } from '../context/dialogs';
import { useTranslation } from '../i18n';
import { refusalText } from '../i18n/messages';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refusalShown, selectEditRefusal } from '../store/sync/outbox';

/** A queued edit can be refused long after its screen has closed, so the app itself says so. */
export function useRefusedEditAlerts(): void {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(selectEditRefusal);
  useEffect(() => {
    if (!refusal) return;
    dispatch(refusalShown());
    void inform({ title: t('common.editNotSaved'), message: refusalText(t, refusal) });
  }, [refusal, dispatch, inform, t]);
}
