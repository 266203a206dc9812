import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseJsonBytes, serializeJsonArray, serializeJsonObject } from '../../src/chunkedJson.js';

function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

describe('serializeJsonArray', () => {
  it('returns the bytes of JSON.stringify, also when a chunk has no rows', () => {
    const index = fc.nat(1600);
    fc.assert(
      fc.property(index, index, index, fc.string({ unit: 'grapheme' }), (seqCount, gapStart, gapEnd, text) => {
        const seqs = Array.from({ length: seqCount }, (_, seq) => seq);
        const listRows = (chunk) => chunk.filter((seq) => seq < gapStart || seq > gapEnd).map((seq) => ({ seq, text }));

        expect(runSteps(serializeJsonArray(seqs, listRows)).toString()).toBe(JSON.stringify(listRows(seqs)));
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('serializeJsonObject', () => {
  it('maps each key to its serialized value', () => {
    const json = runSteps(serializeJsonObject({ people: Buffer.from('[1]'), 'a"b': Buffer.from('[]') }));

    expect(parseJsonBytes(json)).toEqual({ people: [1], 'a"b': [] });
  });

  it('copies a value that is longer than one step', () => {
    const text = 'Søren'.repeat(500_000);

    const json = runSteps(serializeJsonObject({ text: Buffer.from(JSON.stringify(text)) }));

    expect(parseJsonBytes(json).text === text).toBe(true);
  });
});
