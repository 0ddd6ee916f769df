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

export function filterKeys(keys, recordTypes) {
  const prefixes = recordTypes.map(recordType => buildKey(recordType, ''));
  return keys.filter(key => prefixes.some(prefix => key.startsWith(prefix)));
}

export function getRecordIds(keys, recordType) {
  return filterKeys(keys, [recordType]).map(key => parseKey(key).id);
}

/** Returns the keys of the records that exist only for `project`. */
export function getDependentKeys(project) {
  return [
    buildKey('export', project.id),
    ...project.chapterOrder.map(chapterId => buildKey('chapter', chapterId)),
  ];
}
