import { splitIntoChunks } from '../../collections.js';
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

const ROWS_PER_STEP = 500;

/** The JSON array of what `listRows` returns for each chunk of `seqs`, in pieces. */
export function* formatJsonArray(seqs: number[], listRows: (seqs: number[]) => object[]): Steps<Buffer[]> {
  const pieces: Buffer[] = [];
  for (const chunk of splitIntoChunks(seqs, ROWS_PER_STEP)) {
    const items = JSON.stringify(listRows(chunk)).slice(1, -1);
    if (items) pieces.push(Buffer.from(pieces.length > 0 ? `,${items}` : items));
    yield;
  }
  return [Buffer.from('['), ...pieces, Buffer.from(']')];
}

/** A family's `TreeRows` as JSON. A tree can have 100,000 people, too many to serialize or clone in one step. */
export function* formatTreeJson(
  database: Database,
  familyId: string,
  presentPeople: (rows: PersonSummaryRow[]) => object[] = (rows) => rows,
): Steps<Buffer> {
  // In this order, both ends of every relationship are among the people.
  const relationshipSeqs = listRelationshipSeqs(database, familyId);
  yield;
  const people = yield* formatJsonArray(listPersonSeqs(database, familyId), (seqs) =>
    presentPeople(listPeopleBySeqs(database, familyId, seqs)),
  );
  const relationships = yield* formatJsonArray(relationshipSeqs, (seqs) =>
    listRelationshipsBySeqs(database, familyId, seqs),
  );
  const parts = ['{"people":', ...people, ',"relationships":', ...relationships, '}'];
  return Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)));
}

export function parseJsonBytes<Value>(bytes: Uint8Array): Value {
  return JSON.parse(new TextDecoder().decode(bytes));
}
