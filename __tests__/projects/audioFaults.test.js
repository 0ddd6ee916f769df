import {screen} from '@testing-library/react-native';
import {captureWarnings} from '../support/captureWarnings';
import {
  createFakeServices,
  EPISODE_FILE,
  SHORT_FILE,
} from '../support/createFakeServices';
import {
  advanceTime,
  getButton,
  getClock,
  getPreviewText,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {
  buildProjectItems,
  MISSING_AUDIO,
  readStoredChapters,
  readStoredRecord,
} from '../support/records';
import {
  renderApp,
  renderProject,
  renderProjectScreen,
} from '../support/renderApp';

const CHAPTERS = [
  [0, 'Intro'],
  [90000, 'Guest'],
];

captureWarnings();

async function renderWithDeferredPlayer(storageItems) {
  const services = await renderApp(createFakeServices(storageItems));
  services.playerService.isDeferring = true;
  await pressButton('Ep 1');
  return services;
}

describe('when the file is deleted or its permission is lost', () => {
  test('the player offers Reattach, with the chapters unchanged', async () => {
    const {storage} = await renderProjectScreen(
      'Player',
      CHAPTERS,
      MISSING_AUDIO,
    );

    expect(screen.getByText('Audio file unavailable')).toBeVisible();
    expect(getButton('Reattach')).toBeVisible();
    expect(storage.items).toEqual(buildProjectItems(CHAPTERS, MISSING_AUDIO));
  });

  test('Project detail shows a banner', async () => {
    await renderProject(buildProjectItems(CHAPTERS, MISSING_AUDIO));

    expect(screen.getByText('Audio file unavailable – reattach')).toBeVisible();
  });

  test('chapters can be edited', async () => {
    const {storage} = await renderProjectScreen(
      'Player',
      CHAPTERS,
      MISSING_AUDIO,
    );

    await pressButton('Edit Guest');
    await pressButton('+1 s');
    await pressButton('Save');

    expect(readStoredChapters(storage)[1]).toEqual([91000, 'Guest']);
  });

  test('chapters can be exported', async () => {
    await renderProjectScreen('Export', CHAPTERS, MISSING_AUDIO);

    expect(getPreviewText()).toBe('Ep 1\n\n0:00 Intro\n1:30 Guest');
  });

  test('Reattach makes the player work again', async () => {
    const {playerService} = await renderProjectScreen(
      'Player',
      CHAPTERS,
      MISSING_AUDIO,
    );

    await pressButton('Reattach');
    await pressButton('Play');

    expect(playerService).toMatchObject({
      uri: EPISODE_FILE.uri,
      isPlaying: true,
    });
  });

  test('reattaching shorter audio flags the chapters past its end and keeps their times', async () => {
    const {fileService, storage} = await renderProject(
      buildProjectItems(CHAPTERS, MISSING_AUDIO),
    );
    fileService.pickAudio.mockResolvedValue(SHORT_FILE);

    await pressButton('Reattach');
    await pressButton('Chapters');

    expect(
      screen.getByText('Error: Starts after the audio ends (1:00.000)'),
    ).toBeVisible();
    expect(readStoredChapters(storage)).toEqual(CHAPTERS);
  });
});

test('a load that never settles ends as unavailable', async () => {
  await renderWithDeferredPlayer(buildProjectItems());

  await advanceTime(30000);

  expect(screen.getByText('Audio file unavailable – reattach')).toBeVisible();
});

test('a failure during playback ends as unavailable', async () => {
  const {playerService} = await renderProjectScreen('Player');
  await pressButton('Play');

  await runAndFlush(() =>
    playerService.emitEvent({type: 'error', error: new Error('EIO')}),
  );

  expect(screen.getByText('Audio file unavailable')).toBeVisible();
});

test('a file overwritten in place updates the stored duration', async () => {
  const {storage} = await renderProject(
    buildProjectItems([], {audioDurationMs: 99000}),
  );

  expect(readStoredRecord(storage, 'project:p1').audioDurationMs).toBe(180000);
});

test('a renewed bookmark is stored', async () => {
  const {playerService, storage} = await renderWithDeferredPlayer(
    buildProjectItems([], {audioBookmark: 'stale'}),
  );

  playerService.emitEvent({type: 'bookmarkRenewed', bookmark: 'renewed'});
  await runAndFlush(playerService.settleNextOperation);

  expect(readStoredRecord(storage, 'project:p1').audioBookmark).toBe('renewed');
});

describe('after a switch to another project', () => {
  const secondProjectItems = buildProjectItems([], {
    id: 'p2',
    title: 'Ep 2',
    audioUri: SHORT_FILE.uri,
    audioDurationMs: 60000,
  });

  async function openSecondPlayer() {
    await pressButton('Back');
    await pressButton('Ep 2');
    await pressButton('Player');
  }

  test.each([
    ['success', {}],
    ['failure', MISSING_AUDIO],
  ])('a late load %s leaves it loading', async (_, projectOverrides) => {
    const {playerService} = await renderWithDeferredPlayer({
      ...buildProjectItems([], projectOverrides),
      ...secondProjectItems,
    });
    await openSecondPlayer();

    await runAndFlush(playerService.settleNextOperation);

    expect(screen.getByLabelText('Loading audio')).toBeVisible();
  });

  test('a late progress event does not move its clock', async () => {
    const {playerService} = await renderWithDeferredPlayer({
      ...buildProjectItems(),
      ...secondProjectItems,
    });
    await openSecondPlayer();
    await pressButton('Play');

    await runAndFlush(() => playerService.advanceTo(5000));

    expect(getClock()).toHaveTextContent('0:00.000');
  });

  test('a queued seek does not reach its audio', async () => {
    const {playerService} = await renderProject({
      ...buildProjectItems(),
      ...secondProjectItems,
    });
    await pressButton('Player');
    playerService.isDeferring = true;
    await pressButton('+1 s');
    await pressButton('+1 s');
    playerService.isDeferring = false;
    await pressButton('Back');
    await openSecondPlayer();

    await runAndFlush(playerService.settleNextOperation);

    expect(playerService.seekTargets).toEqual([1000]);
  });
});
