import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

interface BlockSubject {
  userId: string | null;
  name: string;
}

interface Blocking {
  blocks: ApiQuery<'listBlocks'>;
  isBlocked(userId: string | null | undefined): boolean;
  /** `blockPerson` and `unblockPerson` ask for confirmation first. */
  blockPerson(person: BlockSubject): Promise<void>;
  unblockPerson(person: BlockSubject): Promise<void>;
}

export function useBlocking(): Blocking {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { confirm, showError } = useFeedback();
  const blocks = useApiQuery('listBlocks', {}, { isAvailableOffline: true });
  const mutations = { block: useApiMutation('blockUser'), unblock: useApiMutation('unblockUser') };

  async function changeBlock(action: 'block' | 'unblock', { userId, name }: BlockSubject): Promise<void> {
    const question = {
      title: t(`settings.privacy.${action}Title`, { name }),
      message: t(`settings.privacy.${action}Message`),
      confirmLabel: t(`settings.privacy.${action}`),
      isDestructive: action === 'block',
    };
    if (!userId || !(await confirm(question))) return;
    // A block filters every list, so all queries are invalidated.
    await mutations[action].mutateAsync({ path: { userId } }).then(() => queryClient.invalidateQueries(), showError);
  }

  return {
    blocks,
    isBlocked: (userId) => blocks.data?.items.some((block) => block.userId === userId) ?? false,
    blockPerson: (person) => changeBlock('block', person),
    unblockPerson: (person) => changeBlock('unblock', person),
  };
}
