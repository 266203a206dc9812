import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { insertRelationship, type RelationshipRow } from '../../db/repositories/relationships.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';

export function createRelationship(
  context: Context,
  userId: string,
  familyId: string,
  input: Pick<RelationshipRow, 'type' | 'fromPersonId' | 'toPersonId'> & Partial<Pick<RelationshipRow, 'coupleStatus'>>,
): RelationshipRow {
  requireMember(context, userId, familyId);
  requireFamilyPerson(context, familyId, input.fromPersonId);
  requireFamilyPerson(context, familyId, input.toPersonId);
  const coupleStatus = input.type === 'partner' ? (input.coupleStatus ?? 'partnered') : null;
  const relationship = { ...input, id: randomUUID(), coupleStatus };
  insertRelationship(context.database, {
    ...relationship,
    familyId,
    createdBy: userId,
    createdAt: getTimestamp(context.clock),
  });
  return relationship;
}
