import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { isEmailAddress } from '../../utils/text';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership, useSession } from '../useSession';
import { useWrite, type Write } from '../useWrite';

export function useSentInvites(): ApiQuery<'listInvites'> {
  return useApiQuery(
    'listInvites',
    { path: { familyId: useMembership().familyId } },
    { staleTime: 0, isAvailableOffline: true },
  );
}

/** For a link, whose `url` is needed at once. An invite by email goes through the queue. */
export function useCreateInvite(): ApiMutation<'createInvite'> {
  return useApiMutation('createInvite', ['listInvites']);
}

export function useEmailInvite(): Write<'createInvite'> {
  return useWrite('createInvite');
}

export function useResendInvite(): ApiMutation<'resendInvite'> {
  return useApiMutation('resendInvite', ['listInvites']);
}

/** Returns the discoverable account whose address equals `email`, or null. */
export function useInvitee(email: string): Schemas['Invitee'] | null {
  return (
    useApiQuery('findInvitee', { body: { email: email.trim() } }, { enabled: isEmailAddress(email) }).data?.invitee ??
    null
  );
}

/** The pending invites to the signed-in account's address. */
export function useReceivedInvites(): Schemas['InvitePreview'][] {
  const isSignedIn = useSession((session) => session.account !== null);
  return useApiQuery('listReceivedInvites', {}, { enabled: isSignedIn, staleTime: 0 }).data?.items ?? [];
}

export type InviteReference = { token: string } | { inviteId: string };

/** The data is null if `reference.inviteId` is not among the account's pending invites. */
export function useInvitePreview(reference: InviteReference | null): UseQueryResult<Schemas['InvitePreview'] | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['previewInvite', reference],
    enabled: reference !== null,
    staleTime: 0,
    async queryFn() {
      if (reference && 'token' in reference) return api.call('previewInvite', { body: reference });
      return (await api.call('listReceivedInvites', {})).items.find(({ id }) => id === reference?.inviteId) ?? null;
    },
  });
}

/** Returns a function that stores a pasted invite's `token` as `pendingInviteToken`. */
export function useReceiveInvite(): (token: string) => void {
  const { session } = useRuntime();
  return (token) => session.setState({ pendingInviteToken: token });
}
