import {formatSingleLine, formatTitle} from '../text/lines';

const CHAPTERS_FORMAT_VERSION = '1.2.0';

// The object is written as text because JSON.stringify prints 65.000 as 65.
function formatChapter({startMs, title, note}) {
  const startTime = (startMs / 1000).toFixed(3);
  const titleValue = JSON.stringify(formatTitle(title));
  const noteMember = note.trim() ? `, "x_note": ${JSON.stringify(note)}` : '';
  return `    {"startTime": ${startTime}, "title": ${titleValue}${noteMember}}`;
}

function formatHeaderLines({title, showName}) {
  const lines = [`  "title": ${JSON.stringify(formatTitle(title))},`];
  const author = formatSingleLine(showName);
  if (author) {
    lines.push(`  "author": ${JSON.stringify(author)},`);
  }
  return lines;
}

export function formatJson(project, timeline, {includeHeader}) {
  return [
    '{',
    `  "version": "${CHAPTERS_FORMAT_VERSION}",`,
    ...(includeHeader ? formatHeaderLines(project) : []),
    '  "chapters": [',
    timeline.map(formatChapter).join(',\n'),
    '  ]',
    '}',
  ].join('\n');
}
