/** Returns a function that starts each task after all earlier tasks have settled. */
export function createWriteQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(runTask) {
    const result = lastTask.then(runTask);
    // The caller receives the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => {});
    return result;
  };
}
