import { randomUUID } from 'node:crypto';
import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import { findMember, listMemberships, type Member } from '../../db/repositories/families.js';
import { listGuardianIds } from '../../db/repositories/guardians.js';
import {
  findInvite,
  insertInvite,
  listPendingInvitesBy,
  renewInvite,
  updateInvitePlacement,
  updateInviteStatus,
  type InviteRow,
} from '../../db/repositories/invites.js';
import { findPerson, type PersonRow } from '../../db/repositories/people.js';
import { findUserByEmail } from '../../db/repositories/users.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { getUserLocale } from '../../i18n/recipients.js';
import { LIMITS } from '../../limits.js';
import type { Invite, Invitee, InviteInput } from '../../schemas/invites.js';
import { createSignature, hashToken } from '../../tokens.js';
import { assertGuardianIsNotProvisional } from '../families/guardianships.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { consumeMailQuota } from '../mail/mailLimit.js';
import { enqueueMail } from '../mail/sendMail.js';
import { loadMedia } from '../media/attachments.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { saveInviteLinks } from './placement.js';
import { presentInvitePreview } from './previews.js';

/** Derived from `inviteId`, so that the link can be rebuilt although only the token's hash is stored. */
function deriveToken({ config }: Context, inviteId: string): string {
  return createSignature(config.signingSecret, `invite:${inviteId}`);
}

function createValidity(context: Context, id: string): { id: string; tokenHash: string; expiresAt: string } {
  return {
    id,
    tokenHash: hashToken(deriveToken(context, id)),
    expiresAt: getTimestamp(context.clock, LIMITS.inviteLifetimeDays * DAY_MS),
  };
}

function presentInvite(context: Context, row: InviteRow): Invite {
  return {
    ...row,
    status: row.expiresAt > getTimestamp(context.clock) ? 'pending' : 'expired',
    url: `${context.config.publicUrl}/invite/${deriveToken(context, row.id)}`,
  };
}

export function createAlreadyMemberError(familyId: string): ApiError {
  return new ApiError(409, 'ALREADY_MEMBER', `The invitee is already a member of family "${familyId}".`);
}

/** Throws unless `person` is living, not a pet and has no account. For a child, `inviterId` must be a guardian. */
export function assertCanHandOver(context: Context, inviterId: string, person: PersonRow): void {
  if (person.userId) throw createAlreadyMemberError(person.familyId);
  assertGuardianIsNotProvisional(context, { personId: person.id, userId: inviterId });
  const isGuardianMissing =
    person.kind === 'child' && !listGuardianIds(context.database, person.id).includes(inviterId);
  if (person.isDeceased || person.kind === 'pet' || isGuardianMissing) {
    throw new ApiError(
      409,
      'PERSON_NOT_INVITABLE',
      `Person "${person.id}" (kind "${person.kind}") cannot be handed over by this inviter.`,
    );
  }
}

function deliverInvite(context: Context, inviter: Member, invite: InviteRow): void {
  if (!invite.email) return;
  consumeMailQuota(context, inviter.userId, invite.email);
  const invitee = findUserByEmail(context.database, invite.email);
  if (invitee && listHiddenUserIds(context.database, inviter.userId).includes(invitee.id)) return;

  const { inviterName, familyName } = presentInvitePreview(context, invite);
  const names = { inviterName, familyName };
  const locale = getUserLocale(context.database, invitee?.id ?? inviter.userId);
  enqueueMail(context, { email: invite.email, locale, inviteId: invite.id }, (t) => ({
    subject: t('mail.invite.subject', names),
    heading: t('mail.invite.heading', names),
    paragraphs: [t('mail.invite.body', names)],
    action: { label: t('mail.invite.action'), url: presentInvite(context, invite).url },
    footnote: t('mail.invite.footnote', { days: LIMITS.inviteLifetimeDays }),
  }));
  if (!invitee?.discoverableByEmail) return;
  const resource = { type: 'invite', id: invite.id } as const;
  notifyUsers(context, {
    kind: 'inviteReceived',
    group: 'account',
    familyId: null,
    recipientIds: [invitee.id],
    actorId: inviter.userId,
    personId: inviter.personId,
    source: resource,
    target: resource,
    parameters: { familyName },
    merge: { key: `invite:${invite.id}` },
  });
}

