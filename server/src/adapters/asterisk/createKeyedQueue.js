/** Runs tasks in order for each key, and concurrently across keys. `onError` receives a task's error. */
export function createKeyedQueue({ onError }) {
  const lastTaskPromises = new Map();

  /** Resolves when `task` has finished or failed. */
  function enqueue(key, task) {
    const taskPromise = (lastTaskPromises.get(key) ?? Promise.resolve())
      .then(task)
      .catch(onError)
      .finally(() => {
        if (lastTaskPromises.get(key) === taskPromise) lastTaskPromises.delete(key);
      });
    lastTaskPromises.set(key, taskPromise);
    return taskPromise;
  }

  return { enqueue, waitForQueuedTasks: () => Promise.all(lastTaskPromises.values()) };
}
