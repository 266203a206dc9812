/** A real file has far fewer: a PNG of 200 MB in chunks of 8 kB has 25,000. */
export const MAX_BLOCK_COUNT = 200_000;

/**
 * Each call of the result counts one segment, chunk, box or extent, and throws past `MAX_BLOCK_COUNT`. A block can be
 * four bytes long, so the file's size alone does not bound the time and memory of parsing it.
 */
export function createBlockCounter(): () => void {
  let blockCount = 0;
  return () => {
    blockCount += 1;
    if (blockCount > MAX_BLOCK_COUNT) throw new Error(`The file has more than ${MAX_BLOCK_COUNT} blocks.`);
  };
}
