import {releaseSecureAccess, types} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

export const AUDIO_TYPES = [types.audio];

// After a relaunch, only a bookmark gives access to a picked file.
export const REQUIRES_BOOKMARK = true;

// react-native-blob-util takes a decoded path with no scheme.
function getDirectoryPath(directoryUri) {
  const encodedPath = directoryUri.replace(/^file:\/\//, '').replace(/\/$/, '');
  return decodeURIComponent(encodedPath);
}

export async function releaseAccess(uri) {
  await releaseSecureAccess([uri]);
}

export function listFileNames(directoryUri) {
  return BlobUtil.fs.ls(getDirectoryPath(directoryUri));
}

/** Rejects with EEXIST when `fileName` is in use. */
export async function createTextFile(directoryUri, fileName, text) {
  const filePath = `${getDirectoryPath(directoryUri)}/${fileName}`;
  await BlobUtil.fs.createFile(filePath, text, 'utf8');
}
