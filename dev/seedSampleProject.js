import {createLibraryStore} from '../src/stores/library/createLibraryStore';
import {storeAudioFile} from './services/audioFiles';

const SAMPLE_FILE_NAME = 'sample-episode.mp3';

export async function seedSampleProject({storage, playerService}) {
  const response = await fetch(`/${SAMPLE_FILE_NAME}`);
  const audioUri = await storeAudioFile(await response.blob());
  const audioDurationMs = await playerService.loadAudio({uri: audioUri});
  playerService.unloadAudio();

  const libraryStore = createLibraryStore(storage);
  await libraryStore.loadLibrary();
  const projectId = await libraryStore.createProject({
    title: 'Sample episode',
    showName: 'Chapterline',
    summary: 'Open the player, press play and add a chapter at each new topic.',
  });
  await libraryStore.updateProject(projectId, {
    audioUri,
    audioName: SAMPLE_FILE_NAME,
    audioDurationMs,
  });
  await libraryStore.addChapter(projectId, {
    startMs: 0,
    title: 'Welcome',
    note: '',
  });
}
