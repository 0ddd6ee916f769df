import {readRecords, removeOrphanedKeys} from './batches';
import {
  buildKey,
  filterKeys,
  getDependentKeys,
  getRecordIds,
  PROJECT_INDEX_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './keys';
import {DEFAULT_EXPORT_SETTINGS} from './records';
import {repairProjectIndex, serializeProjectIndex} from './writeLibrary';

function getRecords(recordsByKey, recordType, ids) {
  return ids
    .map(id => recordsByKey.get(buildKey(recordType, id)))
    .filter(Boolean);
}

function createEntry(project, recordsByKey) {
  return {
    project,
    chapters: getRecords(recordsByKey, 'chapter', project.chapterOrder),
    exportSettings:
      recordsByKey.get(buildKey('export', project.id)) ??
      DEFAULT_EXPORT_SETTINGS,
  };
}

function compareNewestFirst(first, second) {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

/**
 * Reads every record and completes the clean-up of an interrupted change.
 * Resolves with null if a newer release wrote the storage. Rejects if the key
 * list or the schema version cannot be read.
 */
export async function readLibrary(storage) {
  const metadata = await storage.getMany([
    SCHEMA_VERSION_KEY,
    PROJECT_INDEX_KEY,
  ]);
  if (Number(metadata[SCHEMA_VERSION_KEY]) > SCHEMA_VERSION) {
    return null;
  }

  const keys = await storage.getAllKeys();
  const projectIds = getRecordIds(keys, 'project');
  const templateIds = getRecordIds(keys, 'template');
  const roots = await readRecords(
    storage,
    filterKeys(keys, ['project', 'template']),
  );
  const projects = getRecords(roots.recordsByKey, 'project', projectIds);
  const dependentKeys = filterKeys(keys, ['chapter', 'export']);
  const dependents = await readRecords(storage, dependentKeys);

  const storedIndex = metadata[PROJECT_INDEX_KEY] ?? serializeProjectIndex([]);
  if (storedIndex !== serializeProjectIndex(projectIds)) {
    await repairProjectIndex(storage, projectIds);
  }
  // A skipped project can reference any key, so no key counts as orphaned then.
  if (projects.length === projectIds.length) {
    const referencedKeys = new Set(projects.flatMap(getDependentKeys));
    const orphanedKeys = dependentKeys.filter(key => !referencedKeys.has(key));
    await removeOrphanedKeys(storage, orphanedKeys);
  }

  return {
    projectIds,
    entries: projects
      .sort(compareNewestFirst)
      .map(project => createEntry(project, dependents.recordsByKey)),
    templates: getRecords(roots.recordsByKey, 'template', templateIds),
    hasReadFailure: roots.hasReadFailure || dependents.hasReadFailure,
  };
}
