// Import this before any adapter: each library looks up its native module when
// it is first imported.
import {NativeModules, Platform} from 'react-native';

const EVENT_EMITTER_METHODS = ['addListener', 'removeListeners'];

const METHOD_NAMES_BY_MODULE = {
  RNAsyncStorage: ['getKeys', 'getValues', 'setValues'],
  RNCClipboard: ['setString', ...EVENT_EMITTER_METHODS],
  RNDocumentPicker: [
    'keepLocalCopy',
    'pick',
    'pickDirectory',
    'releaseLongTermAccess',
    'releaseSecureAccess',
  ],
  VideoManager: ['getCurrentPosition', 'seekCmd'],
  ...Platform.select({
    android: {
      SafX: [
        'createFile',
        'getPersistedUriPermissions',
        'listFiles',
        'unlink',
        'writeFile',
      ],
      ShareModule: ['share'],
    },
    ios: {
      ActionSheetManager: ['showShareActionSheetWithOptions'],
      AudioAccess: ['setIdleTimerDisabled', 'startAccess', 'stopAccess'],
      ReactNativeBlobUtil: [
        'createFile',
        'fetchBlob',
        'fetchBlobForm',
        'getConstants',
        'ls',
        ...EVENT_EMITTER_METHODS,
      ],
    },
  }),
};

function registerNativeModule([moduleName, methodNames]) {
  const nativeModule = Object.fromEntries(
    methodNames.map(methodName => [methodName, jest.fn()]),
  );
  NativeModules[moduleName] = nativeModule;
  beforeEach(() => {
    Object.values(nativeModule).forEach(method => method.mockReset());
  });
}

Object.entries(METHOD_NAMES_BY_MODULE).forEach(registerNativeModule);

// react-native-blob-util reads its constants on import.
NativeModules.ReactNativeBlobUtil?.getConstants.mockReturnValue({});

export const nativeModules = NativeModules;

export function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}
