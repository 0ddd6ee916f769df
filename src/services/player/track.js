import {AudioAccess} from 'chapterline-audio-access';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {createInterruptionDetector} from './interruptionDetector';

const SEEK_TIMEOUT_MS = 15000;
const SEEK_TOLERANCE_MS = 0;

// Defined by the react-native-video patch: turns off index seeking on Android.
const CONSTANT_BIT_RATE_TYPE = 'mp3-cbr';

let mountCount = 0;

function convertToMs(seconds) {
  return Math.round(seconds * 1000);
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => {
    Object.assign(deferred, {resolve, reject});
  });
  return deferred;
}

// Android sends errorString. iOS sends localizedDescription, or only a string.
function createPlayerError(nativeError) {
  const description =
    nativeError.errorString ?? nativeError.localizedDescription ?? nativeError;
  return new Error(`Native player failed: ${description}`);
}

/**
 * One audio file from load to unload. A track is never reused, and ignores
 * everything once unloaded, so a late native result cannot reach the next one.
 */
export function createTrack(videoStore, emitEvent) {
  const videoRef = createRef();
  const loadResult = createDeferred();
  const unloadSignal = createDeferred();
  let status = 'loading'; // 'loading' | 'loaded' | 'unloaded'
  let durationMs = null;
  let accessId = null;
  let pendingSeek = null;

  const interruptionDetector = createInterruptionDetector({
    isPaused: () => status !== 'loaded' || videoStore.getState().isPaused,
    isSeeking: () => pendingSeek !== null,
    onInterruption: handleInterruption,
  });

  function loadAudio({uri, bookmark}) {
    if (Platform.OS === 'ios' && bookmark) {
      openBookmark(bookmark).catch(unloadAudio);
    } else {
      mountVideo({uri});
    }
    return loadResult.promise;
  }

  async function openBookmark(bookmark) {
    const access = await AudioAccess.startAccess(bookmark);
    if (status === 'unloaded') {
      AudioAccess.stopAccess(access.accessId);
      return;
    }
    accessId = access.accessId;
    mountVideo({uri: access.uri});
    if (access.renewedBookmark) {
      emitEvent({type: 'bookmarkRenewed', bookmark: access.renewedBookmark});
    }
  }

  function mountVideo(source) {
    const eventHandlers = {
      ...interruptionDetector.eventHandlers,
      onLoad: handleLoad,
      onProgress: handleProgress,
      onSeek: handleSeek,
      onEnd: handleEnd,
      onError: handleError,
    };
    mountCount += 1;
    videoStore.setState({
      video: {key: mountCount, ref: videoRef, source, eventHandlers},
    });
  }

  /** A load that is still pending rejects with `loadError`. */
  function unloadAudio(loadError = new Error('loadAudio was superseded')) {
    if (status === 'unloaded') {
      return;
    }
    setPaused(true);
    status = 'unloaded';
    videoStore.setState({video: null});
    if (accessId !== null) {
      AudioAccess.stopAccess(accessId);
    }
    settleSeek();
    loadResult.reject(loadError);
    unloadSignal.resolve();
  }

  function setPaused(isPaused) {
    if (status === 'loaded' && isPaused !== videoStore.getState().isPaused) {
      interruptionDetector.cancelConfirmation();
      videoStore.setState({isPaused});
    }
  }

  async function seekToPosition(targetMs) {
    if (status !== 'loaded' || videoRef.current === null) {
      return;
    }
    settleSeek();
    await new Promise(resolve => {
      const timeoutId = setTimeout(settleSeek, SEEK_TIMEOUT_MS);
      pendingSeek = {targetMs, timeoutId, resolve};
      // seek() resolves when the command is sent, before the seek completes.
      videoRef.current
        .seek(targetMs / 1000, SEEK_TOLERANCE_MS)
        .catch(settleSeek);
    });
  }

  function settleSeek() {
    if (pendingSeek !== null) {
      clearTimeout(pendingSeek.timeoutId);
      pendingSeek.resolve();
      pendingSeek = null;
    }
  }

  function assertLoaded() {
    if (status !== 'loaded') {
      throw new Error(
        `getPositionMs requires loaded audio, status is ${status}`,
      );
    }
  }

  async function getPositionMs() {
    assertLoaded();
    // getCurrentPosition() never settles if the native view is removed first.
    const seconds = await Promise.race([
      videoRef.current.getCurrentPosition(),
      unloadSignal.promise,
    ]);
    assertLoaded();
    // The iOS clock is not limited to the file: it runs on at the end until paused.
    return Math.min(Math.max(convertToMs(seconds), 0), durationMs);
  }

  function handleLoad({duration}) {
    if (status !== 'loading') {
      return;
    }
    const {source} = videoStore.getState().video;
    durationMs = convertToMs(duration);
    if (Number.isFinite(durationMs) && durationMs > 0) {
      status = 'loaded';
      loadResult.resolve(durationMs);
    } else if (durationMs < 0 && source.type !== CONSTANT_BIT_RATE_TYPE) {
      // With index seeking, an MP3 that has no seek header has no duration.
      mountVideo({...source, type: CONSTANT_BIT_RATE_TYPE});
    } else {
      unloadAudio(new Error(`duration must be positive, received ${duration}`));
    }
  }

  function handleProgress({currentTime}) {
    if (status === 'loaded') {
      emitEvent({type: 'progress', positionMs: convertToMs(currentTime)});
    }
  }

  // iOS also reports an earlier seek that settled by onEnd or by timeout, so its
  // seekTime must match. Android reports only the latest, and can clamp seekTime.
  function handleSeek({seekTime}) {
    const isPendingTarget = convertToMs(seekTime) === pendingSeek?.targetMs;
    if (isPendingTarget || Platform.OS === 'android') {
      settleSeek();
    }
  }

  function handleEnd() {
    if (status === 'loaded') {
      // With `paused` still false, the next seek would resume playback.
      setPaused(true);
      settleSeek();
      emitEvent({type: 'ended'});
    }
  }

  function handleInterruption() {
    setPaused(true);
    emitEvent({type: 'interrupted'});
  }

  function handleError(event) {
    const error = createPlayerError(event.error);
    const wasLoaded = status === 'loaded';
    unloadAudio(error);
    if (wasLoaded) {
      emitEvent({type: 'error', error});
    }
  }

  return {loadAudio, unloadAudio, setPaused, seekToPosition, getPositionMs};
}
