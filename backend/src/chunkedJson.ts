// One `JSON.stringify` of a tree with 100,000 people blocks the event loop for every family (see docs/performance.md).
// These functions serialize such a value in steps for `runInTimeSlices`, and are the only code that joins JSON text.
import { splitIntoChunks } from './collections.js';
import type { Steps } from './db/timeSlices.js';

const ROWS_PER_STEP = 500;
const BYTES_PER_STEP = 1024 * 1024;

/** Each member is a list of consecutive parts. Writing tens of megabytes to new memory is slow, so it copies in steps. */
function* joinJson(opening: string, members: Buffer[][], closing: string): Steps<Buffer> {
  const separatedMembers = members.flatMap((member, index) => (index === 0 ? member : [Buffer.from(','), ...member]));
  const parts = [Buffer.from(opening), ...separatedMembers, Buffer.from(closing)];
  const json = Buffer.allocUnsafe(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    for (let start = 0; start < part.length; start += BYTES_PER_STEP) {
      offset += part.copy(json, offset, start, start + BYTES_PER_STEP);
      yield;
    }
  }
  return json;
}

/** Returns one JSON array of the rows that `listRows` returns for each chunk of `seqs`. */
export function* serializeJsonArray(seqs: number[], listRows: (seqs: number[]) => object[]): Steps<Buffer> {
  const serializedChunks: Buffer[] = [];
  for (const chunk of splitIntoChunks(seqs, ROWS_PER_STEP)) {
    const rows = listRows(chunk);
    if (rows.length > 0) serializedChunks.push(Buffer.from(JSON.stringify(rows).slice('['.length, -']'.length)));
    yield;
  }
  return yield* joinJson(
    '[',
    serializedChunks.map((chunk) => [chunk]),
    ']',
  );
}

/** Returns the JSON object with the keys of `fields`, whose values are already serialized. */
export function* serializeJsonObject(fields: Record<string, Buffer>): Steps<Buffer> {
  const members = Object.entries(fields).map(([key, json]) => [Buffer.from(`${JSON.stringify(key)}:`), json]);
  return yield* joinJson('{', members, '}');
}

export function parseJsonBytes<Value>(bytes: Uint8Array): Value {
  return JSON.parse(new TextDecoder().decode(bytes));
}
