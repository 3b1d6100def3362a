/**
 * Runs tasks one at a time, so that an older response never overwrites a newer
 * one. A task whose `key` is already waiting is not queued twice.
 */
export function createTaskQueue() {
  const waitingResultsByKey = new Map();
  let lastResult = Promise.resolve();

  return function enqueueTask(key, task) {
    if (!waitingResultsByKey.has(key)) {
      const startTask = () => {
        waitingResultsByKey.delete(key);
        return task();
      };
      // A rejection goes to that task's caller and does not stop the queue.
      lastResult = lastResult.then(startTask, startTask);
      waitingResultsByKey.set(key, lastResult);
    }
    return waitingResultsByKey.get(key);
  };
}
