import {createNativeError, nativeModules} from './nativeModules';
import {Platform} from 'react-native';

const {RNDocumentPicker, ReactNativeBlobUtil, SafX} = nativeModules;
const ANDROID_PROVIDER_URI = 'content://com.android.externalstorage.documents';

export const AUDIO_URI = Platform.select({
  android: `${ANDROID_PROVIDER_URI}/document/primary%3AEp%201.mp3`,
  ios: 'file:///Documents/Ep%201.mp3',
});

export function getDirectoryUri(directoryName) {
  const encodedName = encodeURIComponent(directoryName);
  return Platform.select({
    android: `${ANDROID_PROVIDER_URI}/tree/primary%3A${encodedName}`,
    ios: `file:///Documents/${encodedName}/`,
  });
}

export const nativeListMethod = SafX?.listFiles ?? ReactNativeBlobUtil.ls;
export const nativeWriteMethod =
  SafX?.writeFile ?? ReactNativeBlobUtil.createFile;

function getFileName(path) {
  return path.split('/').pop();
}

/**
 * Backs the native picker and file modules with one in-memory directory, and
 * with the set of URIs to which the app holds access.
 */
export function mockNativeFileSystem() {
  const textsByFileName = {};
  const accessibleUris = new Set();

  function grantAccess(uri) {
    accessibleUris.add(uri);
    return {uri, bookmarkStatus: 'success', bookmark: 'Ym9va21hcms='};
  }

  function selectAudio(overrides) {
    RNDocumentPicker.pick.mockImplementationOnce(async () => [
      {
        ...grantAccess(AUDIO_URI),
        name: 'Ep 1.mp3',
        nativeType: 'audio/mpeg',
        ...overrides,
      },
    ]);
  }

  function selectDirectory(directoryUri) {
    RNDocumentPicker.pickDirectory.mockImplementationOnce(async () =>
      grantAccess(directoryUri),
    );
  }

  async function createFile(path, text) {
    if (getFileName(path) in textsByFileName) {
      throw createNativeError('EEXIST');
    }
    textsByFileName[getFileName(path)] = text;
  }

  if (Platform.OS === 'android') {
    RNDocumentPicker.releaseLongTermAccess.mockImplementation(async uris =>
      uris.map(uri =>
        accessibleUris.delete(uri)
          ? {uri, status: 'success'}
          : {uri, status: 'error', errorMessage: 'No permission grants found'},
      ),
    );
    SafX.getPersistedUriPermissions.mockImplementation(async () => [
      ...accessibleUris,
    ]);
    SafX.listFiles.mockImplementation(async () =>
      Object.keys(textsByFileName).map(name => ({name})),
    );
    SafX.createFile.mockImplementation(uri => createFile(uri, ''));
    SafX.writeFile.mockImplementation(async (uri, text) => {
      textsByFileName[getFileName(uri)] = text;
    });
    SafX.unlink.mockImplementation(async uri => {
      delete textsByFileName[getFileName(uri)];
    });
  } else {
    RNDocumentPicker.releaseSecureAccess.mockImplementation(async uris => {
      uris.forEach(uri => accessibleUris.delete(uri));
    });
    ReactNativeBlobUtil.ls.mockImplementation(async () =>
      Object.keys(textsByFileName),
    );
    ReactNativeBlobUtil.createFile.mockImplementation(createFile);
  }

  return {textsByFileName, accessibleUris, selectAudio, selectDirectory};
}
