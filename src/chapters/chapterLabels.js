import {formatTitle} from '../text/lines';
import {formatTimestamp} from '../time/timestamp';
import {isPlaced} from './chapterOrder';

export function formatStartTime(chapter) {
  return isPlaced(chapter) ? formatTimestamp(chapter.startMs) : '--:--';
}

/** The accessibility label of a chapter's row. */
export function formatChapterLabel(chapter) {
  const startTime = isPlaced(chapter)
    ? formatTimestamp(chapter.startMs)
    : 'no start time';
  return `${formatTitle(chapter.title)}, ${startTime}`;
}
