import {describeIssue, mapChapterTitles} from '../chapters/issues';
import {MAX_TEMPLATE_ITEM_COUNT} from '../templates/templateForm';

// Names every unplaced chapter that one template can add.
const MAX_UNPLACED_TITLE_COUNT = MAX_TEMPLATE_ITEM_COUNT;
const MAX_TITLE_COUNT = 5;

function formatTitleList(titles, maxCount) {
  const list = titles.slice(0, maxCount).join(', ');
  const omittedCount = titles.length - maxCount;
  return omittedCount > 0 ? `${list} and ${omittedCount} more` : list;
}

/** Returns one {code, severity, description, detail} per code, where `detail` names the chapters. */
export function groupIssues(issues, chapters) {
  const titlesById = mapChapterTitles(chapters);
  const codes = new Set(issues.map(issue => issue.code));
  return [...codes].map(code => {
    const group = issues.filter(issue => issue.code === code);
    const titles = group
      .map(issue => titlesById.get(issue.chapterId))
      .filter(Boolean);
    const detail =
      code === 'UNPLACED'
        ? `Not exported: ${formatTitleList(titles, MAX_UNPLACED_TITLE_COUNT)}`
        : formatTitleList(titles, MAX_TITLE_COUNT);
    const [firstIssue] = group;
    return {
      code,
      severity: firstIssue.severity,
      description: describeIssue(firstIssue),
      detail,
    };
  });
}
