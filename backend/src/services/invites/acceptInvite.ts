import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findDeathReport } from '../../db/repositories/deathReports.js';
import { findMember, type Member } from '../../db/repositories/families.js';
import { detachFromImports } from '../../db/repositories/gedcomUndo.js';
import { listPendingInvitesAbout, listPendingInvitesTo, type InviteRow } from '../../db/repositories/invites.js';
import { findFormerPersonId, findFormerUserId, linkMember, recordInviter } from '../../db/repositories/memberships.js';
import { listAdjacentRelationships } from '../../db/repositories/relationships.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Membership } from '../../schemas/accounts.js';
import type { ProfileInput } from '../../schemas/families.js';
import { combineDates } from '../../shared/partialDates.js';
import { guardHandover } from '../accessGrants/handover.js';
import { requireUser } from '../accounts/accounts.js';
import { memberJoined, personChanged } from '../families/events.js';
import { addMember } from '../families/families.js';
import { requireFamilyPerson } from '../families/members.js';
import { completeJoining, resolveProfile } from '../families/onboarding.js';
import { revokeDeathReport } from '../people/memorials.js';
import { mergePeople } from '../people/merge.js';
import { applyUnlessRefused } from '../writes/applyUnlessRefused.js';
import { inviteAccepted } from './events.js';
import { assertCanHandOver, closeInvite, createAlreadyMemberError } from './invites.js';
import { placeInvitee } from './placement.js';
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
  const { database } = context;
  const person = requireFamilyPerson(context, member.familyId, member.personId);
  // A former member who accepts an invite is alive.
  if (findDeathReport(database, person.id)) revokeDeathReport(context, person);
  const birthDate = combineDates(profile.birthDate, person.birthDate) ?? profile.birthDate;
  linkMember(database, { ...member, name: profile.name, birthDate });
  detachFromImports(database, listAdjacentRelationships(database, [person.id]));
  context.jobs.raise(personChanged, { personId: member.personId });
  context.jobs.raise(memberJoined, member);
  return member;
}

/** A former member who is invited as another Person of the tree gets both as one. */
function mergeInvitedPerson(
  context: Context,
  { inviterId, familyId, relatedPersonId }: InviteRow,
  personId: string,
): void {
  assertCanHandOver(context, inviterId, requireFamilyPerson(context, familyId, relatedPersonId));
  mergePeople(context, inviterId, personId, { duplicatePersonId: relatedPersonId });
}

/** Revokes the pending invites to the address of `member`, and those that hand over its Person. */
function revokeOtherInvites(context: Context, { userId, familyId, personId }: Member): void {
  const { email } = requireUser(context, userId);
  const invites = [
    ...listPendingInvitesTo(context.database, { email, familyId }),
    ...listPendingInvitesAbout(context.database, personId).filter(({ relationType }) => relationType === 'self'),
  ];
  for (const invite of invites) closeInvite(context, invite, 'revoked');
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
      : addMember(context, { userId, familyId, name: profile.name, birthDate: profile.birthDate, isAdmin: false });
    recordInviter(database, { ...member, inviterId: invite.inviterId, joinedAt: getTimestamp(context.clock) });
    closeInvite(context, invite, 'accepted');
    revokeOtherInvites(context, member);
    if (invite.relationType === 'self' && invite.relatedPersonId !== member.personId) {
      applyUnlessRefused(context, () => mergeInvitedPerson(context, invite, member.personId));
    }
    placeInvitee(context, invite, member.personId);

    context.jobs.raise(inviteAccepted, { familyId, userId });
    return completeJoining(context, member, profile);
  });
}
