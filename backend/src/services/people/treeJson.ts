import { serializeJsonArray, serializeJsonObject } from '../../chunkedJson.js';
import type { Database } from '../../db/database.js';
import { listPeopleBySeqs, listPersonSeqs, type PersonSummaryRow } from '../../db/repositories/people.js';
import {
  listRelationshipsBySeqs,
  listRelationshipSeqs,
  type RelationshipRow,
} from '../../db/repositories/relationships.js';
import type { Steps } from '../../db/timeSlices.js';

export interface TreeRows {
  people: PersonSummaryRow[];
  relationships: RelationshipRow[];
}

/** Returns the `TreeRows` of `familyId` as JSON bytes, for a response or a worker. */
export function* formatTreeJson(
  database: Database,
  familyId: string,
  presentPeople: (rows: PersonSummaryRow[]) => object[] = (rows) => rows,
): Steps<Buffer> {
  // `relationshipSeqs` is read before the people, so that `people` includes both ends of every relationship.
  const relationshipSeqs = listRelationshipSeqs(database, familyId);
  yield;
  const people = yield* serializeJsonArray(listPersonSeqs(database, familyId), (seqs) =>
    presentPeople(listPeopleBySeqs(database, familyId, seqs)),
  );
  const relationships = yield* serializeJsonArray(relationshipSeqs, (seqs) =>
    listRelationshipsBySeqs(database, familyId, seqs),
  );

  return yield* serializeJsonObject({ people, relationships });
}
