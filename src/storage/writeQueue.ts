/** Runs `task` once every earlier task has settled. A task must not await a later task. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createWriteQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
