import {createStore} from 'zustand';

/** The state that the player service writes and `VideoHost` renders. */
export function createVideoStore() {
  return createStore(() => ({
    // `{key, ref, source, eventHandlers}`, or null when there is no audio.
    video: null,
    isPaused: true,
    rate: 1,
  }));
}
