const DEFAULT_BASE_NAME = 'episode';
const MAX_FILE_NAME_BYTES = 255;
const LONGEST_SUFFIX = ' (999)';
const WORD_PATTERN = /(?:[\p{L}\p{N}]\p{M}*)+/gu;
const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

/** Cuts `text` between characters; a character includes its combining marks. */
function truncateToBytes(text, maxByteCount) {
  const encoder = new TextEncoder();
  if (encoder.encode(text).length <= maxByteCount) {
    return text;
  }
  let byteCount = 0;
  const fittingCharacters = text.match(CHARACTER_PATTERN).filter(character => {
    byteCount += encoder.encode(character).length;
    return byteCount <= maxByteCount;
  });
  return fittingCharacters.join('');
}

export function buildFileName(title, extension) {
  const words = title.toLowerCase().normalize('NFC').match(WORD_PATTERN) ?? [];
  const maxByteCount =
    MAX_FILE_NAME_BYTES - `${LONGEST_SUFFIX}.${extension}`.length;
  const baseName = truncateToBytes(words.join('-'), maxByteCount).replace(
    /-$/,
    '',
  );
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}

// Phone file systems ignore case, and iOS can list names in NFD.
function getComparisonKey(fileName) {
  return fileName.toLowerCase().normalize('NFC');
}

/** Returns `fileName`, or the first of `name (2).ext`, `name (3).ext`, … not in use. */
export function getAvailableFileName(fileName, existingFileNames) {
  const existingKeys = new Set(existingFileNames.map(getComparisonKey));
  const extensionIndex = fileName.lastIndexOf('.');
  const baseName = fileName.slice(0, extensionIndex);
  const extension = fileName.slice(extensionIndex);
  let candidate = fileName;
  for (let count = 2; existingKeys.has(getComparisonKey(candidate)); count++) {
    candidate = `${baseName} (${count})${extension}`;
  }
  return candidate;
}
