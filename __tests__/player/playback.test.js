import {AppState} from 'react-native';
import {
  getButton,
  getClock,
  goToTime,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {renderProjectScreen} from '../support/renderApp';

let playerService;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({playerService} = await renderProjectScreen('Player', [[0, 'Intro']]));
  await pressButton('Play');
  await runAndFlush(() => playerService.advanceTo(12300));
});

function emitPlayerEvent(type) {
  return runAndFlush(() => playerService.emitEvent({type}));
}

test('the clock follows progress events', () => {
  expect(getClock()).toHaveTextContent('0:12.300');
});

test('Pause shows the exact position, not that of the last progress event', async () => {
  playerService.positionMs = 12345;

  await pressButton('Pause');

  expect(getClock()).toHaveTextContent('0:12.345');
});

test('playback pauses in the background', async () => {
  await runAndFlush(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );

  expect(playerService.isPlaying).toBe(false);
});

test.each(['Edit Intro', 'Back'])(
  'playback pauses when "%s" opens another screen',
  async buttonName => {
    await pressButton(buttonName);

    expect(playerService.isPlaying).toBe(false);
  },
);

test('a call or removed headphones leave the player paused', async () => {
  await emitPlayerEvent('interrupted');

  expect(getButton('Play')).toBeVisible();
});

test('the end of the audio leaves the clock at the duration', async () => {
  await emitPlayerEvent('ended');
  await runAndFlush(() => playerService.advanceTo(179950));

  expect(getClock()).toHaveTextContent('3:00.000');
});

test('Play at the end restarts from 0', async () => {
  await emitPlayerEvent('ended');

  await pressButton('Play');

  expect(playerService).toMatchObject({positionMs: 0, isPlaying: true});
});

test('a typed time pauses playback at that time', async () => {
  await goToTime('1:23.456');

  expect(playerService).toMatchObject({positionMs: 83456, isPlaying: false});
});

test('a skip to the end pauses', async () => {
  await runAndFlush(() => playerService.advanceTo(170000));

  await pressButton('Skip forward 30 seconds');

  expect(playerService.isPlaying).toBe(false);
});

test('the speed button cycles from 0.5× to 2×', async () => {
  const rates = [];
  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await pressButton(/^Playback speed/);
    rates.push(playerService.playbackRate);
  }

  expect(rates).toEqual([1.25, 1.5, 2, 0.5, 0.75, 1]);
});

test('the audio stays loaded across the screens of its project', async () => {
  await pressButton('Back');
  await pressButton('Player');

  expect(playerService.loadCount).toBe(1);
});

test('leaving the project unloads its audio', async () => {
  await pressButton('Back');
  await pressButton('Back');

  expect(playerService.uri).toBeNull();
});

test('reopening the project restores its position', async () => {
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Ep 1');

  expect(playerService).toMatchObject({loadCount: 2, positionMs: 12300});
});
