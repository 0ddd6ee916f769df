import {getAvailableFileName} from '../../src/export/fileName';
import {deleteAudioFile, storeAudioFile} from './audioFiles';

function downloadText(fileName, text) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text]));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser's download directory stands in for the picked directory. */
export function createFileService(fileInput) {
  const savedFileNames = [];

  async function pickAudio() {
    fileInput.value = '';
    await new Promise(resolve => {
      fileInput.onchange = resolve;
      fileInput.oncancel = resolve;
      fileInput.click();
    });
    const [file] = fileInput.files;
    return file
      ? {uri: await storeAudioFile(file), name: file.name, bookmark: null}
      : null;
  }

  async function saveToDirectory(directoryUri, fileName, text) {
    const availableFileName = getAvailableFileName(fileName, savedFileNames);
    downloadText(availableFileName, text);
    savedFileNames.push(availableFileName);
    return availableFileName;
  }

  return {
    pickAudio,
    releaseAudioPermission: deleteAudioFile,
    pickDirectory: async () => 'downloads',
    saveToDirectory,
  };
}
