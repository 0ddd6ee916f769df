import {countCharacters} from '../text/countCharacters';
import {formatCount} from '../text/formatCount';
import {parseTimestamp} from '../time/timestamp';

// Each rule returns the message to show beside the field, or null.

export function checkRequired(text, message) {
  return text.trim() === '' ? message : null;
}

export function checkLength(text, maxLength) {
  const excessLength = countCharacters(text.trim()) - maxLength;
  return excessLength > 0
    ? `Too long by ${formatCount(excessLength, 'character')}. The limit is ${formatCount(maxLength, 'character')}.`
    : null;
}

export function checkTimestamp(text) {
  return parseTimestamp(text) === null ? 'Invalid time' : null;
}
