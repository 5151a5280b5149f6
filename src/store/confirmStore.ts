import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

interface ConfirmState {
  open: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useConfirmStore = create<ConfirmState>(() => ({ open: null }));

/** Asks in a dialog, and resolves to whether the fan agreed. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmStore.setState({ open: { ...question, answer } });
  });
}
