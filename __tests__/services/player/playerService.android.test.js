import {act} from '@testing-library/react-native';
import {
  AUDIO,
  emitNativeEvent,
  getNativeView,
  renderLoadedPlayer,
  renderLoadingPlayer,
  renderPlayingPlayer,
  startOperation,
} from '../support/renderPlayer';

// media3's C.TIME_UNSET, in seconds.
const UNKNOWN_DURATION = -(2 ** 63) / 1000;

describe('an MP3 with no seek header', () => {
  test('is remounted with the type mp3-cbr', async () => {
    await renderLoadingPlayer();
    const firstInstance = getNativeView().parent.instance;

    await emitNativeEvent('onVideoLoad', {duration: UNKNOWN_DURATION});

    expect(getNativeView().parent.instance).not.toBe(firstInstance);
    expect(getNativeView().props.src).toMatchObject({
      uri: AUDIO.uri,
      type: 'mp3-cbr',
    });
  });

  test('resolves with the duration from the second mount', async () => {
    const {load} = await renderLoadingPlayer();

    await emitNativeEvent('onVideoLoad', {duration: UNKNOWN_DURATION});
    await emitNativeEvent('onVideoLoad', {duration: 180});

    expect(load).toEqual({status: 'resolved', value: 180000});
  });

  test('rejects when the second mount has no duration either', async () => {
    const {load} = await renderLoadingPlayer();

    await emitNativeEvent('onVideoLoad', {duration: UNKNOWN_DURATION});
    await emitNativeEvent('onVideoLoad', {duration: UNKNOWN_DURATION});

    expect(load.error.message).toMatch('duration must be positive');
  });
});

test('settles a seek whose target the native player clamped', async () => {
  const {player} = await renderLoadedPlayer();
  const seek = await startOperation(() => player.seekToPosition(180000));

  await emitNativeEvent('onVideoSeek', {seekTime: 179.999});

  expect(seek.status).toBe('resolved');
});

test('prevents display sleep only during playback', async () => {
  const {player} = await renderPlayingPlayer();
  expect(getNativeView().props.preventsDisplaySleepDuringVideoPlayback).toBe(
    true,
  );

  act(() => player.pausePlayback());

  expect(getNativeView().props.preventsDisplaySleepDuringVideoPlayback).toBe(
    false,
  );
});
