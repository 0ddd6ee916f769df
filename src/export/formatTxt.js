import {formatSingleLine, formatTitle, splitLines} from '../text/lines';
import {formatWholeSeconds} from '../time/timestamp';

const LEADING_TIMESTAMP_PATTERN = /^(\s*)([([]?\d+:\d\d)/;

// A reader of the description would parse "12:30 lunch" as a chapter.
function escapeLeadingTimestamp(line) {
  return line.replace(LEADING_TIMESTAMP_PATTERN, '$1- $2');
}

function formatHeader({title, showName, summary}) {
  const lines = [formatSingleLine(title), formatSingleLine(showName), summary]
    .flatMap(splitLines)
    .map(escapeLeadingTimestamp);
  return lines.length > 0 ? `${lines.join('\n')}\n\n` : '';
}

function formatChapter({startMs, title}) {
  return `${formatWholeSeconds(startMs)} ${formatTitle(title)}`;
}

function formatChapterWithNote(chapter) {
  let text = formatChapter(chapter);
  for (const line of splitLines(chapter.note)) {
    text += `\n  ${escapeLeadingTimestamp(line)}`;
  }
  return text;
}

export function formatTxt(project, timeline, {includeHeader, includeNotes}) {
  const header = includeHeader ? formatHeader(project) : '';
  const blocks = timeline.map(
    includeNotes ? formatChapterWithNote : formatChapter,
  );
  return header + blocks.join('\n');
}
