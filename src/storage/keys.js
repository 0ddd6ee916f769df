export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const PROJECT_INDEX_KEY = 'projectIndex';

/** `recordType` is 'project', 'chapter', 'template' or 'export'. */
export function buildKey(recordType, id) {
  return `${recordType}:${id}`;
}

export function parseKey(key) {
  const [recordType, id] = key.split(':');
  return {recordType, id};
}

export function getRecordIds(keys, recordType) {
  const prefix = buildKey(recordType, '');
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/** Returns the keys of the records that exist only for `project`. */
export function getDependentKeys(project) {
  return [
    buildKey('export', project.id),
    ...project.chapterOrder.map(chapterId => buildKey('chapter', chapterId)),
  ];
}
