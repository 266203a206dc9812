import { diffIndices } from 'node-diff3';

/** Bounds the quadratic comparison. A longer run of differing blocks counts as one replacement. */
const MAX_COMPARED_BLOCK_COUNT = 500;

/** Replaces the base blocks from `start` up to, and excluding, `end`. */
interface Replacement {
  start: number;
  end: number;
  blocks: string[];
}

/** The top-level elements of `sanitizedHtml`, in which every "<" starts a tag. Loose text joins the next element. */
function splitBlocks(sanitizedHtml: string): string[] {
  const blocks: string[] = [];
  let start = 0;
  let depth = 0;
  for (const { 0: tag, index } of sanitizedHtml.matchAll(/<[^>]*>/g)) {
    if (!tag.endsWith('/>')) depth += tag.startsWith('</') ? -1 : 1;
    if (depth > 0) continue;
    blocks.push(sanitizedHtml.slice(start, index + tag.length));
    start = index + tag.length;
  }
  return [...blocks, sanitizedHtml.slice(start)].filter(Boolean);
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((block, position) => block !== second[position]);
  return index < 0 ? first.length : index;
}

function listReplacements(base: string[], version: string[]): Replacement[] {
  const offset = countCommonPrefix(base, version);
  const suffixLength = countCommonPrefix(base.slice(offset).reverse(), version.slice(offset).reverse());
  const oldBlocks = base.slice(offset, base.length - suffixLength);
  const newBlocks = version.slice(offset, version.length - suffixLength);
  if (Math.max(oldBlocks.length, newBlocks.length) > MAX_COMPARED_BLOCK_COUNT) {
    return [{ start: offset, end: offset + oldBlocks.length, blocks: newBlocks }];
  }
  return diffIndices(oldBlocks, newBlocks).map(({ buffer1: [start, length], buffer2Content }) => ({
    start: offset + start,
    end: offset + start + length,
    blocks: buffer2Content,
  }));
}

/**
 * Applies the changes from `base` to `edited` to `current`, all sanitized. A block that both changed stays in both
 * versions. Unlike diff3, it treats changes to adjacent blocks as independent, so that the next autosave replaces its
 * own version of such a block and adds no third.
 */
export function mergeBodies({ current, base, edited }: { current: string; base: string; edited: string }): string {
  if (base === current || edited === current) return edited;
  const baseBlocks = splitBlocks(base);
  const keptBlocks = [...baseBlocks, ''];
  const insertions = new Map<number, string[]>();
  for (const version of [current, edited]) {
    for (const { start, end, blocks } of listReplacements(baseBlocks, splitBlocks(version))) {
      keptBlocks.fill('', start, end);
      const earlierBlocks = insertions.get(start) ?? [];
      const earlierSet = new Set(earlierBlocks);
      insertions.set(start, [...earlierBlocks, ...blocks.filter((block) => !earlierSet.has(block))]);
    }
  }
  return keptBlocks.map((block, index) => (insertions.get(index) ?? []).join('') + block).join('');
}
