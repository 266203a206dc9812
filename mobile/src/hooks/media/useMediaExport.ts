import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Download } from '../../services/types';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useExplainDeniedAccess } from './useExplainDeniedAccess';

interface MediaExport {
  saveToLibrary(mediaId: string): void;
  share(mediaId: string): void;
  isSaving: boolean;
  isSharing: boolean;
}

/** Saves the full-resolution file to the photo library, or passes it to the share sheet. */
export function useMediaExport(): MediaExport {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { showToast, showError } = useFeedback();
  const explainDeniedAccess = useExplainDeniedAccess();

  async function loadDownload(mediaId: string): Promise<Download> {
    const { fullUrl, fileName } = await api.call('getMedia', { path: { mediaId } });
    return { url: fullUrl, fileName };
  }

  const saving = useMutation({
    mutationFn: async (mediaId: string) => services.sharing.saveToLibrary(await loadDownload(mediaId)),
    onSuccess: (isSaved) => (isSaved ? showToast(t('media.saved')) : void explainDeniedAccess('library')),
    onError: showError,
  });
  const sharing = useMutation({
    mutationFn: async (mediaId: string) => services.sharing.shareDownload(await loadDownload(mediaId)),
    onError: showError,
  });
  return {
    saveToLibrary: saving.mutate,
    share: sharing.mutate,
    isSaving: saving.isPending,
    isSharing: sharing.isPending,
  };
}
