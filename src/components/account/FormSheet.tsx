import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '../../../domain/refusal';
import { useDialogs } from '../../context/dialogs';
import { Button, RefusalNote, Sheet } from '../common';

interface Props {
  title: string;
  actionLabel: string;
  dirty?: boolean;
  busy: boolean;
  refusal: Refusal | null;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before typing is thrown away. */
export function FormSheet({ title, actionLabel, dirty, busy, refusal, onSubmit, onClose, children }: Props) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const mayDiscard = () =>
    confirm({
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
  return (
    <Sheet
      title={title}
      onClose={async () => (!dirty || (await mayDiscard())) && onClose()}
      footer={
        <>
          <RefusalNote refusal={refusal} />
          <Button label={actionLabel} busy={busy} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
