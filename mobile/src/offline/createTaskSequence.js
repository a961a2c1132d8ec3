/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskSequence() {
  let lastTask = Promise.resolve();
  return function runInSequence(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
