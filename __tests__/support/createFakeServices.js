import {getAvailableFileName} from '../../src/export/fileName';
import {createFakePlayer} from './createFakePlayer';
import {createMemoryStorage} from './createMemoryStorage';

export const DIRECTORY_URI = 'content://tree/podcasts';
export const EPISODE_FILE = {
  uri: 'content://episode',
  name: 'episode.mp3',
  bookmark: null,
};
export const SHORT_FILE = {
  uri: 'content://short',
  name: 'short.mp3',
  bookmark: null,
};
export const UNREADABLE_FILE = {
  uri: 'content://notes',
  name: 'notes.mp3',
  bookmark: null,
};

function createFakeFileService() {
  const savedFiles = {};
  return {
    savedFiles,
    pickAudio: jest.fn(async () => EPISODE_FILE),
    releaseAudioPermission: jest.fn(async () => {}),
    pickDirectory: jest.fn(async () => DIRECTORY_URI),
    saveToDirectory: jest.fn(async (directoryUri, fileName, text) => {
      const savedFileName = getAvailableFileName(
        fileName,
        Object.keys(savedFiles),
      );
      savedFiles[savedFileName] = text;
      return savedFileName;
    }),
  };
}

export function createFakeServices(storageItems) {
  return {
    storage: createMemoryStorage(storageItems),
    playerService: createFakePlayer({
      [EPISODE_FILE.uri]: 180000,
      [SHORT_FILE.uri]: 60000,
    }),
    fileService: createFakeFileService(),
    shareService: {
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
  };
}
