import {captureWarnings} from '../support/captureWarnings';
import {
  advanceTime,
  emitEvent,
  enterText,
  getButton,
  getButtonLabels,
  getField,
  goToTime,
  pressButton,
} from '../support/interactions';
import {readStoredChapters} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

const ADD_LABEL = 'Add chapter here';

/** Presses a button while the audio moves on, with no progress event in between. */
async function pressDuringPlayback(
  playerService,
  name,
  {touchDownMs, releaseMs},
) {
  const button = getButton(name);
  playerService.positionMs = touchDownMs;
  await emitEvent(button, 'pressIn');
  playerService.positionMs = releaseMs;
  await emitEvent(button, 'pressOut');
  await emitEvent(button, 'press');
}

test('a chapter added at 1:23.456 appears in Chapters with startMs 83456', async () => {
  const {storage} = await renderProjectScreen('Player');
  await goToTime('1:23.456');

  await pressButton(ADD_LABEL);
  await enterText('Title', 'Guest');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Chapters');

  expect(getButton(/^Guest, 1:23\.456/)).toBeVisible();
  expect(readStoredChapters(storage)).toEqual([[83456, 'Guest']]);
});

test('captures a fresh position at touch-down', async () => {
  const {playerService} = await renderProjectScreen('Player');
  await pressButton('Play');

  await pressDuringPlayback(playerService, ADD_LABEL, {
    touchDownMs: 5042,
    releaseMs: 5160,
  });

  expect(getField('Start time')).toHaveDisplayValue('0:05.042');
});

test('captures on press when a screen reader sends no touch-down', async () => {
  const {playerService} = await renderProjectScreen('Player');
  playerService.positionMs = 7007;

  await pressButton(ADD_LABEL);

  expect(getField('Start time')).toHaveDisplayValue('0:07.007');
});

test('a cancelled touch does not affect the next capture', async () => {
  const {playerService} = await renderProjectScreen('Player');
  await emitEvent(getButton(ADD_LABEL), 'pressIn');
  await emitEvent(getButton(ADD_LABEL), 'pressOut');
  await advanceTime(100);
  playerService.positionMs = 9000;

  await pressButton(ADD_LABEL);

  expect(getField('Start time')).toHaveDisplayValue('0:09.000');
});

test('captures the seek target during a seek', async () => {
  const {playerService} = await renderProjectScreen('Player');
  playerService.isDeferring = true;
  await pressButton('Skip forward 30 seconds');

  await pressButton(ADD_LABEL);

  expect(getField('Start time')).toHaveDisplayValue('0:30.000');
});

test('a double tap keeps the position of the first tap', async () => {
  const {playerService} = await renderProjectScreen('Player');
  const button = getButton(ADD_LABEL);

  await emitEvent(button, 'press');
  playerService.positionMs = 150;
  await emitEvent(button, 'press');

  expect(getField('Start time')).toHaveDisplayValue('0:00.000');
});

describe('"Set to current"', () => {
  captureWarnings();

  test('is offered for each unplaced chapter', async () => {
    await renderProjectScreen('Player', [
      [0, 'Intro'],
      [null, 'Sponsor'],
      [null, 'Outro'],
    ]);

    expect(getButtonLabels('Set to current')).toHaveLength(2);
  });

  test('moves its chapter into time order at the touch-down position', async () => {
    const {playerService, storage} = await renderProjectScreen('Player', [
      [0, 'Intro'],
      [90000, 'Outro'],
      [null, 'Sponsor'],
    ]);

    await pressDuringPlayback(playerService, 'Set to current', {
      touchDownMs: 45001,
      releaseMs: 45100,
    });

    expect(readStoredChapters(storage)).toEqual([
      [0, 'Intro'],
      [45001, 'Sponsor'],
      [90000, 'Outro'],
    ]);
  });

  test('retries a failed write with the captured position', async () => {
    const {playerService, storage} = await renderProjectScreen('Player', [
      [null, 'Sponsor'],
    ]);
    storage.failNextCall('setMany');
    await pressDuringPlayback(playerService, 'Set to current', {
      touchDownMs: 45001,
      releaseMs: 50000,
    });

    await pressButton('Retry');

    expect(readStoredChapters(storage)).toEqual([[45001, 'Sponsor']]);
  });
});
