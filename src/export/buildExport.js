import {getTimeline} from '../chapters/chapterOrder';
import {buildFileName} from './fileName';
import {formatJson} from './formatJson';
import {formatTxt} from './formatTxt';

const FORMATTERS = {txt: formatTxt, json: formatJson};

export function buildExport(project, chapters, exportSettings) {
  const formatText = FORMATTERS[exportSettings.format];
  return {
    fileName: buildFileName(project.title, exportSettings.format),
    text: formatText(project, getTimeline(chapters), exportSettings),
  };
}
