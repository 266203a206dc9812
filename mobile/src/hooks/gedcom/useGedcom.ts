import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import { invalidateOperations } from '../../api/queryClient';
import type { ApiRequest, Schemas } from '../../api/types';
import type { FileService } from '../../services/types';
import { PEOPLE_QUERIES } from '../people/usePeople';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';

const IMPORT_TIMEOUT_MS = 10 * 60_000;

async function readPickedFile(files: FileService, uri: string): Promise<Uint8Array> {
  const { id, bytes } = await files.importFile(uri);
  try {
    if (bytes > LIMITS.gedcomBytes) {
      throw new ApiError('LIMIT_EXCEEDED', `The file has ${bytes} bytes; the limit is ${LIMITS.gedcomBytes}.`);
    }
    return await files.readChunk(id, 0, bytes);
  } finally {
    await files.remove(id);
  }
}

/** Picks a GEDCOM file and uploads it for a preview. Resolves to null if the picker is cancelled. */
export function useGedcomPreview(): UseMutationResult<Schemas['GedcomPreview'] | null, Error, void> {
  const { api, services } = useRuntime();
  const { familyId } = useMembership();
  return useMutation({
    async mutationFn() {
      if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', 'A GEDCOM import needs a connection.');
      // Neither platform has a registered type for .ged, so the picker cannot filter.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const data = await readPickedFile(services.files, asset.uri);
      const headers = { 'Content-Type': 'application/octet-stream' };
      return api.call('createGedcomImport', { path: { familyId } }, { data, headers, timeout: IMPORT_TIMEOUT_MS });
    },
  });
}

export function useGedcomCommit(): UseMutationResult<Schemas['GedcomImport'], Error, ApiRequest<'commitGedcomImport'>> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) => api.call('commitGedcomImport', request, { timeout: IMPORT_TIMEOUT_MS }),
    onSettled: () => void invalidateOperations(queryClient, PEOPLE_QUERIES),
  });
}

export function useGedcomImports(): ApiQuery<'listGedcomImports'> {
  return useApiQuery('listGedcomImports', { path: { familyId: useMembership().familyId } });
}

/** Never cached, because the user decides by it. */
export function useGedcomUndoPreview(gedcomImportId: string, enabled: boolean): ApiQuery<'previewGedcomUndo'> {
  return useApiQuery('previewGedcomUndo', { path: { gedcomImportId } }, { staleTime: 0, gcTime: 0, enabled });
}

export function useGedcomExport(): UseMutationResult<void, Error, void> {
  const { api, services } = useRuntime();
  const { familyId } = useMembership();
  return useMutation({
    mutationFn: () =>
      services.sharing.shareDownload(api.createDownload('exportGedcom', { path: { familyId } }, 'family-tree.ged')),
  });
}
