import type { Database } from '../../db/database.js';
import { deleteSupersededGrants } from '../../db/repositories/accessGrants.js';
import { detachFromImports, isImportedRelationship, markRecordsEdited } from '../../db/repositories/gedcomUndo.js';
import { deleteGuardiansOf } from '../../db/repositories/guardians.js';
import {
  deleteUnsignedCards,
  moveSectionsToKeptChapters,
  moveUndeliveredCardEntries,
  returnChaptersToDraft,
  revokeHandoverInvites,
} from '../../db/repositories/merges.js';
import { deletePeople, type PersonRow } from '../../db/repositories/people.js';
import { listPeopleWithContent, movePersonReferences } from '../../db/repositories/personReferences.js';
import {
  countLinks,
  deleteRelationshipRow,
  listAdjacentRelationships,
  updateCoupleStatus,
  type RelationshipRow,
} from '../../db/repositories/relationships.js';
import { ApiError } from '../../errors.js';
import { followEdge } from '../../shared/relationSearch.js';
import { assertLinkCountWithinLimit } from './linkRules.js';
import { getHolderId } from './permissions.js';

/** Equal for two links that become one when their people are merged. */
function getLinkKey(link: RelationshipRow, personId: string): string {
  const other = followEdge(link, personId);
  return `${link.type === 'partner' ? 'partner' : other.step} ${other.personId}`;
}

/** Deletes each link of `duplicateId` that ends at `keptId`, or that `keptId` also has. */
function foldLinks(database: Database, keptId: string, duplicateId: string): void {
  const keptLinks = new Map(
    listAdjacentRelationships(database, [keptId]).map((link) => [getLinkKey(link, keptId), link]),
  );
  for (const link of listAdjacentRelationships(database, [duplicateId])) {
    const keptLink = keptLinks.get(getLinkKey(link, duplicateId));
    if (keptLink && !isImportedRelationship(database, link.id)) detachFromImports(database, [keptLink]);
    // 'partnered' is also the default, so either other status is more exact.
    if (keptLink?.coupleStatus === 'partnered' && link.coupleStatus) {
      updateCoupleStatus(database, { id: keptLink.id, coupleStatus: link.coupleStatus });
    }
    if (keptLink || followEdge(link, duplicateId).personId === keptId) deleteRelationshipRow(database, link.id);
  }
}

/** Moves everything that references `duplicateId` to `kept`, and deletes the duplicate. */
export function moveContent(database: Database, kept: PersonRow, duplicateId: string): void {
  const pair = { keptId: kept.id, duplicateId };
  deleteSupersededGrants(database, pair);
  foldLinks(database, kept.id, duplicateId);
  assertLinkCountWithinLimit(kept.id, countLinks(database, kept.id) + countLinks(database, duplicateId));
  if (getHolderId(kept) !== null) detachFromImports(database, listAdjacentRelationships(database, [duplicateId]));
  moveUndeliveredCardEntries(database, pair);
  deleteUnsignedCards(database, duplicateId);
  returnChaptersToDraft(database, duplicateId);
  moveSectionsToKeptChapters(database, pair);
  if (kept.kind !== 'placeholder') revokeHandoverInvites(database, duplicateId);
  if (kept.kind === 'member') deleteGuardiansOf(database, duplicateId);

  movePersonReferences(database, pair);
  markRecordsEdited(database, kept.id);
  if (listPeopleWithContent(database, [duplicateId]).size > 0) {
    throw new ApiError(409, 'MERGE_CONFLICT', `Person "${duplicateId}" has content that "${kept.id}" also has.`);
  }
  deletePeople(database, [duplicateId]);
}
