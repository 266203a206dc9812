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

/** A mutation, so that the match never enters the offline cache. */
export function useRevealMatch(): ApiMutation<'revealMatch'> {
  return useApiMutation('revealMatch', ['getEvent']);
}
