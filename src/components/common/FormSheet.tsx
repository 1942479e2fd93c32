import type { ReactNode } from 'react';
import type { Refusal } from '../../../domain/refusal';
import { RefusalNote } from './Callout';
import { Sheet } from './Sheet';
import { useSheetGuard } from './useDiscardGuard';

interface Props {
  title: string;
  /** The button that sends the form. */
  action: ReactNode;
  dirty?: boolean;
  refusal: Refusal | null;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before typing is thrown away. */
export function FormSheet({ title, action, dirty = false, refusal, onClose, children }: Props) {
  return (
    <Sheet
      title={title}
      onClose={useSheetGuard(dirty, onClose)}
      footer={
        <>
          <RefusalNote refusal={refusal} />
          {action}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
