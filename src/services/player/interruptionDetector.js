const CONFIRMATION_DELAY_MS = 500;

/**
 * Calls `onInterruption` when the system stops playback, or requires it to
 * stop. Returns the `Video` event handlers that it needs.
 *
 * iOS has no interruption event: its player only reports that it stopped. The
 * same report follows a seek or an earlier pause, and on Android it precedes
 * onBuffer and onEnd. A stop therefore counts only when it has lasted for
 * CONFIRMATION_DELAY_MS.
 */
export function createInterruptionDetector({
  isPaused,
  isSeeking,
  onInterruption,
}) {
  let isBuffering = false;
  let timeoutId = null;

  function reportInterruption() {
    if (!isPaused()) {
      onInterruption();
    }
  }

  function confirmStop() {
    if (!isSeeking() && !isBuffering) {
      reportInterruption();
    }
  }

  function cancelConfirmation() {
    clearTimeout(timeoutId);
  }

  function handlePlayingChange(isPlaying) {
    cancelConfirmation();
    if (!isPlaying) {
      timeoutId = setTimeout(confirmStop, CONFIRMATION_DELAY_MS);
    }
  }

  const eventHandlers = {
    onAudioBecomingNoisy: reportInterruption,
    onAudioFocusChanged({hasAudioFocus}) {
      if (!hasAudioFocus) {
        reportInterruption();
      }
    },
    onBuffer(event) {
      isBuffering = event.isBuffering;
    },
    onPlaybackStateChanged({isPlaying}) {
      handlePlayingChange(isPlaying);
    },
    // iOS reports the rate as soon as it resumes, but isPlaying only once the
    // output has started, which can take longer than CONFIRMATION_DELAY_MS.
    onPlaybackRateChange({playbackRate}) {
      handlePlayingChange(playbackRate > 0);
    },
  };

  return {eventHandlers, cancelConfirmation};
}
