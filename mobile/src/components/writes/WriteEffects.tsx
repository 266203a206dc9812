import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { KeepAwake } from '../media/KeepAwake';
import { useFeedback } from '../ui';

function useRefusalToast(): void {
  const { t } = useTranslation();
  const { store } = useRuntime().writeQueue;
  const { showToast } = useFeedback();

  useEffect(() => {
    const countRefusals = ({ writes }: ReturnType<typeof store.getState>): number =>
      writes.filter((write) => write.errorCode).length;
    return store.subscribe(
      (state, previous) => countRefusals(state) > countRefusals(previous) && showToast(t('writes.refusedToast')),
    );
  }, [store, showToast, t]);
}

export function WriteEffects(): ReactNode {
  const isUploading = useStore(useRuntime().writeQueue.store, ({ writes, progress }) =>
    writes.some(({ id, files }) => files.length > 0 && id in progress),
  );
  useRefusalToast();
  return isUploading && <KeepAwake />;
}
