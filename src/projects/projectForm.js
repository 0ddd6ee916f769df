import {checkLength, checkRequired} from '../forms/fieldRules';

export const PROJECT_RULES = {
  title: text =>
    checkRequired(text, 'Enter an episode title') ?? checkLength(text, 200),
  showName: text => checkLength(text, 200),
  summary: text => checkLength(text, 5000),
};

export function parseProjectValues({title, showName, summary}) {
  return {
    title: title.trim(),
    showName: showName.trim(),
    summary: summary.trim(),
  };
}
