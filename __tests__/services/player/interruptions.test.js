import {act} from '@testing-library/react-native';
import {
  emitNativeEvent,
  getNativeView,
  renderLoadedPlayer,
  renderPlayingPlayer,
  startOperation,
} from '../support/renderPlayer';
import {advanceTime} from '../../support/interactions';

const CONFIRMATION_DELAY_MS = 500;

function emitIsPlaying(isPlaying) {
  return emitNativeEvent('onVideoPlaybackStateChanged', {isPlaying});
}

describe('pauses and emits interrupted', () => {
  test.each([
    ['headphones are removed', 'onVideoAudioBecomingNoisy', {}],
    ['audio focus is lost', 'onAudioFocusChanged', {hasAudioFocus: false}],
  ])('immediately when %s', async (_, eventName, nativeEvent) => {
    const {events} = await renderPlayingPlayer();

    await emitNativeEvent(eventName, nativeEvent);

    expect(getNativeView().props.paused).toBe(true);
    expect(events).toEqual([{type: 'interrupted'}]);
  });

  test.each([
    [
      'isPlaying stays false',
      'onVideoPlaybackStateChanged',
      {isPlaying: false},
    ],
    ['the native rate stays 0', 'onPlaybackRateChange', {playbackRate: 0}],
  ])('when %s', async (_, eventName, nativeEvent) => {
    const {events} = await renderPlayingPlayer();

    await emitNativeEvent(eventName, nativeEvent);
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(getNativeView().props.paused).toBe(true);
    expect(events).toEqual([{type: 'interrupted'}]);
  });

  test('when audio focus is lost during a seek', async () => {
    const {player, events} = await renderPlayingPlayer();
    await startOperation(() => player.seekToPosition(60000));

    await emitNativeEvent('onAudioFocusChanged', {hasAudioFocus: false});

    expect(events).toEqual([{type: 'interrupted'}]);
  });

  test('when the player stops after buffering has ended', async () => {
    const {events} = await renderPlayingPlayer();
    await emitNativeEvent('onVideoBuffer', {isBuffering: true});
    await emitNativeEvent('onVideoBuffer', {isBuffering: false});

    await emitIsPlaying(false);
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(events).toEqual([{type: 'interrupted'}]);
  });

  test('once when several native events report the same interruption', async () => {
    const {events} = await renderPlayingPlayer();

    await emitIsPlaying(false);
    await emitNativeEvent('onVideoAudioBecomingNoisy');
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(events).toEqual([{type: 'interrupted'}]);
  });
});

describe('does not emit interrupted', () => {
  test('while paused', async () => {
    const {events} = await renderLoadedPlayer();

    await emitNativeEvent('onVideoAudioBecomingNoisy');

    expect(events).toEqual([]);
  });

  test('when audio focus is gained', async () => {
    const {events} = await renderPlayingPlayer();

    await emitNativeEvent('onAudioFocusChanged', {hasAudioFocus: true});

    expect(events).toEqual([]);
  });

  test('when a pause is reported after playback has restarted', async () => {
    const {player, events} = await renderPlayingPlayer();
    act(() => player.pausePlayback());
    act(() => player.startPlayback());

    await emitIsPlaying(false);
    await emitIsPlaying(true);
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(events).toEqual([]);
  });

  test('when playback restarts within the delay after a reported pause', async () => {
    const {player, events} = await renderPlayingPlayer();
    act(() => player.pausePlayback());
    await emitIsPlaying(false);
    await advanceTime(CONFIRMATION_DELAY_MS - 1);

    act(() => player.startPlayback());
    await advanceTime(1);

    expect(events).toEqual([]);
  });

  test('while a slow seek has stopped the native player', async () => {
    const {player, events} = await renderPlayingPlayer();
    await startOperation(() => player.seekToPosition(60000));

    await emitIsPlaying(false);
    await advanceTime(8000);

    expect(events).toEqual([]);
  });

  test('when the output is slow to start after a seek', async () => {
    const {player, events} = await renderPlayingPlayer();
    await startOperation(() => player.seekToPosition(60000));

    await emitIsPlaying(false);
    await emitNativeEvent('onPlaybackRateChange', {playbackRate: 1});
    await emitNativeEvent('onVideoSeek', {seekTime: 60});
    await advanceTime(2000);

    expect(events).toEqual([]);
  });

  test('when the player stops briefly for a rate change', async () => {
    const {player, events} = await renderPlayingPlayer();
    act(() => player.setPlaybackRate(2));

    await emitIsPlaying(false);
    await advanceTime(100);
    await emitNativeEvent('onPlaybackRateChange', {playbackRate: 2});
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(events).toEqual([]);
  });

  test('when buffering is reported after the stop', async () => {
    const {events} = await renderPlayingPlayer();

    await emitIsPlaying(false);
    await emitNativeEvent('onVideoBuffer', {isBuffering: true});
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(events).toEqual([]);
  });

  test('when the end of the file is reported after the stop', async () => {
    const {events} = await renderPlayingPlayer();

    await emitIsPlaying(false);
    await emitNativeEvent('onVideoEnd');
    await advanceTime(CONFIRMATION_DELAY_MS);

    expect(events).toEqual([{type: 'ended'}]);
  });
});
