import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findDeathReport } from '../../db/repositories/deathReports.js';
import { findMember, type Member } from '../../db/repositories/families.js';
import { revokePendingInvitesTo, updateInviteStatus, type InviteRow } from '../../db/repositories/invites.js';
import { findFormerPersonId, findFormerUserId, linkMember, recordInviter } from '../../db/repositories/memberships.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Membership } from '../../schemas/accounts.js';
import type { ProfileInput } from '../../schemas/families.js';
import { guardHandover } from '../accessGrants/handover.js';
import { requireUser } from '../accounts/accounts.js';
import { memberJoined, personChanged } from '../families/events.js';
import { addMember } from '../families/families.js';
import { requireFamilyPerson } from '../families/members.js';
import { completeJoining, resolveProfile } from '../families/onboarding.js';
import { revokeDeathReport } from '../people/memorials.js';
import { createRelationship } from '../people/relationships.js';
import { inviteAccepted } from './events.js';
import { assertCanHandOver, createAlreadyMemberError } from './invites.js';
import { listUsableInvitesTo, requireUsableInvite } from './previews.js';

function requireInvite(
  context: Context,
  userId: string,
  reference: { token: string } | { inviteId: string },
): InviteRow {
  if ('token' in reference) return requireUsableInvite(context, reference.token);
  const invite = listUsableInvitesTo(context, userId).find(({ id }) => id === reference.inviteId);
  if (!invite) throw createNotFoundError('invite', reference.inviteId);
  return invite;
}

/** The former Person of `userId` in the family, or else the Person of a "self" `invite`, after `guardHandover`. */
function claimPerson(context: Context, userId: string, invite: InviteRow): string | undefined {
  const formerPersonId = findFormerPersonId(context.database, { userId, familyId: invite.familyId });
  if (formerPersonId || invite.relationType !== 'self') return formerPersonId;
  const person = requireFamilyPerson(context, invite.familyId, invite.relatedPersonId);
  if (person.userId || findFormerUserId(context.database, person.id)) {
    throw new ApiError(409, 'PERSON_TAKEN', `Person "${person.id}" belongs to another account.`);
  }
  assertCanHandOver(context, invite.inviterId, person);
  guardHandover(context, { actorId: invite.inviterId, personId: person.id, reason: 'invite' });
  return person.id;
}

function linkPerson(context: Context, member: Member, profile: ProfileInput): Member {
  // A former member who accepts an invite is alive.
  if (findDeathReport(context.database, member.personId)) {
    revokeDeathReport(context, requireFamilyPerson(context, member.familyId, member.personId));
  }
  linkMember(context.database, { ...member, ...profile });
  context.jobs.raise(personChanged, { personId: member.personId });
  context.jobs.raise(memberJoined, member);
  return member;
}

function addPlacedMember(context: Context, userId: string, invite: InviteRow, profile: ProfileInput): Member {
  const { familyId, relationType, relatedPersonId } = invite;
  const member = addMember(context, {
    userId,
    familyId,
    name: profile.name,
    birthDate: profile.birthDate,
    isAdmin: false,
  });
  createRelationship(context, invite.inviterId, familyId, {
    type: relationType === 'partner' ? 'partner' : 'parent',
    fromPersonId: relationType === 'parent' ? member.personId : relatedPersonId,
    toPersonId: relationType === 'parent' ? relatedPersonId : member.personId,
  });
  return member;
}

export function acceptInvite(
  context: Context,
  userId: string,
  input: { invite: { token: string } | { inviteId: string }; profile?: ProfileInput },
): Membership {
  const { database } = context;
  return database.transaction(() => {
    const invite = requireInvite(context, userId, input.invite);
    const { familyId } = invite;
    if (findMember(database, { userId, familyId })) throw createAlreadyMemberError(familyId);

    const profile = resolveProfile(context, userId, input.profile);
    const personId = claimPerson(context, userId, invite);
    const member = personId
      ? linkPerson(context, { userId, familyId, personId, isAdmin: 0 }, profile)
      : addPlacedMember(context, userId, invite, profile);
    recordInviter(database, { ...member, inviterId: invite.inviterId, joinedAt: getTimestamp(context.clock) });
    updateInviteStatus(database, { id: invite.id, status: 'accepted' });
    revokePendingInvitesTo(database, { email: requireUser(context, userId).email, familyId });

    context.jobs.raise(inviteAccepted, { familyId, userId });
    return completeJoining(context, member, profile);
  });
}
