import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { useSession } from '../useSession';
import { useInvitePreview, useReceivedInvites, type InviteReference } from './useInvites';

interface OnboardingInvite {
  invite: (Schemas['InvitePreview'] & { reference: InviteReference }) | undefined;
  /** The error of previewing `pendingInviteToken`. */
  inviteError: Error | null;
  declineInvite(): void;
}

/** Returns the invite of `pendingInviteToken`, or else the newest invite to the account's address. */
export function useOnboardingInvite(): OnboardingInvite {
  const pendingToken = useSession((session) => session.pendingInviteToken);
  // `useEnterFamily` clears `pendingInviteToken` during its request, so `token` keeps a copy.
  const [token, setToken] = useState(pendingToken);
  if (pendingToken && pendingToken !== token) setToken(pendingToken);
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const linkPreview = useInvitePreview(token ? { token } : null);
  const receivedInvites = useReceivedInvites();

  const invite = [
    ...(token && linkPreview.data ? [{ ...linkPreview.data, reference: { token } }] : []),
    ...receivedInvites.map((preview) => ({ ...preview, reference: { inviteId: preview.id } })),
  ].find(({ id }) => !declinedIds.includes(id));

  return {
    invite,
    inviteError: invite ? null : linkPreview.error,
    declineInvite: () => setDeclinedIds([...declinedIds, invite?.id ?? '']),
  };
}
