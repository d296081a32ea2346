export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;
export type CoalescingQueue = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in call order. It is not reentrant. */
export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Runs tasks one at a time. Calls made while a task is waiting to start share that task. */
export function createCoalescingQueue(): CoalescingQueue {
  const runExclusive = createMutex();
  let waitingTask: Promise<void> | null = null;
  return (task) => {
    waitingTask ??= runExclusive(() => {
      waitingTask = null;
      return task();
    });
    return waitingTask;
  };
}
