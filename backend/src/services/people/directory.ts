import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listGuardianIds } from '../../db/repositories/guardians.js';
import { listProfiles } from '../../db/repositories/people.js';
import { listRelationships, type RelationshipRow } from '../../db/repositories/relationships.js';
import type { Person } from '../../schemas/people.js';
import { requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';

function inferDirectRelations(viewerPersonId: string, relationships: RelationshipRow[]): Map<string, string> {
  const relations = new Map([[viewerPersonId, 'self']]);
  for (const { type, fromPersonId, toPersonId } of relationships) {
    if (fromPersonId === viewerPersonId) relations.set(toPersonId, type === 'parent' ? 'child' : 'partner');
    if (toPersonId === viewerPersonId) relations.set(fromPersonId, type);
  }
  return relations;
}

/** The family's members, managed profiles and memorials. The app resolves the person ids in content with it. */
export function listPeople(context: Context, userId: string, familyId: string): Person[] {
  const { database } = context;
  const member = requireMember(context, userId, familyId);
  const rows = listProfiles(database, familyId);
  const photos = loadMediaByResource(
    context,
    'person',
    rows.map((row) => row.id),
  );
  const relations = inferDirectRelations(member.personId, listRelationships(database, familyId));
  const now = getTimestamp(context.clock);
  return rows.map((row) => ({
    ...row,
    isDeceased: Boolean(row.isDeceased),
    isAdmin: Boolean(row.isAdmin),
    isPremium: (row.premiumUntil ?? '') > now,
    guardianIds: listGuardianIds(database, row.id),
    photo: photos.get(row.id)?.[0] ?? null,
    relation: relations.get(row.id) ?? 'relative',
  }));
}
