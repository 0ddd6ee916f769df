import {act} from '@testing-library/react-native';
import {
  AUDIO,
  completeLoad,
  createAudio,
  emitNativeEvent,
  getNativeView,
  renderLoadedPlayer,
  renderLoadingPlayer,
  renderPlayingPlayer,
  startOperation,
} from '../support/renderPlayer';

const OTHER_AUDIO = createAudio('other.mp3');

test('mounts a paused player on the audio URI', async () => {
  await renderLoadingPlayer();

  expect(getNativeView().props).toMatchObject({
    src: {uri: AUDIO.uri},
    paused: true,
    progressUpdateInterval: 100,
    ignoreSilentSwitch: 'ignore',
  });
});

test('resolves with the duration rounded to milliseconds', async () => {
  const {load} = await renderLoadingPlayer();

  await emitNativeEvent('onVideoLoad', {duration: 1.005});

  expect(load).toEqual({status: 'resolved', value: 1005});
});

test.each([0, 0.0004, NaN, Infinity])(
  'rejects a duration of %p seconds',
  async duration => {
    const {load} = await renderLoadingPlayer();

    await emitNativeEvent('onVideoLoad', {duration});

    expect(load.error.message).toMatch('duration must be positive');
  },
);

test.each([
  {errorString: 'File not found'},
  {localizedDescription: 'File not found'},
  'File not found',
])('rejects with the description in the native error %j', async error => {
  const {load} = await renderLoadingPlayer();

  await emitNativeEvent('onVideoError', {error});

  expect(load.error.message).toBe('Native player failed: File not found');
});

test('emits no error event for a failed load', async () => {
  const {events} = await renderLoadingPlayer();

  await emitNativeEvent('onVideoError', {error: 'File not found'});

  expect(events).toEqual([]);
});

test('unmounts the player after a failed load', async () => {
  await renderLoadingPlayer();

  await emitNativeEvent('onVideoError', {error: 'File not found'});

  expect(getNativeView()).toBeNull();
});

test('unmounts the player on unloadAudio', async () => {
  const {player} = await renderLoadedPlayer();

  act(() => player.unloadAudio());

  expect(getNativeView()).toBeNull();
});

test('rejects a pending load on unloadAudio', async () => {
  const {player, load} = await renderLoadingPlayer();

  await act(async () => player.unloadAudio());

  expect(load.error.message).toBe('loadAudio was superseded');
});

test('rejects a pending load when another load starts', async () => {
  const {player, load} = await renderLoadingPlayer();

  await completeLoad(player, OTHER_AUDIO);

  expect(load.error.message).toBe('loadAudio was superseded');
});

test('mounts a new native view to reload the same URI', async () => {
  const {player} = await renderLoadedPlayer();
  const firstInstance = getNativeView().parent.instance;

  await completeLoad(player);

  expect(getNativeView().parent.instance).not.toBe(firstInstance);
});

test('replaces playing audio with paused audio', async () => {
  const {player} = await renderPlayingPlayer();

  await completeLoad(player, OTHER_AUDIO);

  expect(getNativeView().props).toMatchObject({
    src: {uri: OTHER_AUDIO.uri},
    paused: true,
  });
});

test.each([
  ['onVideoLoad', {duration: 60}],
  ['onVideoError', {error: 'File not found'}],
])(
  'a late %s does not settle the next load',
  async (eventName, nativeEvent) => {
    const {player} = await renderLoadingPlayer();
    const staleProps = getNativeView().props;
    const nextLoad = await startOperation(() => player.loadAudio(OTHER_AUDIO));

    await act(async () => staleProps[eventName]({nativeEvent}));
    await emitNativeEvent('onVideoLoad', {duration: 180});

    expect(nextLoad).toEqual({status: 'resolved', value: 180000});
  },
);

test.each([
  ['onVideoProgress', {currentTime: 42}],
  ['onVideoEnd', {}],
  ['onVideoError', {error: 'File not found'}],
  ['onAudioFocusChanged', {hasAudioFocus: false}],
])(
  'a late %s does not affect the next audio',
  async (eventName, nativeEvent) => {
    const {player, events} = await renderPlayingPlayer();
    const staleProps = getNativeView().props;
    await completeLoad(player, OTHER_AUDIO);
    act(() => player.startPlayback());

    await act(async () => staleProps[eventName]({nativeEvent}));

    expect(events).toEqual([]);
    expect(getNativeView().props.paused).toBe(false);
  },
);
