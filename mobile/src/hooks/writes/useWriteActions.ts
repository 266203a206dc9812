import { useTranslation } from 'react-i18next';
import type { QueuedWrite } from '../../stores/writeStore';
import { getWriteDefinition } from '../../sync/definitions';
import { useFeedback } from '../useFeedback';
import { useIsConnected } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

interface WriteActions {
  /** False while the server may have the write and cannot be asked. */
  canDiscard: boolean;
  confirmDiscard(): Promise<void>;
  retry(): void;
}

export function useWriteActions(write: QueuedWrite): WriteActions {
  const { t } = useTranslation();
  const { writeQueue, api } = useRuntime();
  const { confirm, showToast, showError } = useFeedback();
  const isConnected = useIsConnected();
  const isDeletable = getWriteDefinition(write).deletedBy !== undefined;
  const unconfirmedMessage = t(isDeletable ? 'writes.discardUnconfirmedCreate' : 'writes.discardUnconfirmed');

  return {
    canDiscard: !write.isUnconfirmed || isDeletable || isConnected,
    async confirmDiscard() {
      const message = write.isUnconfirmed ? unconfirmedMessage : t('writes.discardMessage');
      const question = { title: t('writes.discardTitle'), message, confirmLabel: t('common.discard') };
      if (!(await confirm({ ...question, isDestructive: true }))) return;
      await writeQueue
        .discard(write)
        .then((isDiscarded) => isDiscarded || showToast(t('writes.alreadySent')), showError);
    },
    retry() {
      api.reachability.check();
      if (write.errorCode) writeQueue.retry(write.id);
      else writeQueue.flush();
    },
  };
}
