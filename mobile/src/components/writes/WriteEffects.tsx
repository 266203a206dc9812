import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useRuntime } from '../../hooks/useRuntime';
import type { QueuedWrite } from '../../stores/writeStore';
import { KeepAwake } from '../media/KeepAwake';

function useRefusalToast(): void {
  const { t } = useTranslation();
  const { store } = useRuntime().writeQueue;
  const { showToast } = useFeedback();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    // An open thread shows its refused message itself, where the toast would cover it.
    const isInOpenThread = ({ operationId, request }: QueuedWrite): boolean =>
      operationId === 'sendMessage' && Object.values(request.path ?? {}).some(isOnScreen);
    const countRefusals = ({ writes }: ReturnType<typeof store.getState>): number =>
      writes.filter((write) => write.errorCode && !isInOpenThread(write)).length;
    return store.subscribe(
      (state, previous) => countRefusals(state) > countRefusals(previous) && showToast(t('writes.refusedToast')),
    );
  }, [store, showToast, t, isOnScreen]);
}

export function WriteEffects(): ReactNode {
  const isUploading = useStore(useRuntime().writeQueue.store, ({ writes, progress }) =>
    writes.some(({ id, files }) => files.length > 0 && id in progress),
  );
  useRefusalToast();
  return isUploading && <KeepAwake />;
}
