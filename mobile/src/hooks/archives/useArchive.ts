import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';

export function useArchive(): ApiQuery<'getArchive'> {
  return useApiQuery('getArchive', {}, { staleTime: 0 });
}

export function useRequestArchive(): ApiMutation<'requestArchive'> {
  return useApiMutation('requestArchive', ['getArchive']);
}

export function useDownloadArchivePart(): UseMutationResult<void, Error, { archiveId: string; partNumber: number }> {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: (path) =>
      services.sharing.shareDownload(
        api.createDownload('downloadArchivePart', { path }, `linden-archive-${path.partNumber}.zip`),
      ),
  });
}
