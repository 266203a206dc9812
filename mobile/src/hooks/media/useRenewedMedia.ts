import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { isLocalFile, type MediaItem } from '../../api/upload';
import { getErrorCode } from '../../api/errors';
import { useApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';

/** `media`, with new URLs after `renew`. Call that when a load fails, because a signature lasts one to two hours. */
export function useRenewedMedia(media: MediaItem): { media: MediaItem; renew(): void } {
  const { api } = useRuntime();
  const [renewal, setRenewal] = useState<{ expired: MediaItem; renewed: Schemas['Media'] }>();
  return {
    media: renewal?.expired === media ? renewal.renewed : media,
    renew() {
      if (isLocalFile(media)) return;
      // The same URL is not loaded again, so a file that fails for another reason causes no loop.
      api.call('getMedia', { path: { mediaId: media.id } }).then(
        (renewed) => setRenewal({ expired: media, renewed }),
        () => undefined,
      );
    },
  };
}

/** True once the user can no longer see `media`, which a screen received as a parameter. */
export function useIsMediaGone(media: MediaItem | undefined): boolean {
  const enabled = media !== undefined && !isLocalFile(media);
  const { error } = useApiQuery('getMedia', { path: { mediaId: media?.id ?? '' } }, { enabled, gcTime: 0 });
  return getErrorCode(error) === 'NOT_FOUND';
}
