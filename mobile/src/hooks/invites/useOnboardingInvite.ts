import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { useSession } from '../useSession';
import { useInvitePreview, useReceivedInvites, type InviteReference } from './useInvites';

interface OnboardingInvite {
  invite: (Schemas['InvitePreview'] & { reference: InviteReference }) | undefined;
  /** Why the opened link cannot be used. */
  inviteError: Error | null;
  declineInvite(): void;
}

/** The invite whose link the user opened, or else the newest one sent to their address. */
export function useOnboardingInvite(): OnboardingInvite {
  const pendingToken = useSession((session) => session.pendingInviteToken);
  // The session drops its token while the invite is being accepted.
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
