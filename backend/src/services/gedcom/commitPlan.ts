import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { parseJsonBytes } from '../../chunkedJson.js';
import { groupBy, splitIntoChunks } from '../../collections.js';
import type { ImportRecord } from '../../db/repositories/gedcomImports.js';
import type { RelationshipRow } from '../../db/repositories/relationships.js';
import { ApiError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import type { GedcomMatch } from '../../schemas/gedcom.js';
import { assertLinkCountWithinLimit } from '../people/linkRules.js';
import type { TreeRows } from '../people/treeJson.js';
import { findCycleEdges } from './cycles.js';
import type { GedcomContent } from './types.js';
import { planParentReplacements, type ParentReplacement } from './unknownParents.js';

export interface CommitPlan {
  addedPersonCount: number;
  /** JSON arrays of `ImportRecord`. */
  recordBatches: string[];
  /** JSON arrays of `RelationshipRow`. */
  edgeBatches: string[];
  replacements: ParentReplacement[];
}

const BATCH_SIZE = 100;

/** Ids in ascending order fill the indexes page by page, which is much faster than at random. */
function createSortedIds(count: number): string[] {
  return Array.from({ length: count }, () => randomUUID()).sort();
}

/** Returns the matched person's id for each record index. */
function validateMatches(tree: TreeRows, recordCount: number, matches: GedcomMatch[]): Map<number, string> {
  const treeIds = new Set(tree.people.map((person) => person.id));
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

/** A matched person has the links of both the tree and the file. */
function assertLinkCountsWithinLimit(treeEdges: RelationshipRow[], newEdges: RelationshipRow[]): void {
  const listEnds = (edges: RelationshipRow[]): string[] =>
    edges.flatMap((edge) => [edge.fromPersonId, edge.toPersonId]);
  const endsByPerson = groupBy(listEnds([...treeEdges, ...newEdges]), (id) => id);
  for (const personId of listEnds(newEdges))
    assertLinkCountWithinLimit(personId, endsByPerson.get(personId)?.length ?? 0);
}

/** Returns the `fileEdges` that are not in `treeEdges`. Each graph is acyclic, but their union can have a cycle. */
function selectNewEdges(fileEdges: RelationshipRow[], treeEdges: RelationshipRow[]): RelationshipRow[] {
  const treeKeys = new Set(treeEdges.map(getEdgeKey));
  const newEdges = fileEdges.filter((edge) => !treeKeys.has(getEdgeKey(edge)));
  const parentEdges = [...treeEdges, ...newEdges]
    .filter((edge) => edge.type === 'parent')
    .map((edge) => ({ from: edge.fromPersonId, to: edge.toPersonId }));
  if (findCycleEdges(parentEdges).size > 0) {
    throw new ApiError(409, 'GEDCOM_MATCH_CYCLE', 'With these matches a person would be their own ancestor.');
  }
  assertLinkCountsWithinLimit(treeEdges, newEdges);
  return newEdges;
}

function formatBatches(rows: object[]): string[] {
  return splitIntoChunks(rows, BATCH_SIZE).map((batch) => JSON.stringify(batch));
}

/** Checks the matches against the tree, and lists the rows that the commit inserts. */
export function planCommit(input: {
  contentGzip: Uint8Array;
  treeJson: Uint8Array;
  matches: GedcomMatch[];
}): CommitPlan {
  const { people, edges } = parseJsonBytes<GedcomContent>(gunzipSync(input.contentGzip));
  const tree = parseJsonBytes<TreeRows>(input.treeJson);
  const matchedIds = validateMatches(tree, people.length, input.matches);

  const personIds = createSortedIds(people.length).map((newId, index) => matchedIds.get(index) ?? newId);
  const records = people.map((person, index): ImportRecord => {
    return { ...person, personId: personIds[index] as string, isAdded: !matchedIds.has(index) };
  });
  const edgeIds = createSortedIds(edges.length);
  const fileEdges = edges.map(({ type, from, to, coupleStatus }, index) => ({
    id: edgeIds[index] as string,
    type,
    fromPersonId: personIds[from] as string,
    toPersonId: personIds[to] as string,
    coupleStatus,
  }));
  const { replacements, siblingEdges } = planParentReplacements(tree, fileEdges);
  return {
    addedPersonCount: people.length - matchedIds.size,
    recordBatches: formatBatches(records),
    edgeBatches: formatBatches(selectNewEdges([...fileEdges, ...siblingEdges], tree.relationships)),
    replacements,
  };
}

export const planCommitTask = defineWorkerTask(import.meta.url, planCommit);
