import {act, screen} from '@testing-library/react-native';
import {nativeModules} from '../support/nativeModules';
import {
  emitNativeEvent,
  renderLoadedPlayer,
  renderLoadingPlayer,
  renderPlayer,
  startOperation,
} from '../support/renderPlayer';
import {advanceTime} from '../../support/interactions';

const {getCurrentPosition, seekCmd} = nativeModules.VideoManager;
const STATES_WITHOUT_AUDIO = [
  ['before any load', renderPlayer],
  ['during a load', renderLoadingPlayer],
];

describe('seekToPosition', () => {
  async function renderSeekingPlayer() {
    const {player} = await renderLoadedPlayer();
    const seek = await startOperation(() => player.seekToPosition(83456));
    return {player, seek};
  }

  test('sends the target in seconds with zero tolerance', async () => {
    await renderSeekingPlayer();

    expect(seekCmd.mock.calls).toEqual([[expect.any(Number), 83.456, 0]]);
  });

  test.each([
    ['onVideoSeek', {seekTime: 83.456}],
    ['onVideoEnd', {}],
    ['onVideoError', {error: 'Read failed'}],
  ])('resolves on %s', async (eventName, nativeEvent) => {
    const {seek} = await renderSeekingPlayer();

    await emitNativeEvent(eventName, nativeEvent);

    expect(seek.status).toBe('resolved');
  });

  test('resolves on unloadAudio', async () => {
    const {player, seek} = await renderSeekingPlayer();

    await act(async () => player.unloadAudio());

    expect(seek.status).toBe('resolved');
  });

  test('resolves after 15 seconds with no native event', async () => {
    const {seek} = await renderSeekingPlayer();

    await advanceTime(14999);
    expect(seek.status).toBe('pending');

    await advanceTime(1);
    expect(seek.status).toBe('resolved');
  });

  test('does not apply the timeout of a settled seek to the next one', async () => {
    const {player} = await renderSeekingPlayer();
    await advanceTime(10000);
    await emitNativeEvent('onVideoSeek', {seekTime: 83.456});

    const nextSeek = await startOperation(() => player.seekToPosition(1000));
    await advanceTime(10000);

    expect(nextSeek.status).toBe('pending');
  });

  test('resolves when the native command throws', async () => {
    seekCmd.mockImplementation(() => {
      throw new Error('View not found');
    });

    const {seek} = await renderSeekingPlayer();

    expect(seek.status).toBe('resolved');
  });

  test('resolves when VideoHost is unmounted', async () => {
    const {player} = await renderLoadedPlayer();
    screen.unmount();

    await expect(player.seekToPosition(1000)).resolves.toBeUndefined();
  });

  test.each(STATES_WITHOUT_AUDIO)(
    'sends no command %s',
    async (_, renderState) => {
      const {player} = await renderState();

      await player.seekToPosition(1000);

      expect(seekCmd).not.toHaveBeenCalled();
    },
  );
});

describe('getPositionMs', () => {
  test('reads the native position, not the last progress event', async () => {
    const {player} = await renderLoadedPlayer();
    await emitNativeEvent('onVideoProgress', {currentTime: 0.95});
    getCurrentPosition.mockResolvedValue(1.005);

    await expect(player.getPositionMs()).resolves.toBe(1005);
  });

  test.each([
    [-0.002, 0],
    [180.04, 180000],
  ])(
    'limits a native position of %p seconds to %p ms',
    async (seconds, expectedMs) => {
      const {player} = await renderLoadedPlayer();
      getCurrentPosition.mockResolvedValue(seconds);

      await expect(player.getPositionMs()).resolves.toBe(expectedMs);
    },
  );

  test.each(STATES_WITHOUT_AUDIO)('rejects %s', async (_, renderState) => {
    const {player} = await renderState();

    await expect(player.getPositionMs()).rejects.toThrow(
      'requires loaded audio',
    );
  });

  test('rejects a pending read on unloadAudio', async () => {
    const {player} = await renderLoadedPlayer();
    getCurrentPosition.mockReturnValue(new Promise(() => {}));
    const read = await startOperation(() => player.getPositionMs());

    await act(async () => player.unloadAudio());

    expect(read.error.message).toMatch('requires loaded audio');
  });
});
