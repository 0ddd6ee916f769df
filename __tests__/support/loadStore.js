import {createLibraryStore} from '../../src/stores/library/createLibraryStore';

/** Starts a library store over `storage`, as a launch of the app does. */
export async function loadStore(storage) {
  const store = createLibraryStore(storage);
  await store.loadLibrary();
  return store;
}

export function getProjectTitles(store) {
  return store.getState().entries.map(entry => entry.project.title);
}

/** Returns the chapter titles of the most recently updated project. */
export function getChapterTitles(store) {
  return store.getState().entries[0].chapters.map(chapter => chapter.title);
}
