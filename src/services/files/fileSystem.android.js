import {releaseLongTermAccess, types} from '@react-native-documents/picker';
import SafX from 'react-native-saf-x';

// Some providers give Ogg audio a MIME type outside audio/*.
export const AUDIO_TYPES = [types.audio, 'application/ogg'];

// A persisted grant keeps the URI itself readable after a relaunch.
export const REQUIRES_BOOKMARK = false;

// Matches a directory only: the URI of a picked file ends in /document/<id>.
const TREE_URI_PATTERN = /^content:\/\/[^/]+\/tree\/[^/]+$/;

export async function releaseAccess(uri) {
  const [result] = await releaseLongTermAccess([uri]);
  if (result.status !== 'success') {
    throw new Error(`releaseLongTermAccess failed: ${result.errorMessage}`);
  }
}

// react-native-saf-x matches grants by prefix: under a grant for "Podcast", it
// resolves the directory "Podcasts" as "Podcast/s".
async function releaseOtherTreeGrants(directoryUri) {
  const grantedUris = await SafX.getPersistedUriPermissions();
  const otherTreeUris = grantedUris.filter(
    uri => uri !== directoryUri && TREE_URI_PATTERN.test(uri),
  );
  await Promise.all(otherTreeUris.map(releaseAccess));
}

export async function listFileNames(directoryUri) {
  await releaseOtherTreeGrants(directoryUri);
  const entries = await SafX.listFiles(directoryUri);
  return entries.map(entry => entry.name);
}

/**
 * Rejects with EEXIST when `fileName` is in use. `fileName` becomes part of a
 * URI, so it must not contain `:`, `#`, `?` or `%`; `buildFileName` emits none.
 */
export async function createTextFile(directoryUri, fileName, text) {
  await releaseOtherTreeGrants(directoryUri);
  const fileUri = `${directoryUri}/${fileName}`;
  // writeFile alone would overwrite. A mimeType would replace the extension.
  await SafX.createFile(fileUri);
  try {
    await SafX.writeFile(fileUri, text, {encoding: 'utf8'});
  } catch (error) {
    // An incomplete file would pass for the export, and take its name on Retry.
    await SafX.unlink(fileUri);
    throw error;
  }
}
