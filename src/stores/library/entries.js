import {UserError} from '../UserError';

// An entry is {project, chapters, exportSettings}. `chapters` is in list order
// and lacks the chapters of project.chapterOrder that could not be read.

export function findEntry({entries}, projectId) {
  return entries.find(entry => entry.project.id === projectId);
}

export function requireEntry(state, projectId) {
  const entry = findEntry(state, projectId);
  if (!entry) {
    throw new UserError('This project has been deleted');
  }
  return entry;
}

/** Replaces `entry` and moves it to index 0, which keeps `entries` sorted by updatedAt. */
export function promoteEntry(entries, entry, changes) {
  return [{...entry, ...changes}].concat(
    entries.filter(otherEntry => otherEntry !== entry),
  );
}

export function countUnreadableChapters({project, chapters}) {
  return project.chapterOrder.length - chapters.length;
}

export function reviseRecord(record, changes) {
  return {...record, ...changes, updatedAt: new Date().toISOString()};
}
