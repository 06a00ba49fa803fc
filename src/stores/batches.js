const BATCH_DURATION_MS = 8;

/** Resolves in a later task, after pending input. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Runs the generator `steps` in short batches, and resolves to its result, or
 * to null once `isCancelled()`. `onStep` gets each step's milliseconds.
 */
export async function runInBatches(steps, {isCancelled, onStep}) {
  while (!isCancelled()) {
    let time = Date.now();
    const deadline = time + BATCH_DURATION_MS;
    while (time < deadline) {
      const stepStart = time;
      const {done, value} = steps.next();
      time = Date.now();
      onStep?.(time - stepStart);
      if (done) {
        return value;
      }
    }
    await yieldToEventLoop();
  }
  return null;
}
