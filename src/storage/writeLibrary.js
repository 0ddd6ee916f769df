import {removeOrphanedKeys} from './batches';
import {
  buildKey,
  getDependentKeys,
  PROJECT_INDEX_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './keys';
import {DEFAULT_EXPORT_SETTINGS, parseRecord, serializeRecord} from './records';

// In each function the first write is the commit, and it is atomic. Any later
// write is clean-up, which cannot fail the change and which readLibrary repeats.

const SCHEMA_VERSION_ENTRY = [SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)];

function commitEntries(storage, entries) {
  return storage.setMany(Object.fromEntries(entries));
}

export function serializeProjectIndex(projectIds) {
  return JSON.stringify([...projectIds].sort());
}

export async function repairProjectIndex(storage, projectIds) {
  try {
    await storage.setItem(PROJECT_INDEX_KEY, serializeProjectIndex(projectIds));
  } catch (error) {
    console.warn(`Failed to write ${PROJECT_INDEX_KEY}`, error);
  }
}

export function writeNewProject(storage, project, projectIds) {
  return commitEntries(storage, [
    SCHEMA_VERSION_ENTRY,
    [PROJECT_INDEX_KEY, serializeProjectIndex(projectIds)],
    serializeRecord(buildKey('project', project.id), project),
  ]);
}

export async function writeProject(
  storage,
  project,
  {changedChapters = [], removedChapterIds = []} = {},
) {
  await commitEntries(storage, [
    serializeRecord(buildKey('project', project.id), project),
    ...changedChapters.map(chapter =>
      serializeRecord(buildKey('chapter', chapter.id), chapter),
    ),
  ]);
  await removeOrphanedKeys(
    storage,
    removedChapterIds.map(chapterId => buildKey('chapter', chapterId)),
  );
}

export async function removeProject(storage, project, remainingProjectIds) {
  await storage.removeItem(buildKey('project', project.id));
  await repairProjectIndex(storage, remainingProjectIds);
  await removeOrphanedKeys(storage, getDependentKeys(project));
}

/**
 * Merges `changes` into the stored settings and resolves with the result. It
 * reads them first because memory holds the defaults after a failed read.
 */
export async function mergeExportSettings(storage, projectId, changes) {
  const key = buildKey('export', projectId);
  const text = await storage.getItem(key);
  const storedSettings = text === null ? null : parseRecord(key, text);
  const settings = {...DEFAULT_EXPORT_SETTINGS, ...storedSettings, ...changes};
  await commitEntries(storage, [serializeRecord(key, settings)]);
  return settings;
}

export function writeTemplate(storage, template) {
  return commitEntries(storage, [
    SCHEMA_VERSION_ENTRY,
    serializeRecord(buildKey('template', template.id), template),
  ]);
}

export function removeTemplate(storage, templateId) {
  return storage.removeItem(buildKey('template', templateId));
}
