import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findFamily, findMember } from '../../db/repositories/families.js';
import { findInviteByTokenHash, listInvitesAddressedTo, type InviteRow } from '../../db/repositories/invites.js';
import { findPerson } from '../../db/repositories/people.js';
import { ApiError } from '../../errors.js';
import type { InvitePreview } from '../../schemas/invites.js';
import { hashToken } from '../../tokens.js';
import { loadMedia } from '../media/attachments.js';
import { canEditPerson } from '../people/permissions.js';

export function presentInvitePreview(context: Context, invite: InviteRow): InvitePreview {
  const { database } = context;
  const inviterPersonId = findMember(database, { userId: invite.inviterId, familyId: invite.familyId })?.personId ?? '';
  const invitee = invite.relationType === 'self' ? findPerson(database, invite.relatedPersonId) : undefined;
  // A link can be in anyone's hands, so it shows only the details that its inviter may edit.
  const card = invitee && canEditPerson(context, invite.inviterId, invitee) ? invitee : undefined;
  return {
    id: invite.id,
    familyId: invite.familyId,
    familyName: findFamily(database, invite.familyId)?.name ?? '',
    inviterName: findPerson(database, inviterPersonId)?.name ?? '',
    inviterPhoto: loadMedia(context, { type: 'person', id: inviterPersonId })[0] ?? null,
    inviteeName: invitee && !invitee.isUnknownParent ? invitee.name : null,
    inviteeBirthDate: card?.birthDate ?? null,
    inviteePhoto: (card && loadMedia(context, { type: 'person', id: card.id })[0]) ?? null,
  };
}

export function requireUsableInvite(context: Context, token: string): InviteRow {
  const invite = findInviteByTokenHash(context.database, hashToken(token));
  if (!invite) throw new ApiError(404, 'INVITE_NOT_FOUND', `No invite has this token (length ${token.length}).`);
  if (invite.status === 'accepted')
    throw new ApiError(410, 'INVITE_USED', `Invite "${invite.id}" was already accepted.`);
  if (invite.status === 'revoked') throw new ApiError(410, 'INVITE_REVOKED', `Invite "${invite.id}" was revoked.`);
  if (invite.expiresAt <= getTimestamp(context.clock)) {
    throw new ApiError(410, 'INVITE_EXPIRED', `Invite "${invite.id}" expired at ${invite.expiresAt}.`);
  }
  return invite;
}

export function previewInvite(context: Context, token: string): InvitePreview {
  return presentInvitePreview(context, requireUsableInvite(context, token));
}

export function listUsableInvitesTo(context: Context, userId: string): InviteRow[] {
  return listInvitesAddressedTo(context.database, { viewerId: userId, now: getTimestamp(context.clock) });
}

/** The newest invite to each family that `userId` is not a member of. */
export function listReceivedInvites(context: Context, userId: string): InvitePreview[] {
  return listUsableInvitesTo(context, userId)
    .filter(({ familyId }, index, invites) => invites.findIndex((other) => other.familyId === familyId) === index)
    .filter(({ familyId }) => !findMember(context.database, { userId, familyId }))
    .map((invite) => presentInvitePreview(context, invite));
}
