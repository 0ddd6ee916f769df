const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/g;

/** Splits the trimmed text at line breaks. Blank text has no lines. */
export function splitLines(text) {
  const trimmedText = text.trim();
  return trimmedText === '' ? [] : trimmedText.split(LINE_BREAK_PATTERN);
}

export function formatSingleLine(text) {
  return text.trim().replace(LINE_BREAK_PATTERN, ' ');
}

export function formatTitle(title) {
  return formatSingleLine(title) || 'Untitled';
}
