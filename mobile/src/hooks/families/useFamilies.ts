import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { RequestBody } from '../../api/types';
import { uploadFile, type LocalFile } from '../../api/upload';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';

export interface FamilyEntry {
  destination: { familyName: string } | { invite: RequestBody<'acceptInvite'>['invite'] };
  /** Required when the account has no membership. */
  profile?: { name: string; birthDate: string | null; photo?: LocalFile | null };
}

/** Creates or joins a family, and makes it the session's current family. */
export function useEnterFamily(): UseMutationResult<void, Error, FamilyEntry> {
  const { api, services, session, queryClient, refreshAccount, sendNow } = useRuntime();
  // A retry must send the same request, so that `sendNow` reuses its idempotency key.
  const mediaIds = useRef(new Map<string, string>());

  async function uploadOnce(photo: LocalFile): Promise<string> {
    const mediaId = mediaIds.current.get(photo.id) ?? (await uploadFile(api, services.files, photo, {}));
    mediaIds.current.set(photo.id, mediaId);
    return mediaId;
  }

  return useMutation({
    async mutationFn({ destination, profile: details }) {
      const photoId = details?.photo && (await uploadOnce(details.photo));
      const profile = details && { name: details.name, birthDate: details.birthDate, photoId };
      // The membership can arrive over the socket before the response, and `usePendingLinks` would reopen
      // `pendingInviteToken`.
      const { pendingInviteToken } = session.getState();
      session.setState({ pendingInviteToken: null });
      try {
        const { familyId } = await ('invite' in destination
          ? sendNow('acceptInvite', { body: { invite: destination.invite, profile } })
          : sendNow('createFamily', { body: { name: destination.familyName, profile } }));
        await refreshAccount();
        session.setState({ familyId });
        void queryClient.invalidateQueries({ queryKey: ['listReceivedInvites'] });
      } catch (error) {
        session.setState({ pendingInviteToken });
        throw error;
      }
    },
  });
}

export function useSwitchFamily(): (familyId: string) => void {
  const { session } = useRuntime();
  return (familyId) => session.setState({ familyId });
}

export function useRenameFamily(): ApiMutation<'renameFamily'> {
  return useApiMutation('renameFamily');
}

export function useSetMemberRole(): ApiMutation<'setMemberRole'> {
  return useApiMutation('setMemberRole', ['listPeople']);
}

export function useRemoveMember(): ApiMutation<'removeMember'> {
  return useApiMutation('removeMember', ['listPeople', 'getTree']);
}

export function useFamilyStorage(): ApiQuery<'getFamilyStorage'> {
  return useApiQuery('getFamilyStorage', { path: { familyId: useMembership().familyId } }, { staleTime: 0 });
}
