import type { Context } from '../../context.js';
import { findInvite } from '../../db/repositories/invites.js';
import { notifyUsers } from '../notifications/notify.js';

/** Tells the inviter that the mail server refused the address of a pending invite. */
export function reportInviteBounce(context: Context, inviteId: string): void {
  const invite = findInvite(context.database, inviteId);
  if (invite?.status !== 'pending' || !invite.email) return;
  notifyUsers(context, {
    kind: 'inviteBounced',
    group: 'account',
    isMandatory: true,
    familyId: invite.familyId,
    recipientIds: [invite.inviterId],
    source: { type: 'family', id: invite.familyId },
    target: { type: 'sentInvites', id: invite.familyId },
    parameters: { email: invite.email },
  });
}
