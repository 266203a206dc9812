import { useEffect } from 'react';
import type { ApiRequest } from '../../api/types';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useServices } from '../useRuntime';
import { useMembership } from '../useSession';

export type SlideshowSource = NonNullable<NonNullable<ApiRequest<'getSlideshow'>['query']>['source']>;

/** Photo URLs last at least an hour, and a show can run all day. */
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
    // An iPad in split view refuses the lock, and the show then plays as the window is.
    system.lockOrientation('landscape').catch(() => undefined);
    return () => void system.lockOrientation('portrait').catch(() => undefined);
  }, [system]);
}
