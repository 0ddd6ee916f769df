/**
 * A playerService whose clock moves only in `advanceTo`. While `isDeferring`
 * is true, loads and seeks stay pending until `settleNextOperation`.
 */
export function createFakePlayer(durationsByUri) {
  const listeners = new Set();
  const pendingOperations = [];

  async function waitForSettlement() {
    if (player.isDeferring) {
      await new Promise(resolve => pendingOperations.push(resolve));
    }
  }

  const player = {
    uri: null,
    positionMs: 0,
    isPlaying: false,
    playbackRate: 1,
    seekTargets: [],
    loadCount: 0,
    isDeferring: false,

    async loadAudio({uri}) {
      Object.assign(player, {uri, positionMs: 0, isPlaying: false});
      player.loadCount += 1;
      await waitForSettlement();
      if (!durationsByUri[uri]) {
        throw new Error(`${uri} is unreadable`);
      }
      return durationsByUri[uri];
    },
    unloadAudio() {
      Object.assign(player, {uri: null, isPlaying: false});
    },
    startPlayback() {
      player.isPlaying = true;
    },
    pausePlayback() {
      player.isPlaying = false;
    },
    async seekToPosition(positionMs) {
      player.seekTargets.push(positionMs);
      await waitForSettlement();
      player.positionMs = positionMs;
    },
    getPositionMs: async () => player.positionMs,
    setPlaybackRate(playbackRate) {
      player.playbackRate = playbackRate;
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitEvent: event => listeners.forEach(listener => listener(event)),
    advanceTo(positionMs) {
      player.positionMs = positionMs;
      player.emitEvent({type: 'progress', positionMs});
    },
    settleNextOperation: () => pendingOperations.shift()(),
  };
  return player;
}
