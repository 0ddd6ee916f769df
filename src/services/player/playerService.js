import {createTrack} from './track';

/**
 * Plays audio through the `VideoHost` that renders `videoStore`.
 *
 * Listeners receive:
 * - `{type: 'progress', positionMs}`
 * - `{type: 'ended'}` and `{type: 'interrupted'}`, with playback paused
 * - `{type: 'error', error}` for a failure after load, with the audio unloaded
 * - `{type: 'bookmarkRenewed', bookmark}` on iOS, before `loadAudio` resolves
 */
export function createPlayerService(videoStore) {
  const listeners = new Set();
  let track = null;

  function emitEvent(event) {
    listeners.forEach(listener => listener(event));
  }

  function addListener(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  /** Resolves with durationMs. Has no timeout: `unloadAudio` rejects a pending load. */
  function loadAudio({uri, bookmark}) {
    unloadAudio();
    track = createTrack(videoStore, emitEvent);
    return track.loadAudio({uri, bookmark});
  }

  function unloadAudio() {
    track?.unloadAudio();
    track = null;
  }

  function startPlayback() {
    track?.setPaused(false);
  }

  function pausePlayback() {
    track?.setPaused(true);
  }

  function setPlaybackRate(rate) {
    videoStore.setState({rate});
  }

  /** Resolves when the seek completes, fails or times out; never rejects. */
  async function seekToPosition(positionMs) {
    await track?.seekToPosition(positionMs);
  }

  async function getPositionMs() {
    if (track === null) {
      throw new Error('getPositionMs requires loaded audio');
    }
    return track.getPositionMs();
  }

  return {
    loadAudio,
    unloadAudio,
    startPlayback,
    pausePlayback,
    seekToPosition,
    getPositionMs,
    setPlaybackRate,
    addListener,
  };
}
