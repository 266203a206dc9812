import type { Context } from '../../context.js';
import { listMemberships, type Member } from '../../db/repositories/families.js';
import { listAttachedMedia, replaceAttachments } from '../../db/repositories/media.js';
import { findPerson } from '../../db/repositories/people.js';
import { createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { Membership } from '../../schemas/accounts.js';
import type { ProfileInput } from '../../schemas/families.js';
import { getAccount } from '../accounts/accounts.js';
import { validateLifeDates } from '../lifeDates.js';
import { attachPhoto } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { createFamily } from './families.js';

export interface ResolvedProfile extends ProfileInput {
  /** The photo of the account's Person in another family. */
  copiedPhotoId?: string;
}

/** The given profile, or else a copy of the account's Person in its first family. */
export function resolveProfile(
  { database, clock }: Context,
  userId: string,
  profile: ProfileInput | undefined,
): ResolvedProfile {
  validateLifeDates(clock, profile?.birthDate ?? null, null);
  if (profile) return profile;
  const [membership] = listMemberships(database, userId);
  const person = membership && findPerson(database, membership.personId);
  if (!person) throw createInvalidInputError('profile is required for the first family of an account.');
  return {
    name: person.name,
    birthDate: person.birthDate,
    copiedPhotoId: listAttachedMedia(database, { type: 'person', id: person.id })[0]?.id,
  };
}

/** Attaches `photoId` to the Person of `member`, or `copiedPhotoId` if it has no photo, and returns the membership. */
export function completeJoining(
  context: Context,
  member: Member,
  { photoId, copiedPhotoId }: ResolvedProfile,
): Membership {
  const resource = { type: 'person', id: member.personId } as const;
  attachPhoto(context, member.userId, resource, photoId);
  const hasPhoto = listAttachedMedia(context.database, resource).length > 0;
  if (copiedPhotoId && !hasPhoto) replaceAttachments(context.database, resource, [copiedPhotoId]);
  announceChange(context, { type: 'user', id: member.userId });
  return getMembership(context, member.userId, member.familyId);
}

export function getMembership(context: Context, userId: string, familyId: string): Membership {
  const membership = getAccount(context, userId).memberships.find((candidate) => candidate.familyId === familyId);
  if (!membership) throw createNotFoundError('family', familyId);
  return membership;
}

export function startFamily(
  context: Context,
  userId: string,
  input: { name: string; profile?: ProfileInput },
): Membership {
  return context.database.transaction(() => {
    const profile = resolveProfile(context, userId, input.profile);
    const member = createFamily(context, userId, {
      familyName: input.name,
      name: profile.name,
      birthDate: profile.birthDate,
    });
    return completeJoining(context, member, profile);
  });
}
