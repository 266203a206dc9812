import { useFeedback } from './useFeedback';

type Question = Parameters<ReturnType<typeof useFeedback>['confirm']>[0];

/** Returns a function that asks a destructive question, runs `action` on a yes, and shows its failure. */
export function useConfirmedAction(): (question: Question, action: () => Promise<unknown>) => Promise<void> {
  const { confirm, showError } = useFeedback();
  return async (question, action) => {
    if (await confirm({ isDestructive: true, ...question })) await action().catch(showError);
  };
}
