import {act} from '@testing-library/react-native';
import {
  completeLoad,
  emitNativeEvent,
  getNativeView,
  renderLoadedPlayer,
  renderLoadingPlayer,
  renderPlayer,
  renderPlayingPlayer,
} from '../support/renderPlayer';

test('startPlayback resumes the native player', async () => {
  const {player} = await renderLoadedPlayer();

  act(() => player.startPlayback());

  expect(getNativeView().props.paused).toBe(false);
});

test('pausePlayback pauses the native player', async () => {
  const {player} = await renderPlayingPlayer();

  act(() => player.pausePlayback());

  expect(getNativeView().props.paused).toBe(true);
});

test.each(['startPlayback', 'pausePlayback', 'unloadAudio'])(
  '%s does not throw without audio',
  functionName => {
    const {player} = renderPlayer();

    expect(player[functionName]).not.toThrow();
  },
);

test('ignores startPlayback during a load', async () => {
  const {player} = await renderLoadingPlayer();

  act(() => player.startPlayback());
  await emitNativeEvent('onVideoLoad', {duration: 180});

  expect(getNativeView().props.paused).toBe(true);
});

test('changes the rate without reloading the source', async () => {
  const {player} = await renderPlayingPlayer();
  const {src} = getNativeView().props;

  act(() => player.setPlaybackRate(1.5));

  expect(getNativeView().props.rate).toBe(1.5);
  expect(getNativeView().props.src).toBe(src);
});

test('retains the rate across loads', async () => {
  const {player} = renderPlayer();
  act(() => player.setPlaybackRate(2));

  await completeLoad(player);
  await completeLoad(player);

  expect(getNativeView().props.rate).toBe(2);
});

test('emits progress rounded to milliseconds', async () => {
  const {events} = await renderPlayingPlayer();

  await emitNativeEvent('onVideoProgress', {currentTime: 1.005});

  expect(events).toEqual([{type: 'progress', positionMs: 1005}]);
});

test('emits no progress during a load', async () => {
  const {events} = await renderLoadingPlayer();

  await emitNativeEvent('onVideoProgress', {currentTime: 0});

  expect(events).toEqual([]);
});

test('stops calling a listener that unsubscribed', async () => {
  const {player} = await renderPlayingPlayer();
  const listener = jest.fn();
  const removeListener = player.addListener(listener);

  removeListener();
  await emitNativeEvent('onVideoProgress', {currentTime: 1});

  expect(listener).not.toHaveBeenCalled();
});

test('pauses and emits ended at the end of the file', async () => {
  const {events} = await renderPlayingPlayer();

  await emitNativeEvent('onVideoEnd');

  expect(getNativeView().props.paused).toBe(true);
  expect(events).toEqual([{type: 'ended'}]);
});

test('unloads and emits error after a failure during playback', async () => {
  const {events} = await renderPlayingPlayer();

  await emitNativeEvent('onVideoError', {error: 'Read failed'});

  expect(getNativeView()).toBeNull();
  expect(events).toEqual([
    {type: 'error', error: new Error('Native player failed: Read failed')},
  ]);
});
