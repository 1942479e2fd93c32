import type { ReactNode } from 'react';
import type { Refusal } from '../../../domain/refusal';
import { Button, RefusalNote, Sheet, useSheetGuard } from '../common';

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
export function FormSheet({
  title,
  actionLabel,
  dirty = false,
  busy,
  refusal,
  onSubmit,
  onClose,
  children,
}: Props) {
  return (
    <Sheet
      title={title}
      onClose={useSheetGuard(dirty, onClose)}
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
