import {checkLength, checkRequired, checkTimestamp} from '../forms/fieldRules';
import {clampTime, formatTimestamp, parseTimestamp} from '../time/timestamp';
import {getTimeline} from './chapterOrder';
import {MIN_CHAPTER_LENGTH_MS} from './validateChapters';

export const CHAPTER_RULES = {
  startTime: checkTimestamp,
  title: text => checkRequired(text, 'Enter a title') ?? checkLength(text, 200),
  note: text => checkLength(text, 2000),
};

/** For template items and unplaced chapters, whose start time can be empty. */
export const UNPLACED_CHAPTER_RULES = {
  ...CHAPTER_RULES,
  startTime: text => (text.trim() === '' ? null : checkTimestamp(text)),
};

export function formatChapterValues({startMs, title, note}) {
  const startTime = startMs === null ? '' : formatTimestamp(startMs);
  return {startTime, title, note};
}

export function parseChapterValues({startTime, title, note}) {
  return {
    startMs: parseTimestamp(startTime),
    title: title.trim(),
    note: note.trim(),
  };
}

export function createChapterDraft(chapters, startMs) {
  return {startMs, title: `Chapter ${chapters.length + 1}`, note: ''};
}

export function getDefaultStartMs(chapters, audioDurationMs) {
  const latestChapter = getTimeline(chapters).at(-1);
  return latestChapter
    ? clampTime(latestChapter.startMs + MIN_CHAPTER_LENGTH_MS, audioDurationMs)
    : 0;
}
