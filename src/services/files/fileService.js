import {getAvailableFileName} from '../../export/fileName';
import {pickAudio, pickDirectoryUri} from './documentPicker';
import {createTextFile, listFileNames, releaseAccess} from './fileSystem';

export function createFileService() {
  // Stays accessible after a failed save, so that Retry can write to it.
  let openDirectoryUri = null;

  async function releaseOpenDirectory() {
    if (openDirectoryUri === null) {
      return;
    }
    const directoryUri = openDirectoryUri;
    openDirectoryUri = null;
    try {
      await releaseAccess(directoryUri);
    } catch (error) {
      console.warn('Failed to release directory access', error);
    }
  }

  async function pickDirectory() {
    const directoryUri = await pickDirectoryUri();
    if (directoryUri !== null && directoryUri !== openDirectoryUri) {
      await releaseOpenDirectory();
      openDirectoryUri = directoryUri;
    }
    return directoryUri;
  }

  /** Resolves with the name of the new file; an existing file is never overwritten. */
  async function saveToDirectory(directoryUri, fileName, text) {
    const existingFileNames = await listFileNames(directoryUri);
    const availableFileName = getAvailableFileName(fileName, existingFileNames);
    await createTextFile(directoryUri, availableFileName, text);
    if (directoryUri === openDirectoryUri) {
      await releaseOpenDirectory();
    }
    return availableFileName;
  }

  return {
    pickAudio,
    releaseAudioPermission: releaseAccess,
    pickDirectory,
    saveToDirectory,
  };
}
