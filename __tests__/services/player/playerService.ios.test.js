import {act} from '@testing-library/react-native';
import {createNativeError, nativeModules} from '../support/nativeModules';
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

const {setIdleTimerDisabled, startAccess, stopAccess} =
  nativeModules.AudioAccess;
const ACCESS_ID = `access:${AUDIO.bookmark}`;
const OTHER_AUDIO = createAudio('other.mp3');
const MOVED_FILE_ACCESS = {
  accessId: 'access:moved',
  uri: 'file:///moved.mp3',
  renewedBookmark: 'cmVuZXdlZA==',
};

describe('a bookmark', () => {
  test('determines the URI that is loaded', async () => {
    startAccess.mockResolvedValueOnce(MOVED_FILE_ACCESS);

    await renderLoadingPlayer();

    expect(startAccess).toHaveBeenCalledWith(AUDIO.bookmark);
    expect(getNativeView().props.src.uri).toBe('file:///moved.mp3');
  });

  test('that is stale is renewed before the load resolves', async () => {
    startAccess.mockResolvedValueOnce(MOVED_FILE_ACCESS);

    const {events, load} = await renderLoadingPlayer();

    expect(load.status).toBe('pending');
    expect(events).toEqual([
      {type: 'bookmarkRenewed', bookmark: 'cmVuZXdlZA=='},
    ]);
  });

  test('of an unreadable file rejects the load', async () => {
    startAccess.mockRejectedValueOnce(createNativeError('UNREADABLE_FILE'));

    const {load} = await renderLoadingPlayer();

    expect(load.error.code).toBe('UNREADABLE_FILE');
  });
});

describe('security-scoped access', () => {
  test('continues while the audio is loaded', async () => {
    await renderLoadedPlayer();

    expect(stopAccess).not.toHaveBeenCalled();
  });

  test('stops on unloadAudio', async () => {
    const {player} = await renderLoadedPlayer();

    act(() => player.unloadAudio());

    expect(stopAccess.mock.calls).toEqual([[ACCESS_ID]]);
  });

  test('stops when other audio is loaded', async () => {
    const {player} = await renderLoadedPlayer();

    await completeLoad(player, OTHER_AUDIO);

    expect(stopAccess.mock.calls).toEqual([[ACCESS_ID]]);
  });

  test('stops when the load fails', async () => {
    await renderLoadingPlayer();

    await emitNativeEvent('onVideoError', {error: 'Cannot open'});

    expect(stopAccess.mock.calls).toEqual([[ACCESS_ID]]);
  });

  test('stops once when unloadAudio follows a failure', async () => {
    const {player} = await renderLoadedPlayer();
    await emitNativeEvent('onVideoError', {error: 'Read failed'});

    act(() => player.unloadAudio());

    expect(stopAccess).toHaveBeenCalledTimes(1);
  });
});

describe('a bookmark resolution that outlasts its load', () => {
  async function renderSupersededLoad() {
    let pendingAccess;
    startAccess.mockReturnValueOnce(
      new Promise((resolve, reject) => {
        pendingAccess = {resolve, reject};
      }),
    );
    const {player, events} = await renderLoadingPlayer();
    await completeLoad(player, OTHER_AUDIO);
    return {pendingAccess, events};
  }

  test('has its access stopped', async () => {
    const {pendingAccess} = await renderSupersededLoad();

    await act(async () => pendingAccess.resolve(MOVED_FILE_ACCESS));

    expect(stopAccess.mock.calls).toEqual([['access:moved']]);
  });

  test.each([
    ['resolve', MOVED_FILE_ACCESS],
    ['reject', createNativeError('UNREADABLE_FILE')],
  ])('can %s without affecting the next audio', async (methodName, result) => {
    const {pendingAccess, events} = await renderSupersededLoad();

    await act(async () => pendingAccess[methodName](result));

    expect(getNativeView().props.src.uri).toBe(OTHER_AUDIO.uri);
    expect(events).toEqual([]);
  });
});

describe('the idle timer', () => {
  test('is disabled during playback', async () => {
    await renderPlayingPlayer();

    expect(setIdleTimerDisabled.mock.calls).toEqual([[true]]);
  });

  test.each(['pausePlayback', 'unloadAudio'])(
    'is restored by %s',
    async functionName => {
      const {player} = await renderPlayingPlayer();

      act(() => player[functionName]());

      expect(setIdleTimerDisabled).toHaveBeenLastCalledWith(false);
    },
  );
});

test('does not settle a seek on the onSeek of an earlier one', async () => {
  const {player} = await renderPlayingPlayer();
  await startOperation(() => player.seekToPosition(180000));
  await emitNativeEvent('onVideoEnd');
  const nextSeek = await startOperation(() => player.seekToPosition(1000));

  await emitNativeEvent('onVideoSeek', {seekTime: 180});

  expect(nextSeek.status).toBe('pending');
});