/** An invite is visible to its addressee, and the inviter's list follows their account. */
function announceInvite(context: Context, { id, inviterId }: InviteRow): void {
  announceChange(context, { type: 'invite', id });
  announceChange(context, { type: 'user', id: inviterId });
}

export function closeInvite(context: Context, invite: InviteRow, status: 'accepted' | 'revoked'): void {
  announceInvite(context, invite);
  updateInviteStatus(context.database, { id: invite.id, status });
}

/** If the inviter has a pending invite to `input.email`, that one is changed, renewed and mailed again. */
export function createInvite(
  context: Context,
  userId: string,
  familyId: string,
  input: InviteInput,
  id: string = randomUUID(),
): Invite {
  const { database } = context;
  return database.transaction(() => {
    const inviter = requireMember(context, userId, familyId);
    const relatedPerson = requireFamilyPerson(context, familyId, input.relatedPersonId ?? inviter.personId);
    if (input.relationType === 'self') assertCanHandOver(context, userId, relatedPerson);
    else if (relatedPerson.kind === 'pet')
      throw new ApiError(409, 'PERSON_NOT_INVITABLE', `Person "${relatedPerson.id}" is a pet.`);
    const invitee = input.email && findUserByEmail(database, input.email);
    if (invitee && findMember(database, { userId: invitee.id, familyId })) throw createAlreadyMemberError(familyId);
    const pendingInvites = listPendingInvitesBy(database, inviter);
    const earlierInvite = pendingInvites.find(({ email }) => email === input.email);
    if (!earlierInvite && pendingInvites.length >= LIMITS.pendingInviteCount) {
      throw new ApiError(
        400,
        'LIMIT_EXCEEDED',
        `A member can have at most ${LIMITS.pendingInviteCount} pending invites.`,
      );
    }

    const invite = {
      ...createValidity(context, earlierInvite?.id ?? id),
      familyId,
      inviterId: userId,
      email: input.email ?? null,
      relationType: input.relationType,
      relatedPersonId: relatedPerson.id,
      relatedPersonName: relatedPerson.name,
      status: 'pending' as const,
      createdAt: getTimestamp(context.clock),
    };
    if (earlierInvite) {
      renewInvite(database, invite);
      updateInvitePlacement(database, invite);
    } else insertInvite(database, invite);
    saveInviteLinks(context, invite, input);
    announceInvite(context, invite);
    deliverInvite(context, inviter, invite);
    return presentInvite(context, invite);
  });
}

export function listInvites(context: Context, userId: string, familyId: string): Invite[] {
  return listPendingInvitesBy(context.database, requireMember(context, userId, familyId)).map((row) =>
    presentInvite(context, row),
  );
}

function requireOwnPendingInvite({ database }: Context, userId: string, inviteId: string): InviteRow {
  const invite = findInvite(database, inviteId);
  if (invite?.inviterId !== userId || invite.status !== 'pending') throw createNotFoundError('invite', inviteId);
  return invite;
}

export function getInvite(context: Context, userId: string, inviteId: string): Invite {
  return presentInvite(context, requireOwnPendingInvite(context, userId, inviteId));
}

/** Resets the invite's expiry and mails the same link again. */
export function resendInvite(context: Context, userId: string, inviteId: string): Invite {
  return context.database.transaction(() => {
    const invite = { ...requireOwnPendingInvite(context, userId, inviteId), ...createValidity(context, inviteId) };
    renewInvite(context.database, invite);
    announceInvite(context, invite);
    deliverInvite(context, requireMember(context, userId, invite.familyId), invite);
    return presentInvite(context, invite);
  });
}

export function revokeInvite(context: Context, userId: string, inviteId: string): void {
  closeInvite(context, requireOwnPendingInvite(context, userId, inviteId), 'revoked');
}

/**
 * Returns null for an unknown `email`, for `discoverableByEmail` false and for a block, without distinguishing them.
 */
export function findInvitee(context: Context, userId: string, email: string): Invitee | null {
  const { database } = context;
  const user = findUserByEmail(database, email);
  if (!user?.discoverableByEmail || listHiddenUserIds(database, userId).includes(user.id)) return null;
  const [membership] = listMemberships(database, user.id);
  const person = membership && findPerson(database, membership.personId);
  return person ? { name: person.name, photo: loadMedia(context, { type: 'person', id: person.id })[0] ?? null } : null;
}
