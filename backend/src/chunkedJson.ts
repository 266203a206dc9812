// One `JSON.stringify` of a tree with 100,000 people blocks the event loop for every family (see docs/performance.md).
// These functions serialize such a value in steps for `runInTimeSlices`, and are the only code that joins JSON text.
import { splitIntoChunks } from './collections.js';
import type { Steps } from './db/timeSlices.js';

const ROWS_PER_STEP = 500;

function joinJson(opening: string, members: Buffer[], closing: string): Buffer {
  const separatedMembers = members.flatMap((member, index) => (index === 0 ? [member] : [Buffer.from(','), member]));
  return Buffer.concat([Buffer.from(opening), ...separatedMembers, Buffer.from(closing)]);
}

/** Returns one JSON array of the rows that `listRows` returns for each chunk of `seqs`. */
export function* serializeJsonArray(seqs: number[], listRows: (seqs: number[]) => object[]): Steps<Buffer> {
  const serializedChunks: Buffer[] = [];
  for (const chunk of splitIntoChunks(seqs, ROWS_PER_STEP)) {
    const rows = listRows(chunk);
    if (rows.length > 0) serializedChunks.push(Buffer.from(JSON.stringify(rows).slice('['.length, -']'.length)));
    yield;
  }
  return joinJson('[', serializedChunks, ']');
}

/** Returns the JSON object with the keys of `fields`, whose values are already serialized. */
export function serializeJsonObject(fields: Record<string, Buffer>): Buffer {
  const members = Object.entries(fields).map(([key, json]) =>
    Buffer.concat([Buffer.from(`${JSON.stringify(key)}:`), json]),
  );
  return joinJson('{', members, '}');
}

export function parseJsonBytes<Value>(bytes: Uint8Array): Value {
  return JSON.parse(new TextDecoder().decode(bytes));
}
