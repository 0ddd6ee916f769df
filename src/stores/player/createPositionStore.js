import {createStore} from 'zustand/vanilla';

/** Changes ten times a second during playback, so only leaf components select from it. */
export function createPositionStore() {
  const store = createStore(() => ({
    positionMs: 0,
    // The position of the latest seek or pause. Screen readers speak every
    // change of a focused value, so they receive this one.
    announcedPositionMs: 0,
    // The position under the scrubber's thumb while it is dragged.
    scrubPositionMs: null,
  }));

  return {
    ...store,
    setProgress: positionMs => store.setState({positionMs}),
    setPosition: positionMs =>
      store.setState({positionMs, announcedPositionMs: positionMs}),
    setScrubPosition: scrubPositionMs => store.setState({scrubPositionMs}),
  };
}
