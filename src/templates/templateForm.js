import {checkLength, checkRequired} from '../forms/fieldRules';

export const MAX_TEMPLATE_ITEM_COUNT = 200;

export const TEMPLATE_RULES = {
  name: text =>
    checkRequired(text, 'Enter a template name') ?? checkLength(text, 100),
};
