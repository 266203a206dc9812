import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as DocumentPicker from 'expo-document-picker';
import { useRef, useState } from 'react';
import { ApiError } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import { invalidateOperations } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { uploadFile, type LocalFile } from '../../api/upload';
import type { Download } from '../../services/types';
import { usePickMedia } from '../media/usePickMedia';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useRuntime, useServices } from '../useRuntime';

// Nothing here uses the offline cache or the write queue, which both keep data on the phone.

export interface PickedDocument {
  file: LocalFile;
  title: string;
  extension: string;
}

export type DocumentSource = 'files' | 'library' | 'camera';

/** Polling detects the expiry of the server's unlock. */
const LOCK_CHECK_INTERVAL_MS = 60_000;
const FILE_NAME_PATTERN = /^(.*)\.([a-z0-9]{1,16})$/i;

export function useVaultItems(): PagedQuery<Schemas['VaultItem']> {
  return useApiPages('listVaultItems', {}, { gcTime: 0, staleTime: 0, refetchInterval: LOCK_CHECK_INTERVAL_MS });
}

export function useRenameVaultItem(): ApiMutation<'renameVaultItem'> {
  return useApiMutation('renameVaultItem', ['listVaultItems']);
}

export function useDeleteVaultItem(): ApiMutation<'deleteVaultItem'> {
  return useApiMutation('deleteVaultItem', ['listVaultItems']);
}

export function useVaultDownload(): (item: Schemas['VaultItem']) => Download {
  const { api } = useRuntime();
  return ({ id, fileName }) => api.createDownload('downloadVaultItem', { path: { vaultItemId: id } }, fileName);
}

/** Returns a function that resolves to the document picked from `source`, or to undefined on cancel. */
export function usePickDocument(): (source: DocumentSource) => Promise<PickedDocument | undefined> {
  const { files } = useServices();
  const pickMedia = usePickMedia();
  return async (source) => {
    if (source !== 'files') {
      const [photo] = await pickMedia({ source, kinds: ['photo'] });
      const extension = photo?.id.match(FILE_NAME_PATTERN)?.[2] ?? 'jpg';
      return photo && { file: { ...photo, kind: 'document' }, title: '', extension };
    }
    const asset = (await DocumentPicker.getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    if ((asset.size ?? 0) > LIMITS.uploadBytes) {
      throw new ApiError('FILE_TOO_LARGE', `The file has ${asset.size} bytes; the limit is ${LIMITS.uploadBytes}.`);
    }
    const [, title = asset.name, extension = ''] = asset.name.match(FILE_NAME_PATTERN) ?? [];
    return { file: { ...(await files.importFile(asset.uri)), kind: 'document' }, title, extension };
  };
}

/** The mutation's input is the title. A retry resumes the upload. */
export function useAddVaultItem({ file, extension }: PickedDocument): {
  addition: UseMutationResult<void, Error, string>;
  fraction: number;
} {
  const { api, services, queryClient } = useRuntime();
  const [fraction, setFraction] = useState(0);
  const startedMediaId = useRef<string>(undefined);
  const addition = useMutation({
    async mutationFn(title: string) {
      if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', 'A vault upload needs a connection.');
      const mediaId = await uploadFile(api, services.files, file, {
        mediaId: startedMediaId.current,
        onCreated: (id) => (startedMediaId.current = id),
        onProgress: (sentBytes) => setFraction(sentBytes / file.bytes),
      });
      await api.call(
        'createVaultItem',
        { body: { title, extension, mediaId } },
        { headers: { 'Idempotency-Key': mediaId } },
      );
      await invalidateOperations(queryClient, ['listVaultItems']);
    },
  });
  return { addition, fraction };
}
