/** Returns `enqueue(task)`, which runs each asynchronous task after the previous one has resolved or rejected. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
}
