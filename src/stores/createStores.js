import {createAudioStore} from './createAudioStore';
import {createExportActions} from './createExportActions';
import {createFeedbackStore} from './createFeedbackStore';
import {createLibraryStore} from './library/createLibraryStore';
import {createPlayerStore} from './player/createPlayerStore';
import {createPositionStore} from './player/createPositionStore';

export function createStores({
  storage,
  playerService,
  fileService,
  shareService,
}) {
  const feedbackStore = createFeedbackStore();
  const libraryStore = createLibraryStore(storage);
  const positionStore = createPositionStore();
  const playerStore = createPlayerStore(playerService, positionStore);
  const stores = {feedbackStore, libraryStore, positionStore, playerStore};
  return {
    ...stores,
    audioStore: createAudioStore({...stores, fileService}),
    exportActions: createExportActions({...stores, fileService, shareService}),
  };
}
