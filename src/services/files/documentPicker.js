import {
  errorCodes,
  pick,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {AUDIO_TYPES, REQUIRES_BOOKMARK} from './fileSystem';

const DEFAULT_AUDIO_NAME = 'Audio file';

// IN_PROGRESS is the second tap of a double tap.
const CANCELLATION_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

function ignoreCancellation(error) {
  if (CANCELLATION_CODES.includes(error.code)) {
    return null;
  }
  throw error;
}

function createAccessError({bookmarkError, error}) {
  return new Error(`Long-term access was denied: ${bookmarkError ?? error}`);
}

/** Resolves with `{uri, name, bookmark}`, or with null when cancelled. */
export async function pickAudio() {
  const files = await pick({
    type: AUDIO_TYPES,
    // The default mode, 'import', copies the file on iOS.
    mode: 'open',
    requestLongTermAccess: true,
  }).catch(ignoreCancellation);
  if (files === null) {
    return null;
  }

  const [file] = files;
  // iOS leaves the picked URL open; the player reopens it from the bookmark.
  await releaseSecureAccess([file.uri]);
  if (file.bookmarkStatus !== 'success') {
    throw createAccessError(file);
  }
  return {
    uri: file.uri,
    name: file.name || DEFAULT_AUDIO_NAME,
    bookmark: REQUIRES_BOOKMARK ? file.bookmark : null,
  };
}

/** Resolves with a URI that is accessible until `releaseAccess`, or with null when cancelled. */
export async function pickDirectoryUri() {
  const directory = await pickDirectory({
    // react-native-saf-x resolves a child path only under a persisted grant.
    requestLongTermAccess: true,
  }).catch(ignoreCancellation);
  if (directory === null) {
    return null;
  }

  if (directory.bookmarkStatus !== 'success') {
    await releaseSecureAccess([directory.uri]);
    throw createAccessError(directory);
  }
  return directory.uri;
}
