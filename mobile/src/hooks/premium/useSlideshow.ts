import { useEffect } from 'react';
import type { ApiRequest } from '../../api/types';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useServices } from '../useRuntime';
import { useMembership } from '../useSession';

export type SlideshowSource = NonNullable<NonNullable<ApiRequest<'getSlideshow'>['query']>['source']>;

/** Signed photo URLs are valid for at least an hour, and a slideshow can run longer. */
const REFRESH_INTERVAL_MS = 30 * 60_000;

export function useSlideshow(source: SlideshowSource): ApiQuery<'getSlideshow'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'getSlideshow',
    { path: { familyId }, query: { source } },
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
}

export function useLandscapeOrientation(): void {
  const { system } = useServices();
  useEffect(() => {
    // `lockOrientation` rejects on an iPad in split view; the slideshow then uses the current orientation.
    system.lockOrientation('landscape').catch(() => undefined);
    return () => void system.lockOrientation('portrait').catch(() => undefined);
  }, [system]);
}
