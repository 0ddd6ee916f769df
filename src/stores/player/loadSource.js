const LOAD_TIMEOUT_MS = 30000;

/**
 * Loads {uri, bookmark} and resolves with {durationMs, bookmark}, where
 * `bookmark` is the renewed one if iOS reported the given one as stale.
 */
export async function loadSource(playerService, {uri, bookmark}) {
  let currentBookmark = bookmark;
  const removeListener = playerService.addListener(event => {
    if (event.type === 'bookmarkRenewed') {
      currentBookmark = event.bookmark;
    }
  });
  // The native player emits no event at all for an unsupported URI scheme.
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`loadAudio exceeded ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
  });
  try {
    const durationMs = await Promise.race([
      playerService.loadAudio({uri, bookmark}),
      timeout,
    ]);
    return {durationMs, bookmark: currentBookmark};
  } finally {
    clearTimeout(timeoutId);
    removeListener();
  }
}
