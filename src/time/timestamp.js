const MAX_TIME_MS = 100 * 60 * 60 * 1000 - 1;
const TIMESTAMP_PATTERN = /^(\d+(?::[0-5]\d){0,2})(?:\.(\d{1,3}))?$/;

// NFKC is applied to these characters only: it would also turn "1²" into "12".
const FULL_WIDTH_PATTERN = /[０-９：．]/g;

function convertFullWidthCharacters(text) {
  return text
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace('。', '.');
}

/** Parses `ss`, `m:ss` or `h:mm:ss`, each with an optional `.mmm`. Returns null otherwise. */
export function parseTimestamp(text) {
  const match = TIMESTAMP_PATTERN.exec(convertFullWidthCharacters(text.trim()));
  if (!match) {
    return null;
  }
  const [, fields, fraction = ''] = match;
  const seconds = fields
    .split(':')
    .reduce((total, field) => total * 60 + Number(field), 0);
  const timeMs = seconds * 1000 + Number(fraction.padEnd(3, '0'));
  return timeMs <= MAX_TIME_MS ? timeMs : null;
}

function padNumber(value, digitCount) {
  return String(value).padStart(digitCount, '0');
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour on, truncating milliseconds. */
export function formatWholeSeconds(timeMs) {
  const sign = timeMs < 0 ? '-' : '';
  const totalSeconds = Math.floor(Math.abs(timeMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60, 2);
  return hours > 0
    ? `${sign}${hours}:${padNumber(minutes, 2)}:${seconds}`
    : `${sign}${minutes}:${seconds}`;
}

/** Formats as `m:ss.mmm`, or `h:mm:ss.mmm` from one hour on. */
export function formatTimestamp(timeMs) {
  return `${formatWholeSeconds(timeMs)}.${padNumber(Math.abs(timeMs) % 1000, 3)}`;
}

/** Clamps to [0, durationMs]. A null durationMs allows any time that parses. */
export function clampTime(timeMs, durationMs) {
  return Math.min(Math.max(timeMs, 0), durationMs ?? MAX_TIME_MS);
}
