import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/createFakeServices';
import {
  enterText,
  getButton,
  getClock,
  goToTime,
  performAccessibilityAction,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {buildProjectItems} from '../support/records';
import {renderApp, renderProjectScreen} from '../support/renderApp';

const SKIP_BACK = 'Skip back 10 seconds';
const SKIP_FORWARD = 'Skip forward 30 seconds';

function getSlider() {
  return screen.getByTestId('position-slider', {includeHiddenElements: true});
}

function emitSliderEvent(eventName, value) {
  return runAndFlush(() =>
    getSlider().props[`onRNCSlider${eventName}`]({nativeEvent: {value}}),
  );
}

test('from 0:05, −10 s gives 0:00 and +30 s twice gives 1:00', async () => {
  await renderProjectScreen('Player');
  await goToTime('0:05');

  await pressButton(SKIP_BACK);
  expect(getClock()).toHaveTextContent('0:00.000');

  await pressButton(SKIP_FORWARD);
  await pressButton(SKIP_FORWARD);
  expect(getClock()).toHaveTextContent('1:00.000');
});

test.each([
  [SKIP_BACK, 150000],
  ['−1 s', 159000],
  ['−100 ms', 159900],
  ['+100 ms', 160100],
  ['+1 s', 161000],
  [SKIP_FORWARD, 180000],
])('"%s" at 2:40 of 3:00 seeks to %i ms', async (buttonName, expectedMs) => {
  const {playerService} = await renderProjectScreen('Player');
  await goToTime('2:40');

  await pressButton(buttonName);

  expect(playerService.positionMs).toBe(expectedMs);
});

test('an invalid typed time cannot be submitted', async () => {
  await renderProjectScreen('Player');
  await pressButton('Go to time');

  await enterText('Time', '1:5');

  expect(getButton('Go')).toBeDisabled();
});

test('a seek during loading runs once the audio has loaded', async () => {
  const {playerService} = await renderApp(
    createFakeServices(buildProjectItems()),
  );
  playerService.isDeferring = true;
  await pressButton('Ep 1');
  await pressButton('Player');
  await pressButton(SKIP_FORWARD);
  expect(playerService.seekTargets).toEqual([]);

  await runAndFlush(playerService.settleNextOperation);

  expect(playerService.seekTargets).toEqual([30000]);
});

describe('while a seek to 0:30 is pending', () => {
  let playerService;

  beforeEach(async () => {
    ({playerService} = await renderProjectScreen('Player'));
    playerService.isDeferring = true;
    await pressButton(SKIP_FORWARD);
  });

  test('further skips add up, and only the last target is sent', async () => {
    await pressButton(SKIP_FORWARD);
    await pressButton(SKIP_FORWARD);
    await runAndFlush(playerService.settleNextOperation);

    expect(playerService.seekTargets).toEqual([30000, 90000]);
  });

  test('a stale progress event does not move the thumb back', async () => {
    await pressButton('Play');

    await runAndFlush(() => playerService.advanceTo(100));

    expect(getSlider()).toHaveProp('value', 30000);
  });

  test('a stale end event does not move the clock', async () => {
    await runAndFlush(() => playerService.emitEvent({type: 'ended'}));

    expect(getClock()).toHaveTextContent('0:30.000');
  });

  test('the player shows that it is busy until the seek settles', async () => {
    expect(screen.getByLabelText('Loading audio')).toBeVisible();

    await runAndFlush(playerService.settleNextOperation);

    expect(screen.queryByLabelText('Loading audio')).toBeNull();
  });

  test('Play waits for the seek', async () => {
    await pressButton('Play');
    expect(playerService.isPlaying).toBe(false);

    await runAndFlush(playerService.settleNextOperation);

    expect(playerService.isPlaying).toBe(true);
  });
});

describe('the scrubber', () => {
  test('shows the dragged position in the clock', async () => {
    await renderProjectScreen('Player');

    await emitSliderEvent('SlidingStart', 0);
    await emitSliderEvent('ValueChange', 45000);

    expect(getClock()).toHaveTextContent('0:45.000');
  });

  test('seeks once, on release, to a whole millisecond', async () => {
    const {playerService} = await renderProjectScreen('Player');

    await emitSliderEvent('SlidingStart', 0);
    await emitSliderEvent('ValueChange', 45000);
    await emitSliderEvent('SlidingComplete', 90000.4);

    expect(playerService.seekTargets).toEqual([90000]);
  });

  test('is adjusted by a screen reader in steps of 10 s', async () => {
    await renderProjectScreen('Player');

    await performAccessibilityAction(
      screen.getByRole('adjustable'),
      'increment',
    );

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '0:10.000 of 3:00.000',
    });
  });

  test('does not announce progress events', async () => {
    const {playerService} = await renderProjectScreen('Player');
    await pressButton('Play');

    await runAndFlush(() => playerService.advanceTo(5000));

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '0:00.000 of 3:00.000',
    });
  });
});
