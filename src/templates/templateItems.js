import {clampTime} from '../time/timestamp';

export function convertItemToChapter({title, note, offsetMs}, audioDurationMs) {
  const startMs =
    offsetMs === null ? null : clampTime(offsetMs, audioDurationMs);
  return {startMs, title, note};
}

export function convertChapterToItem({startMs, title, note}) {
  return {title, note, offsetMs: startMs};
}
