import {nativeModules} from '../support/nativeModules';
import {createFileService} from '../../../src/services/files/fileService';
import {
  AUDIO_URI,
  getDirectoryUri,
  mockNativeFileSystem,
} from '../support/nativeFileSystem';

const {RNDocumentPicker, SafX} = nativeModules;
const DIRECTORY_URI = getDirectoryUri('Podcasts');
const PREFIX_DIRECTORY_URI = getDirectoryUri('Podcast');
let fileService;
let fileSystem;

beforeEach(() => {
  fileService = createFileService();
  fileSystem = mockNativeFileSystem();
});

async function saveExport() {
  fileSystem.selectDirectory(DIRECTORY_URI);
  const directoryUri = await fileService.pickDirectory();
  return fileService.saveToDirectory(directoryUri, 'ep-1.txt', '0:00 Café');
}

test('retains the grant of picked audio', async () => {
  fileSystem.selectAudio();

  await fileService.pickAudio();

  expect([...fileSystem.accessibleUris]).toEqual([AUDIO_URI]);
});

test('rejects when an audio grant cannot be released', async () => {
  await expect(fileService.releaseAudioPermission(AUDIO_URI)).rejects.toThrow(
    'No permission grants found',
  );
});

test('creates the file under the tree URI with no MIME type', async () => {
  await saveExport();

  const [fileUri, mimeType] = SafX.createFile.mock.lastCall;
  expect(fileUri).toBe(`${DIRECTORY_URI}/ep-1.txt`);
  expect(mimeType).toBeUndefined();
});

test('writes UTF-8', async () => {
  await saveExport();

  const [, , encoding] = SafX.writeFile.mock.lastCall;
  expect(encoding).toBe('utf8');
});

test('releases other tree grants before it lists the directory', async () => {
  fileSystem.accessibleUris.add(PREFIX_DIRECTORY_URI);
  let grantsDuringListing;
  SafX.listFiles.mockImplementation(async () => {
    grantsDuringListing = [...fileSystem.accessibleUris];
    return [];
  });

  await saveExport();

  expect(grantsDuringListing).toEqual([DIRECTORY_URI]);
});

test('writes nothing when another tree grant cannot be released', async () => {
  fileSystem.accessibleUris.add(PREFIX_DIRECTORY_URI);
  RNDocumentPicker.releaseLongTermAccess.mockResolvedValue([
    {status: 'error', errorMessage: 'Provider unavailable'},
  ]);

  await expect(saveExport()).rejects.toThrow('Provider unavailable');

  expect(fileSystem.textsByFileName).toEqual({});
});

test.each([
  ['a document URI', AUDIO_URI],
  ['a tree-based URI', `${PREFIX_DIRECTORY_URI}/document/primary%3Aa.mp3`],
])('a save retains the grant of audio with %s', async (_, audioUri) => {
  fileSystem.accessibleUris.add(audioUri);

  await saveExport();

  expect([...fileSystem.accessibleUris]).toEqual([audioUri]);
});
