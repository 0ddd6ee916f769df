import {createStore} from 'zustand/vanilla';
import {createWriteQueue} from '../../storage/createWriteQueue';
import {readLibrary} from '../../storage/readLibrary';
import {createChapterActions} from './chapterActions';
import {createProjectActions} from './projectActions';
import {createTemplateActions} from './templateActions';

/** Holds everything that is stored: projects, chapters, export settings and templates. */
export function createLibraryStore(storage) {
  const store = createStore(() => ({
    status: 'loading', // 'loading' | 'ready' | 'failed' | 'unsupported'
    projectIds: [], // Includes the projects that could not be read.
    entries: [], // Newest first; see entries.js.
    templates: [],
    hasReadFailure: false,
  }));
  const enqueueTask = createWriteQueue();

  function loadLibrary() {
    return enqueueTask(async () => {
      try {
        const library = await readLibrary(storage);
        store.setState({...library, status: library ? 'ready' : 'unsupported'});
      } catch (error) {
        console.warn('Failed to read storage', error);
        // After a failed retry, what an earlier load has read stays usable.
        const isReady = store.getState().status === 'ready';
        store.setState({
          status: isReady ? 'ready' : 'failed',
          hasReadFailure: true,
        });
      }
    });
  }

  /**
   * Queues `writeChange`, which receives the latest state, writes to storage and
   * resolves with the state update. If it rejects, the state stays unchanged.
   */
  function applyChange(writeChange) {
    return enqueueTask(async () => {
      const state = store.getState();
      if (state.status !== 'ready') {
        throw new Error(`status must be ready, received ${state.status}`);
      }
      store.setState(await writeChange(state));
    });
  }

  return {
    ...store,
    loadLibrary,
    ...createProjectActions(storage, applyChange),
    ...createChapterActions(storage, applyChange),
    ...createTemplateActions(storage, applyChange),
  };
}
