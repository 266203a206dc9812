import { useFeedback } from './useFeedback';

type Question = Parameters<ReturnType<typeof useFeedback>['confirm']>[0];

/** Returns a function that opens a destructive confirmation dialog, runs `action` if confirmed, and shows its error. */
export function useConfirmedAction(): (question: Question, action: () => Promise<unknown>) => Promise<void> {
  const { confirm, showError } = useFeedback();
  return async (question, action) => {
    if (await confirm({ isDestructive: true, ...question })) await action().catch(showError);
  };
}
