import {observable, runInAction} from 'mobx';
import {runInBatches} from '../batches';

const SLOW_STEP_MS = 500;

function getKey(pattern) {
  return String(pattern.expression);
}

/**
 * Runs every use of a find pattern. One step of a regex cannot be interrupted,
 * so drafts are written first, and a regex that was slow runs only on request.
 */
export class PatternRunner {
  /** Maps each stopped regex to `slow`, or to `complex` if the engine gave up. */
  failures = observable.map();
  /** The pattern that the user has asked to run however long it takes. */
  permittedPattern = null;
  wasPermittedPatternSlow = false;

  constructor({session}) {
    this.session = session;
  }

  getFailure(pattern) {
    return this.failures.get(getKey(pattern)) ?? null;
  }

  setFailure(pattern, failure) {
    runInAction(() => this.failures.set(getKey(pattern), failure));
  }

  permit(pattern) {
    this.permittedPattern = pattern;
    runInAction(() => this.failures.delete(getKey(pattern)));
  }

  /** Ends the permission, and stops its pattern again if that was still slow. */
  revokePermission() {
    if (this.wasPermittedPatternSlow) {
      this.setFailure(this.permittedPattern, 'slow');
    }
    this.permittedPattern = null;
    this.wasPermittedPatternSlow = false;
  }

  /** Resolves to the result of `task`, or to null if `pattern` is or gets stopped. */
  async run(pattern, task) {
    if (pattern.isRegex) {
      await this.session.write();
    }
    try {
      return this.getFailure(pattern) ? null : await task();
    } catch (error) {
      if (!(error instanceof RangeError)) {
        throw error;
      }
      this.setFailure(pattern, 'complex');
      return null;
    }
  }

  /** Like `run`, for the generator `steps`, which also stops once `isCancelled()`. */
  runSteps(pattern, steps, isCancelled) {
    return this.run(pattern, () =>
      runInBatches(steps, {
        isCancelled: () => isCancelled() || this.getFailure(pattern) !== null,
        onStep: duration => duration > SLOW_STEP_MS && this.noteSlow(pattern),
      }),
    );
  }

  noteSlow(pattern) {
    if (pattern === this.permittedPattern) {
      this.wasPermittedPatternSlow = true;
    } else if (pattern.isRegex) {
      this.setFailure(pattern, 'slow');
    }
  }
}
