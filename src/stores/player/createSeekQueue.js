/**
 * Keeps one seek in flight and only the latest target queued, because
 * overlapping native seeks can report a single completion.
 */
export function createSeekQueue({seekToPosition, onIdle}) {
  let queuedTargetMs = null;
  let isRunning = false;
  let isCancelled = false;

  async function enqueueSeek(targetMs) {
    queuedTargetMs = targetMs;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (queuedTargetMs !== null) {
      const nextTargetMs = queuedTargetMs;
      queuedTargetMs = null;
      await seekToPosition(nextTargetMs);
      if (isCancelled) {
        return;
      }
    }
    isRunning = false;
    onIdle();
  }

  /** Ends the queue permanently. Each loaded file has its own queue. */
  function cancelSeeks() {
    isCancelled = true;
  }

  return {enqueueSeek, cancelSeeks};
}
