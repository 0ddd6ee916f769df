import {createNativeError, nativeModules} from '../support/nativeModules';
import {Platform} from 'react-native';
import {createFileService} from '../../../src/services/files/fileService';
import {AUDIO_URI, mockNativeFileSystem} from '../support/nativeFileSystem';

const {keepLocalCopy, pick} = nativeModules.RNDocumentPicker;
const fileService = createFileService();
let fileSystem;

beforeEach(() => {
  fileSystem = mockNativeFileSystem();
});

test('returns the unchanged URI, the name, and a bookmark on iOS only', async () => {
  fileSystem.selectAudio({name: 'Ep 1.mp3', bookmark: 'YQ=='});

  await expect(fileService.pickAudio()).resolves.toEqual({
    uri: AUDIO_URI,
    name: 'Ep 1.mp3',
    bookmark: Platform.select({android: null, ios: 'YQ=='}),
  });
});

test('opens the original file with long-term access and makes no copy', async () => {
  fileSystem.selectAudio();

  await fileService.pickAudio();

  expect(pick).toHaveBeenCalledWith(
    expect.objectContaining({mode: 'open', requestLongTermAccess: true}),
  );
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('limits the picker to audio types', async () => {
  fileSystem.selectAudio();

  await fileService.pickAudio();

  const expectedTypes = Platform.select({
    android: ['audio/*', 'application/ogg'],
    ios: ['public.audio'],
  });
  expect(pick).toHaveBeenCalledWith(
    expect.objectContaining({type: expectedTypes}),
  );
});

test.each([null, ''])('uses a default name when the name is %p', async name => {
  fileSystem.selectAudio({name});

  await expect(fileService.pickAudio()).resolves.toMatchObject({
    name: 'Audio file',
  });
});

test.each([
  ['a cancellation', 'OPERATION_CANCELED'],
  ['a double tap', 'ASYNC_OP_IN_PROGRESS'],
])('resolves with null after %s', async (_, code) => {
  pick.mockRejectedValue(createNativeError(code));

  await expect(fileService.pickAudio()).resolves.toBeNull();
});

test('rejects when the picker cannot open', async () => {
  pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

  await expect(fileService.pickAudio()).rejects.toThrow('NULL_PRESENTER');
});

test.each([
  {bookmarkStatus: 'error', bookmarkError: 'No permission'},
  {bookmarkStatus: undefined, error: 'No permission'},
])('rejects when bookmarkStatus is $bookmarkStatus', async response => {
  fileSystem.selectAudio(response);

  await expect(fileService.pickAudio()).rejects.toThrow(
    'Long-term access was denied: No permission',
  );
});

test('holds no access after releaseAudioPermission', async () => {
  fileSystem.accessibleUris.add(AUDIO_URI);

  await fileService.releaseAudioPermission(AUDIO_URI);

  expect([...fileSystem.accessibleUris]).toEqual([]);
});
