import {screen} from '@testing-library/react-native';
import {captureWarnings} from '../support/captureWarnings';
import {
  advanceTime,
  getButton,
  getClock,
  goToTime,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {MISSING_AUDIO, NO_AUDIO} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

const CHAPTERS = [[30000, 'Guest']];

captureWarnings();

async function previewGuest() {
  await pressButton('Edit Guest');
  await pressButton('Preview');
}

test('plays from the time in the field', async () => {
  const {playerService} = await renderProjectScreen('Player', CHAPTERS);
  await pressButton('Edit Guest');
  await pressButton('−100 ms');

  await pressButton('Preview');

  expect(playerService).toMatchObject({positionMs: 29900, isPlaying: true});
});

test('stops after 5 seconds of audio, however long they take', async () => {
  const {playerService} = await renderProjectScreen('Player', CHAPTERS);
  await previewGuest();
  await advanceTime(10000);
  await runAndFlush(() => playerService.advanceTo(34999));
  expect(playerService.isPlaying).toBe(true);

  await runAndFlush(() => playerService.advanceTo(35000));

  expect(playerService.isPlaying).toBe(false);
});

test('stops on "Stop"', async () => {
  const {playerService} = await renderProjectScreen('Player', CHAPTERS);
  await previewGuest();

  await pressButton('Stop');

  expect(playerService.isPlaying).toBe(false);
});

test('leaving returns the paused player to its position before the first preview', async () => {
  const {playerService} = await renderProjectScreen('Player', CHAPTERS);
  await goToTime('2:00');
  await previewGuest();
  await pressButton('Stop');
  await pressButton('Preview');

  await pressButton('Back');

  expect(playerService).toMatchObject({positionMs: 120000, isPlaying: false});
  expect(getClock()).toHaveTextContent('2:00.000');
});

test.each([
  ['No audio attached', 30000, NO_AUDIO],
  ['Audio file unavailable', 30000, MISSING_AUDIO],
  ['No audio from here', 180000, {}],
])(
  'is disabled with the reason "%s"',
  async (expectedReason, startMs, projectOverrides) => {
    await renderProjectScreen('Player', [[startMs, 'Guest']], projectOverrides);

    await pressButton('Edit Guest');

    expect(getButton('Preview')).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeVisible();
  },
);
