// Two ways to keep asynchronous tasks from treading on each other.

/** Runs tasks one after the other, in the order given. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/** Callers that ask for the same key while its task is running share that run. */
export function createSharing<T>() {
  const running = new Map<string, Promise<T>>();
  return (key: string, task: () => Promise<T>): Promise<T> => {
    const run = running.get(key) ?? task().finally(() => running.delete(key));
    running.set(key, run);
    return run;
  };
}
