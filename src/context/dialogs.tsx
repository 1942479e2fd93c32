import { createContext, use, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { without } from '../../domain/lists';

const TOAST_MS = 3000;

export interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  cancellable: boolean;
  answer: (confirmed: boolean) => void;
}

interface Dialogs {
  /** Resolves to true only if the person confirms. */
  confirm: (question: Question) => Promise<boolean>;
  /** Something that must be read, with one button. */
  inform: (statement: Question) => Promise<unknown>;
  /** A short line that goes away by itself. */
  toast: (text: string) => void;
}

interface Shown {
  question: OpenQuestion | undefined;
  toast: string | undefined;
}

const DialogsContext = createContext<(Dialogs & { addOutlet: (id: string) => () => void }) | null>(null);
const ShownContext = createContext<Shown & { outlet?: string }>({ question: undefined, toast: undefined });

export function DialogProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [toast, setToast] = useState<{ text: string }>();
  const [outlets, setOutlets] = useState<string[]>([]);

  const dialogs = useMemo(() => {
    const ask = (question: Question, cancellable: boolean) =>
      new Promise<boolean>((resolve) => {
        const open: OpenQuestion = {
          ...question,
          cancellable,
          answer(confirmed) {
            setQuestions((all) => without(all, open));
            resolve(confirmed);
          },
        };
        Keyboard.dismiss();
        setQuestions((all) => [...all, open]);
      });
    return {
      confirm: (question: Question) => ask(question, true),
      inform: (statement: Question) => ask(statement, false),
      toast(text: string) {
        AccessibilityInfo.announceForAccessibility(text);
        setToast({ text });
      },
      addOutlet(id: string) {
        setOutlets((all) => [...all, id]);
        return () => setOutlets((all) => without(all, id));
      },
    };
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const shown = useMemo(
    () => ({ question: questions[0], toast: toast?.text, outlet: outlets.at(-1) }),
    [questions, toast, outlets],
  );
  return (
    <DialogsContext value={dialogs}>
      <ShownContext value={shown}>{children}</ShownContext>
    </DialogsContext>
  );
}

function useDialogHost() {
  const host = use(DialogsContext);
  if (!host) throw new Error('Dialogs need a DialogProvider above them');
  return host;
}

export const useDialogs: () => Dialogs = useDialogHost;

/** A sheet is a native window that covers the app's, so each has an outlet, and only the topmost one shows anything. */
export function useDialogOutlet(): Shown | undefined {
  const id = useId();
  const { addOutlet } = useDialogHost();
  const shown = use(ShownContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return shown.outlet === id ? shown : undefined;
}
