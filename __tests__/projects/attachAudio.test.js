import {screen} from '@testing-library/react-native';
import {captureWarnings} from '../support/captureWarnings';
import {
  EPISODE_FILE,
  SHORT_FILE,
  UNREADABLE_FILE,
} from '../support/createFakeServices';
import {getButton, pressButton, runAndFlush} from '../support/interactions';
import {
  buildProjectItems,
  NO_AUDIO,
  readStoredRecord,
} from '../support/records';
import {renderProject, renderProjectScreen} from '../support/renderApp';

captureWarnings();

test('attaching a 3-minute file shows its name and 3:00.000', async () => {
  await renderProject(buildProjectItems([], NO_AUDIO));

  await pressButton('Attach');

  expect(screen.getByText('episode.mp3')).toBeVisible();
  expect(screen.getByText('3:00.000')).toBeVisible();
});

test('attaching stores a reference to the file and no copy', async () => {
  const {storage, fileService} = await renderProject(
    buildProjectItems([], NO_AUDIO),
  );
  fileService.pickAudio.mockResolvedValue({
    ...EPISODE_FILE,
    bookmark: 'Ym9va21hcms=',
  });

  await pressButton('Attach');

  expect(Object.keys(storage.items)).toEqual([
    'schemaVersion',
    'projectIndex',
    'project:p1',
  ]);
  expect(readStoredRecord(storage, 'project:p1')).toMatchObject({
    audioUri: EPISODE_FILE.uri,
    audioBookmark: 'Ym9va21hcms=',
  });
});

test('the player asks for audio first, then shows its controls', async () => {
  await renderProjectScreen('Player', [], NO_AUDIO);
  expect(screen.getByText('Attach audio first')).toBeVisible();

  await pressButton('Attach');

  expect(getButton('Add chapter here')).toBeVisible();
});

describe('Replace', () => {
  let fileService;
  let playerService;
  let storage;

  beforeEach(async () => {
    ({fileService, playerService, storage} = await renderProject());
    fileService.pickAudio.mockResolvedValue(SHORT_FILE);
  });

  test('releases the permission for the earlier file', async () => {
    await pressButton('Replace');

    expect(fileService.releaseAudioPermission.mock.calls).toEqual([
      [EPISODE_FILE.uri],
    ]);
  });

  test('keeps the permission when the same file is picked', async () => {
    fileService.pickAudio.mockResolvedValue(EPISODE_FILE);

    await pressButton('Replace');

    expect(fileService.releaseAudioPermission).not.toHaveBeenCalled();
  });

  test.each([
    [
      'the picker is cancelled',
      () => fileService.pickAudio.mockResolvedValue(null),
    ],
    [
      'the picker fails',
      () => fileService.pickAudio.mockRejectedValue(new Error('EACCES')),
    ],
    [
      'the file is unreadable',
      () => fileService.pickAudio.mockResolvedValue(UNREADABLE_FILE),
    ],
    ['the write fails', () => storage.failNextCall('setMany')],
  ])(
    'keeps the earlier file stored and loaded when %s',
    async (_, injectFault) => {
      injectFault();

      await pressButton('Replace');

      expect(storage.items).toEqual(buildProjectItems());
      expect(playerService.uri).toBe(EPISODE_FILE.uri);
    },
  );

  test('names a file that is empty or not audio', async () => {
    fileService.pickAudio.mockResolvedValue(UNREADABLE_FILE);

    await pressButton('Replace');

    expect(
      screen.getByText('Could not read “notes.mp3” as audio'),
    ).toBeOnTheScreen();
  });

  test('releases the permission for a file that it rejects', async () => {
    fileService.pickAudio.mockResolvedValue(UNREADABLE_FILE);

    await pressButton('Replace');

    expect(fileService.releaseAudioPermission.mock.calls).toEqual([
      [UNREADABLE_FILE.uri],
    ]);
  });

  test('says so when the project is closed before the file has loaded', async () => {
    playerService.isDeferring = true;
    await pressButton('Replace');

    await pressButton('Back');
    await runAndFlush(playerService.settleNextOperation);

    expect(screen.getByText(/^“short.mp3” was not attached/)).toBeOnTheScreen();
  });
});
