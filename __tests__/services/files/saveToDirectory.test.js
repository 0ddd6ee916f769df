import {createNativeError, nativeModules} from '../support/nativeModules';
import {createFileService} from '../../../src/services/files/fileService';
import {
  getDirectoryUri,
  mockNativeFileSystem,
  nativeListMethod,
  nativeWriteMethod,
} from '../support/nativeFileSystem';

const {RNDocumentPicker} = nativeModules;
const DIRECTORY_URI = getDirectoryUri('Podcasts');
let fileService;
let fileSystem;

beforeEach(() => {
  fileService = createFileService();
  fileSystem = mockNativeFileSystem();
});

function pickDirectory(directoryUri = DIRECTORY_URI) {
  fileSystem.selectDirectory(directoryUri);
  return fileService.pickDirectory();
}

function saveExport() {
  return fileService.saveToDirectory(DIRECTORY_URI, 'ep-1.txt', '0:00 Café');
}

describe('pickDirectory', () => {
  test('returns the URI unchanged', async () => {
    await expect(pickDirectory()).resolves.toBe(DIRECTORY_URI);
  });

  test('requests long-term access', async () => {
    await pickDirectory();

    expect(RNDocumentPicker.pickDirectory).toHaveBeenCalledWith(
      expect.objectContaining({requestLongTermAccess: true}),
    );
  });

  test.each([
    ['a cancellation', 'OPERATION_CANCELED'],
    ['a double tap', 'ASYNC_OP_IN_PROGRESS'],
  ])('resolves with null after %s', async (_, code) => {
    RNDocumentPicker.pickDirectory.mockRejectedValue(createNativeError(code));

    await expect(fileService.pickDirectory()).resolves.toBeNull();
  });

  test('rejects when access is denied', async () => {
    RNDocumentPicker.pickDirectory.mockResolvedValue({
      uri: DIRECTORY_URI,
      bookmarkStatus: 'error',
      bookmarkError: 'No permission',
    });

    await expect(fileService.pickDirectory()).rejects.toThrow('No permission');
  });

  test('releases the previous directory', async () => {
    const otherDirectoryUri = getDirectoryUri('Exports');
    await pickDirectory();

    await pickDirectory(otherDirectoryUri);

    expect([...fileSystem.accessibleUris]).toEqual([otherDirectoryUri]);
  });

  test('retains access when the same directory is picked again', async () => {
    await pickDirectory();

    await pickDirectory();

    expect([...fileSystem.accessibleUris]).toEqual([DIRECTORY_URI]);
  });

  test('retains the previous directory after a cancellation', async () => {
    await pickDirectory();
    RNDocumentPicker.pickDirectory.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    await fileService.pickDirectory();

    expect([...fileSystem.accessibleUris]).toEqual([DIRECTORY_URI]);
  });
});

describe('saveToDirectory', () => {
  beforeEach(() => pickDirectory());

  test('writes the text under the requested name', async () => {
    await expect(saveExport()).resolves.toBe('ep-1.txt');

    expect(fileSystem.textsByFileName).toEqual({'ep-1.txt': '0:00 Café'});
  });

  test('adds a suffix when the name exists in any letter case', async () => {
    fileSystem.textsByFileName['EP-1.TXT'] = 'existing';

    await expect(saveExport()).resolves.toBe('ep-1 (2).txt');

    expect(fileSystem.textsByFileName).toEqual({
      'EP-1.TXT': 'existing',
      'ep-1 (2).txt': '0:00 Café',
    });
  });

  test('does not overwrite a file that the listing omits', async () => {
    fileSystem.textsByFileName['ep-1.txt'] = 'existing';
    nativeListMethod.mockResolvedValueOnce([]);

    await expect(saveExport()).rejects.toThrow('EEXIST');

    expect(fileSystem.textsByFileName).toEqual({'ep-1.txt': 'existing'});
  });

  test('writes nothing when the directory cannot be listed', async () => {
    nativeListMethod.mockRejectedValueOnce(createNativeError('ENOENT'));

    await expect(saveExport()).rejects.toThrow('ENOENT');

    expect(fileSystem.textsByFileName).toEqual({});
  });

  test('releases the directory after a successful save', async () => {
    await saveExport();

    expect([...fileSystem.accessibleUris]).toEqual([]);
  });

  test('retains the directory after a failed write', async () => {
    nativeWriteMethod.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));

    await expect(saveExport()).rejects.toThrow('EUNSPECIFIED');

    expect([...fileSystem.accessibleUris]).toEqual([DIRECTORY_URI]);
  });

  test('retries a failed write under the same name', async () => {
    nativeWriteMethod.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));
    await expect(saveExport()).rejects.toThrow('EUNSPECIFIED');

    await saveExport();

    expect(fileSystem.textsByFileName).toEqual({'ep-1.txt': '0:00 Café'});
  });

  test('logs a failed release without failing the save', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const error = createNativeError('EUNSPECIFIED');
    RNDocumentPicker.releaseLongTermAccess.mockRejectedValue(error);
    RNDocumentPicker.releaseSecureAccess.mockRejectedValue(error);

    await expect(saveExport()).resolves.toBe('ep-1.txt');

    expect(warnSpy).toHaveBeenCalledWith(expect.any(String), error);
    warnSpy.mockRestore();
  });
});
