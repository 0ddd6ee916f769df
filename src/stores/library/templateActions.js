import uuid from 'react-native-uuid';
import {removeTemplate, writeTemplate} from '../../storage/writeLibrary';
import {UserError} from '../UserError';

export function createTemplateActions(storage, applyChange) {
  function createTemplate({name, items}) {
    return applyChange(async ({templates}) => {
      const createdAt = new Date().toISOString();
      const template = {id: uuid.v4(), name, items, createdAt};
      await writeTemplate(storage, template);
      return {templates: [...templates, template]};
    });
  }

  function updateTemplate(templateId, {name, items}) {
    return applyChange(async ({templates}) => {
      const storedTemplate = templates.find(({id}) => id === templateId);
      if (!storedTemplate) {
        throw new UserError('This template has been deleted');
      }
      const revised = {...storedTemplate, name, items};
      await writeTemplate(storage, revised);
      return {
        templates: templates.map(template =>
          template === storedTemplate ? revised : template,
        ),
      };
    });
  }

  function deleteTemplate(templateId) {
    return applyChange(async ({templates}) => {
      await removeTemplate(storage, templateId);
      return {templates: templates.filter(({id}) => id !== templateId)};
    });
  }

  return {createTemplate, updateTemplate, deleteTemplate};
}
