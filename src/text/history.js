import {
  getChangedRange,
  getEditBetween,
  isSameSelection,
  mergeChangedRanges,
} from './edits';

const GROUP_TIMEOUT_MS = 2000;
const MAX_STEP_COUNT = 1000;
const MAX_TOTAL_SIZE = 24 * 1024 * 1024;
const CHUNK_INDEX_SIZE = 24;
const MAX_KEYSTROKE_GROWTH = 2;

/**
 * Returns the history kind of a user edit: `insert` and `delete` group with
 * their own kind, `newline` starts a group of inserts, and `command` (a paste,
 * a drop, a tool) stands alone.
 */
export function classifyUserEdit({start, end, text}, isComposition) {
  if (text === '\n') {
    return 'newline';
  }
  if (isComposition) {
    return 'insert';
  }
  if (text === '') {
    return 'delete';
  }
  const growth = text.length - (end - start);
  const isKeystroke =
    text.length <= MAX_KEYSTROKE_GROWTH ||
    (growth >= 0 && growth <= MAX_KEYSTROKE_GROWTH);
  return isKeystroke ? 'insert' : 'command';
}

/** Estimates the memory that only `step` keeps alive, in code units. */
function estimateSize({before: {document}, range}) {
  const first = document.getChunkIndex(range.start);
  const last = document.getChunkIndex(document.length - range.suffixLength);
  const chunkEnd = document.chunkOffsets[last + 1] ?? document.length;
  return (
    chunkEnd -
    document.chunkOffsets[first] +
    document.chunks.length * CHUNK_INDEX_SIZE +
    (document.endingCodes?.length ?? 0)
  );
}

/**
 * One tab's undo and redo steps. A step holds the states `before` and `after`,
 * each `{document, selection}`, and the range in which they differ.
 */
export class History {
  undoSteps = [];
  redoSteps = [];
  totalSize = 0;
  openGroup = null;

  /** `kind` is a result of `classifyUserEdit`, or `follow-up` to extend the latest step. */
  record({before, after, edit, kind, time}) {
    const range = getChangedRange(before.document, edit);
    const latest = this.undoSteps[this.undoSteps.length - 1];
    const isFollowUp = kind === 'follow-up' && latest !== undefined;
    this.redoSteps = [];
    if (isFollowUp || this.continuesGroup(latest, before, kind, time)) {
      const step = this.popStep();
      this.pushStep({
        before: step.before,
        after,
        range: mergeChangedRanges(step.range, range),
      });
    } else {
      this.pushStep({before, after, range});
    }
    if (!isFollowUp) {
      const groupKind = kind === 'newline' ? 'insert' : kind;
      this.openGroup = kind === 'command' ? null : {kind: groupKind, time};
    }
  }

  continuesGroup(latest, before, kind, time) {
    return (
      this.openGroup?.kind === kind &&
      time - this.openGroup.time < GROUP_TIMEOUT_MS &&
      isSameSelection(latest.after.selection, before.selection)
    );
  }

  /** Makes the next edit start a new step. */
  closeGroup() {
    this.openGroup = null;
  }

  pushStep(step) {
    step.size = estimateSize(step);
    this.undoSteps.push(step);
    this.totalSize += step.size;
    // The latest step stays, whatever its size.
    while (
      this.undoSteps.length > MAX_STEP_COUNT ||
      (this.totalSize > MAX_TOTAL_SIZE && this.undoSteps.length > 1)
    ) {
      this.totalSize -= this.undoSteps.shift().size;
    }
  }

  popStep() {
    const step = this.undoSteps.pop();
    this.totalSize -= step.size;
    return step;
  }

  /**
   * Returns the change that `direction` (`undo` or `redo`) would make, or null.
   * The steps move only in `commit`, as the text view can reject the change.
   */
  peek(direction) {
    const isUndo = direction === 'undo';
    const steps = isUndo ? this.undoSteps : this.redoSteps;
    const step = steps[steps.length - 1];
    if (!step) {
      return null;
    }
    const source = isUndo ? step.after : step.before;
    const target = isUndo ? step.before : step.after;
    const edit = getEditBetween(source.document, target.document, step.range);
    return {...target, edit, kind: direction};
  }

  commit(direction) {
    this.closeGroup();
    if (direction === 'undo') {
      this.redoSteps.push(this.popStep());
    } else {
      this.pushStep(this.redoSteps.pop());
    }
  }
}
