import {formatCount} from '../text/formatCount';
import {formatTitle} from '../text/lines';
import {isError, validateChapters} from './validateChapters';

export const SEVERITY_ICONS = {error: 'alert-circle', warning: 'alert-outline'};
export const SEVERITY_LABELS = {error: 'Error', warning: 'Warning'};

export function validateEntry({project, chapters, exportSettings}) {
  return validateChapters(chapters, {
    audioDurationMs: project.audioDurationMs,
    format: exportSettings.format,
  });
}

export function describeIssue({severity, message}) {
  return `${SEVERITY_LABELS[severity]}: ${message}`;
}

/** Returns the icon, colour and title that summarize `issues`, as ListRow props. */
export function summarizeIssues(issues) {
  if (issues.length === 0) {
    return {
      icon: 'check-circle-outline',
      iconColor: 'primary',
      title: 'No problems found',
    };
  }
  const errorCount = issues.filter(isError).length;
  const warningCount = issues.length - errorCount;
  const severity = errorCount > 0 ? 'error' : 'warning';
  const counts = [
    errorCount > 0 && formatCount(errorCount, 'error'),
    warningCount > 0 && formatCount(warningCount, 'warning'),
  ];
  return {
    icon: SEVERITY_ICONS[severity],
    iconColor: severity,
    title: counts.filter(Boolean).join(', '),
  };
}

/** Maps each chapter id to its first issue, which is an error if it has one. */
export function mapFirstIssues(issues) {
  return new Map([...issues].reverse().map(issue => [issue.chapterId, issue]));
}

export function mapChapterTitles(chapters) {
  return new Map(chapters.map(({id, title}) => [id, formatTitle(title)]));
}
