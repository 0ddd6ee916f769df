import {readAudioFile} from './audioFiles';

const PROGRESS_INTERVAL_MS = 100;

export function createPlayerService(audio) {
  const listeners = new Set();
  let loadController = new AbortController();

  function emitEvent(event) {
    listeners.forEach(listener => listener(event));
  }

  function readPositionMs() {
    return Math.round(audio.currentTime * 1000);
  }

  /** Resolves at `eventName`, at an error or at unloadAudio. */
  function waitForEvent(eventName) {
    const waitController = new AbortController();
    const options = {signal: waitController.signal};
    return new Promise(resolve => {
      audio.addEventListener(eventName, resolve, options);
      audio.addEventListener('error', resolve, options);
      loadController.signal.addEventListener('abort', resolve, options);
    }).finally(() => waitController.abort());
  }

  function unloadAudio() {
    loadController.abort();
    URL.revokeObjectURL(audio.src);
    audio.removeAttribute('src');
    audio.load();
  }

  async function loadAudio({uri}) {
    unloadAudio();
    loadController = new AbortController();
    const {signal} = loadController;
    const blob = await readAudioFile(uri);
    signal.throwIfAborted();
    audio.src = URL.createObjectURL(blob);
    await waitForEvent('loadedmetadata');
    signal.throwIfAborted();
    if (!Number.isFinite(audio.duration) || audio.duration === 0) {
      throw new Error(`duration must be positive, received ${audio.duration}`);
    }
    return Math.round(audio.duration * 1000);
  }

  setInterval(() => {
    if (!audio.paused) {
      emitEvent({type: 'progress', positionMs: readPositionMs()});
    }
  }, PROGRESS_INTERVAL_MS);
  audio.addEventListener('ended', () => emitEvent({type: 'ended'}));
  audio.addEventListener('error', () =>
    emitEvent({type: 'error', error: audio.error}),
  );

  return {
    loadAudio,
    unloadAudio,
    startPlayback() {
      audio.play().catch(error => {
        // AbortError means that pause() or load() was called before playback began.
        if (error.name !== 'AbortError') {
          emitEvent({type: 'interrupted'});
        }
      });
    },
    pausePlayback: () => audio.pause(),
    seekToPosition(positionMs) {
      audio.currentTime = positionMs / 1000;
      return waitForEvent('seeked');
    },
    getPositionMs: async () => readPositionMs(),
    setPlaybackRate(rate) {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
