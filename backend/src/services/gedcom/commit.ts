import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  insertImportedPeople,
  insertImportedRelationships,
  markImportCommitted,
} from '../../db/repositories/gedcomImports.js';
import { listTreePeople } from '../../db/repositories/people.js';
import { listRelationships, type RelationshipRow } from '../../db/repositories/relationships.js';
import { ApiError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { GedcomImport, GedcomMatch } from '../../schemas/gedcom.js';
import { insertEndorsedEdges } from '../journals/readers.js';
import { emitPeopleChanged } from '../people/events.js';
import { requireTreeCapacity } from '../people/profiles.js';
import { findCycleEdges } from './cycles.js';
import { requireImport } from './imports.js';
import type { GedcomContent } from './types.js';

/** Ids in ascending order fill the indexes page by page, which is much faster than at random. */
function createSortedIds(count: number): string[] {
  return Array.from({ length: count }, () => randomUUID()).sort();
}

/** Returns the matched person's id for each record index. */
function validateMatches(
  { database }: Context,
  familyId: string,
  recordCount: number,
  matches: GedcomMatch[],
): Map<number, string> {
  const treeIds = new Set(listTreePeople(database, familyId).map((person) => person.id));
  for (const { index, personId } of matches) {
    if (!treeIds.has(personId)) throw createNotFoundError('person', personId);
    if (index >= recordCount) throw createInvalidInputError(`index ${index} is past the file's ${recordCount} people.`);
  }
  const matchedIds = new Map(matches.map(({ index, personId }) => [index, personId]));
  if (new Set(matchedIds.values()).size < matches.length) {
    throw createInvalidInputError('matches names an index or a personId twice.');
  }
  return matchedIds;
}

function getEdgeKey({ type, fromPersonId, toPersonId }: RelationshipRow): string {
  const ends = [fromPersonId, toPersonId];
  return `${type} ${(type === 'partner' ? ends.sort() : ends).join(' ')}`;
}

/** Leaves out the edges that the tree has. Each graph is acyclic, but matched people can join them into a cycle. */
function selectNewEdges(fileEdges: RelationshipRow[], treeEdges: RelationshipRow[]): RelationshipRow[] {
  const treeKeys = new Set(treeEdges.map(getEdgeKey));
  const newEdges = fileEdges.filter((edge) => !treeKeys.has(getEdgeKey(edge)));
  const parentEdges = [...treeEdges, ...newEdges]
    .filter((edge) => edge.type === 'parent')
    .map((edge) => ({ from: edge.fromPersonId, to: edge.toPersonId }));
  if (findCycleEdges(parentEdges).size > 0) {
    throw new ApiError(409, 'GEDCOM_MATCH_CYCLE', 'With these matches a person would be their own ancestor.');
  }
  return newEdges;
}

/** Adds every unmatched record as a placeholder. Matched people keep their own names and dates. */
export function commitImport(context: Context, userId: string, importId: string, matches: GedcomMatch[]): GedcomImport {
  const { database } = context;
  const row = requireImport(context, userId, importId);
  if (row.content === null) throw new ApiError(409, 'GEDCOM_ALREADY_IMPORTED', `Import "${importId}" is committed.`);
  const { familyId } = row;
  const { people, edges }: GedcomContent = JSON.parse(row.content);
  const matchedIds = validateMatches(context, familyId, people.length, matches);
  const addedPersonCount = people.length - matchedIds.size;
  requireTreeCapacity(context, familyId, addedPersonCount);
  const createdAt = getTimestamp(context.clock);

  const origin = { importId, familyId, createdBy: userId, createdAt };
  const personIds = createSortedIds(people.length).map((newId, index) => matchedIds.get(index) ?? newId);
  const records = people.map((person, index) => ({
    ...person,
    personId: personIds[index] as string,
    isAdded: !matchedIds.has(index),
  }));
  insertImportedPeople(database, origin, records);

  const edgeIds = createSortedIds(edges.length);
  const fileEdges = edges.map(({ type, from, to, coupleStatus }, index) => ({
    id: edgeIds[index] as string,
    type,
    fromPersonId: personIds[from] as string,
    toPersonId: personIds[to] as string,
    coupleStatus,
  }));
  const newEdges = matchedIds.size > 0 ? selectNewEdges(fileEdges, listRelationships(database, familyId)) : fileEdges;
  insertEndorsedEdges(context, { familyId, endorserIds: [userId] }, () => {
    insertImportedRelationships(database, origin, newEdges);
    return newEdges;
  });

  const gedcomImport = { id: importId, createdBy: userId, committedAt: createdAt, addedPersonCount };
  markImportCommitted(database, gedcomImport);
  emitPeopleChanged(context, familyId);
  return gedcomImport;
}
