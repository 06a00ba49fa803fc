/** Runs asynchronous tasks one at a time, in call order. */
export class TaskQueue {
  tail = Promise.resolve();

  /** Settles as `task` does. A rejection does not stop later tasks. */
  run(task) {
    const result = this.tail.then(task);
    this.tail = result.catch(() => {});
    return result;
  }
}
