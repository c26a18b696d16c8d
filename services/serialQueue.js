/** Returns enqueueTask(task), which runs task after all earlier tasks have settled and returns its promise. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
