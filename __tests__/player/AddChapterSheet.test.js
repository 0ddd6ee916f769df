import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {captureWarnings} from '../support/captureWarnings';
import {
  emitEvent,
  enterText,
  getField,
  goToTime,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {readStoredChapters} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

const INTRO = [0, 'Intro'];
const OUTRO = [150000, 'Outro'];

let playerService;
let storage;

captureWarnings();

beforeEach(async () => {
  ({playerService, storage} = await renderProjectScreen('Player', [
    INTRO,
    OUTRO,
  ]));
});

describe('opened during playback at 1:00', () => {
  beforeEach(async () => {
    await pressButton('Play');
    playerService.positionMs = 60000;
    await pressButton('Add chapter here');
  });

  test('pauses playback', () => {
    expect(playerService.isPlaying).toBe(false);
  });

  test('prefills and selects "Chapter N"', () => {
    expect(getField('Title')).toHaveDisplayValue('Chapter 3');
    expect(getField('Title')).toHaveProp('selectTextOnFocus', true);
  });

  test('Save inserts the nudged chapter in time order', async () => {
    await pressButton('−1 s');
    await pressButton('+100 ms');
    await enterText('Note', 'A note');

    await pressButton('Save');

    expect(readStoredChapters(storage)).toEqual([
      INTRO,
      [59100, 'Chapter 3', 'A note'],
      OUTRO,
    ]);
  });

  test('the return key in the title saves', async () => {
    await emitEvent(getField('Title'), 'submitEditing');

    expect(readStoredChapters(storage)).toHaveLength(3);
  });

  test.each(['Save', 'Cancel'])(
    '%s after a preview resumes where the listener was',
    async buttonName => {
      await pressButton('−1 s');
      await pressButton('Preview');
      await runAndFlush(() => playerService.advanceTo(62000));

      await pressButton(buttonName);

      expect(playerService).toMatchObject({positionMs: 60000, isPlaying: true});
    },
  );

  test('resumed playback runs past the end of an earlier preview', async () => {
    await pressButton('Preview');
    await pressButton('Save');

    await runAndFlush(() => playerService.advanceTo(70000));

    expect(playerService.isPlaying).toBe(true);
  });

  test('Cancel stores nothing', async () => {
    await pressButton('Cancel');

    expect(readStoredChapters(storage)).toEqual([INTRO, OUTRO]);
  });

  test('a tap outside only hides the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await emitEvent(screen.getByTestId('sheet-backdrop'), 'press');

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(getField('Title')).toBeVisible();
  });

  test('a double tap on Save makes one chapter', async () => {
    const releaseWrite = storage.delayNextCall('setMany');

    await pressButton('Save');
    await pressButton('Save');
    await runAndFlush(releaseWrite);

    expect(readStoredChapters(storage)).toHaveLength(3);
  });

  test('the mark can be saved after the audio fails', async () => {
    await runAndFlush(() =>
      playerService.emitEvent({type: 'error', error: new Error('EIO')}),
    );

    await pressButton('Save');

    expect(readStoredChapters(storage)[1]).toEqual([60000, 'Chapter 3']);
  });

  describe('after a failed write', () => {
    beforeEach(async () => {
      storage.failNextCall('setMany');
      await enterText('Title', 'Guest');
      await pressButton('Save');
    });

    test('the typed text stays, with the message above the sheet', () => {
      expect(
        screen.getByText('Could not save the change. Try again.'),
      ).toBeOnTheScreen();
      expect(getField('Title')).toHaveDisplayValue('Guest');
    });

    test('saving again stores one chapter', async () => {
      await pressButton('Save');

      expect(readStoredChapters(storage)).toEqual([
        INTRO,
        [60000, 'Guest'],
        OUTRO,
      ]);
    });

    test('saving again removes the message', async () => {
      await pressButton('Save');

      expect(screen.queryByText(/^Could not save/)).toBeNull();
    });
  });
});

test('Cancel leaves a paused player paused', async () => {
  await pressButton('Add chapter here');
  await pressButton('Preview');

  await pressButton('Cancel');

  expect(playerService.isPlaying).toBe(false);
});

test('Save at the end of the audio does not restart it', async () => {
  await goToTime('3:00');
  await pressButton('Add chapter here');

  await pressButton('Save');

  expect(playerService).toMatchObject({positionMs: 180000, isPlaying: false});
});
