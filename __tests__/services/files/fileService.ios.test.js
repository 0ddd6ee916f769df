import {nativeModules} from '../support/nativeModules';
import {createFileService} from '../../../src/services/files/fileService';
import {
  getDirectoryUri,
  mockNativeFileSystem,
} from '../support/nativeFileSystem';

const {createFile, ls} = nativeModules.ReactNativeBlobUtil;
let fileService;
let fileSystem;

beforeEach(() => {
  fileService = createFileService();
  fileSystem = mockNativeFileSystem();
});

async function saveExport() {
  fileSystem.selectDirectory(getDirectoryUri('Café #1 100%'));
  const directoryUri = await fileService.pickDirectory();
  return fileService.saveToDirectory(directoryUri, 'ep-1.txt', '0:00 Intro');
}

test('stops the security-scoped access that picking audio starts', async () => {
  fileSystem.selectAudio();

  await fileService.pickAudio();

  expect([...fileSystem.accessibleUris]).toEqual([]);
});

test('stops security-scoped access when no bookmark can be created', async () => {
  fileSystem.selectAudio({bookmarkStatus: 'error', bookmarkError: 'Failed'});

  await expect(fileService.pickAudio()).rejects.toThrow('Failed');

  expect([...fileSystem.accessibleUris]).toEqual([]);
});

test('lists the directory by its decoded path', async () => {
  await saveExport();

  expect(ls).toHaveBeenCalledWith('/Documents/Café #1 100%');
});

test('writes UTF-8 to the decoded path', async () => {
  await saveExport();

  expect(createFile).toHaveBeenCalledWith(
    '/Documents/Café #1 100%/ep-1.txt',
    '0:00 Intro',
    'utf8',
  );
});
