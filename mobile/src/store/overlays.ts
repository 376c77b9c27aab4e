import { create } from 'zustand';
import type { Tone } from '../theme/theme';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastMessage {
  id: number;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

interface Overlays {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: ToastMessage | null;
}

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null }));

/** Asks in a dialog. Close any open sheet first: iOS shows one modal at a time. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** Closes the question with this title, if it is open, as though it had been declined. */
export function withdrawQuestion(title: string): void {
  const { question } = useOverlays.getState();
  if (question?.title === title) question.answer(false);
}

let toastCount = 0;

export function toast(message: string, options: Pick<ToastMessage, 'tone' | 'action'> = {}): void {
  useOverlays.setState({ toast: { id: ++toastCount, message, ...options } });
}

export const dismissToast = () => useOverlays.setState({ toast: null });
