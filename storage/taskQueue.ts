export type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not block the next. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask(runTask) {
    const task = lastTask.then(runTask);
    // The result is dropped so that the queue keeps no inspected text in memory.
    lastTask = task.then(
      () => undefined,
      () => undefined,
    );
    return task;
  };
}
