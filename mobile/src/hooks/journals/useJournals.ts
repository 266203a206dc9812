import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { uploadFile, type LocalFile } from '../../api/upload';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useWrite, type Write } from '../useWrite';

export function useJournals(ownerPersonId?: string): PagedQuery<Schemas['JournalSummary']> {
  const { familyId } = useMembership();
  return useApiPages('listJournals', { path: { familyId }, query: { ownerPersonId } }, { isAvailableOffline: true });
}

export function useJournal(journalId: string): ApiQuery<'getJournal'> {
  return useApiQuery('getJournal', { path: { journalId } }, { isAvailableOffline: true });
}

export function useDeleteJournal(): Write<'deleteJournal'> {
  return useWrite('deleteJournal');
}

export function useDescendants(): PagedQuery<Schemas['Person']> {
  const { familyId } = useMembership();
  const request = { path: { familyId }, query: { limit: LIMITS.pageSize } };
  return useApiPages('listDescendants', request, { staleTime: 0, isAvailableOffline: true });
}

/** Uploads a photo immediately and resolves to its URL, because the editor's webview cannot read app storage. */
export function usePhotoUpload(): UseMutationResult<string, Error, LocalFile> {
  const { api, services } = useRuntime();
  return useMutation({
    async mutationFn(file) {
      if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', 'A journal photo needs a connection.');
      const mediaId = await uploadFile(api, services.files, file, {});
      return (await api.call('getMedia', { path: { mediaId } })).url;
    },
  });
}
