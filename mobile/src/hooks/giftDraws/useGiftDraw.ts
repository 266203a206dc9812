import { useEffect, useEffectEvent } from 'react';
import type { Schemas } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';

export function useDrawActions(): {
  draw: ApiMutation<'runDraw'>;
  addition: ApiMutation<'addDrawParticipant'>;
  removal: ApiMutation<'removeDrawParticipant'>;
} {
  return {
    draw: useApiMutation('runDraw', ['getEvent']),
    addition: useApiMutation('addDrawParticipant', ['getEvent']),
    removal: useApiMutation('removeDrawParticipant', ['getEvent']),
  };
}

/**
 * A mutation, so that the match never enters the offline cache. It runs by itself if `state` is "revealed", and its
 * result is cleared when the match changes or ends.
 */
export function useRevealMatch(
  eventId: string,
  personId: string,
  state: Schemas['GiftDraw']['ownGivers'][number]['state'] | undefined,
): {
  receiverId: string | undefined;
  error: Error | null;
  isPending: boolean;
  revealMatch(onSuccess: () => void): void;
} {
  const { data, error, isIdle, isPending, mutate, reset } = useApiMutation('revealMatch', ['getEvent']);
  const request = { path: { eventId }, body: { personId } };
  const followState = useEffectEvent(() => {
    if (state !== 'revealed') reset();
    else if (isIdle) mutate(request);
  });
  useEffect(() => followState(), [state]);
  return {
    receiverId: data?.receiverPersonId,
    error,
    isPending,
    revealMatch: (onSuccess) => mutate(request, { onSuccess }),
  };
}
