/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}
