// Laying out one very long Text blocks the UI thread. An export that fits a
// video description is one block, so a selection can span all of it.
const MIN_BLOCK_LENGTH = 6000;

/** Splits `text` at line breaks. Joining the blocks with LF gives `text` again. */
export function splitIntoBlocks(text) {
  const blocks = [];
  let startIndex = 0;
  let endIndex = text.indexOf('\n', MIN_BLOCK_LENGTH);
  while (endIndex !== -1) {
    blocks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex + 1;
    endIndex = text.indexOf('\n', startIndex + MIN_BLOCK_LENGTH);
  }
  return [...blocks, text.slice(startIndex)];
}
