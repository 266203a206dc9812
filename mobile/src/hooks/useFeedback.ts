import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Resolves to true if the user confirms. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  showToast(message: string): void;
  /** Shows the message that `describeError` gives for `error` in a toast. */
  showError(error: unknown): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside <FeedbackProvider>.');
  return feedback;
}
