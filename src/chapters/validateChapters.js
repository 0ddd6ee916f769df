import {formatTimestamp} from '../time/timestamp';
import {getTimeline, isPlaced} from './chapterOrder';

// YouTube shows chapters only when a description meets both minimums.
export const MIN_CHAPTER_LENGTH_MS = 10000;
const MIN_TXT_CHAPTER_COUNT = 3;

function createError(code, chapterId, message) {
  return {chapterId, code, severity: 'error', message};
}

function createWarning(code, chapterId, message) {
  return {chapterId, code, severity: 'warning', message};
}

export function isError(issue) {
  return issue.severity === 'error';
}

/** Returns the OUT_OF_RANGE message for startMs, or null when it is in range. */
export function getRangeMessage(startMs, audioDurationMs) {
  if (startMs < 0) {
    return 'Starts before the audio begins';
  }
  if (audioDurationMs !== null && startMs > audioDurationMs) {
    return `Starts after the audio ends (${formatTimestamp(audioDurationMs)})`;
  }
  return null;
}

function findDuplicateTimes(timeline) {
  const times = timeline.map(chapter => chapter.startMs);
  return new Set(times.filter((timeMs, index) => timeMs === times[index + 1]));
}

function findErrors(chapters, timeline, audioDurationMs) {
  const duplicateTimes = findDuplicateTimes(timeline);
  const errors = [];
  let previousStartMs = -Infinity;
  for (const chapter of chapters) {
    const {id, startMs, title} = chapter;
    if (title.trim() === '') {
      errors.push(createError('EMPTY_TITLE', id, 'Has no title'));
    }
    if (!isPlaced(chapter)) {
      errors.push(createError('UNPLACED', id, 'No start time yet'));
      continue;
    }
    const rangeMessage = getRangeMessage(startMs, audioDurationMs);
    if (rangeMessage) {
      errors.push(createError('OUT_OF_RANGE', id, rangeMessage));
    }
    if (duplicateTimes.has(startMs)) {
      const message = 'Starts at the same time as another chapter';
      errors.push(createError('DUPLICATE_TIME', id, message));
    }
    if (startMs < previousStartMs) {
      const message = 'Starts before the chapter above it';
      errors.push(createError('ORDER_MISMATCH', id, message));
    }
    previousStartMs = startMs;
  }
  return errors;
}

function findWarnings(timeline, audioDurationMs, format) {
  const warnings = [];
  if (timeline.length > 0 && timeline[0].startMs !== 0) {
    const message = 'The first chapter should start at 0:00';
    warnings.push(createWarning('FIRST_NOT_ZERO', timeline[0].id, message));
  }
  timeline.forEach((chapter, index) => {
    const endMs = timeline[index + 1]?.startMs ?? audioDurationMs ?? Infinity;
    const lengthMs = endMs - chapter.startMs;
    // A negative lengthMs is a last chapter past the end, which is OUT_OF_RANGE.
    if (lengthMs >= 0 && lengthMs < MIN_CHAPTER_LENGTH_MS) {
      const message = `Shorter than ${MIN_CHAPTER_LENGTH_MS / 1000} seconds`;
      warnings.push(createWarning('SHORT_CHAPTER', chapter.id, message));
    }
  });
  if (format === 'txt' && timeline.length < MIN_TXT_CHAPTER_COUNT) {
    const message = `A video description needs at least ${MIN_TXT_CHAPTER_COUNT} chapters`;
    warnings.push(createWarning('TOO_FEW', null, message));
  }
  return warnings;
}

/** Returns the errors in list order, then the warnings in time order. */
export function validateChapters(chapters, {audioDurationMs = null, format}) {
  const timeline = getTimeline(chapters);
  return [
    ...findErrors(chapters, timeline, audioDurationMs),
    ...findWarnings(timeline, audioDurationMs, format),
  ];
}
