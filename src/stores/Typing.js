import {getEditToText, isEmptySelection} from '../text/edits';
import {advanceFollowUp, getFollowUpChange} from '../text/follow_up';
import {indentLines, outdentLines} from '../text/indent';
import {normalizeLineEndings} from '../text/line_endings';
import {getTypingAid} from '../text/typing_aids';

/** Returns the follow-up change that replaces pasted CRLF and CR with `\n`. */
function getLineEndingChange({document, selection}) {
  const text = document.getText();
  const mapOffset = offset =>
    normalizeLineEndings(text.slice(0, offset)).length;
  return {
    edit: getEditToText(document, normalizeLineEndings(text)),
    selection: {
      start: mapOffset(selection.start),
      end: mapOffset(selection.end),
    },
    kind: 'follow-up',
  };
}

/** Typing aids, indentation, undo and redo for the active tab. */
export class Typing {
  /** Each tab's pending follow-up: see `follow_up.js`. */
  followUps = new Map();

  constructor({editor, workspace, settings}) {
    this.editor = editor;
    this.workspace = workspace;
    this.settings = settings;
    editor.userEdits.subscribe(event => this.handleUserEdit(event));
    editor.mismatches.subscribe(() => this.cancelFollowUps());
  }

  undo() {
    return this.editActiveTab(tab => tab.history.peek('undo'));
  }

  redo() {
    return this.editActiveTab(tab => tab.history.peek('redo'));
  }

  /** Does what the Tab key does: types a tab, or indents the selected lines. */
  pressTab() {
    return isEmptySelection(this.workspace.activeTab.selection)
      ? this.editor.insertText('\t')
      : this.indentLines();
  }

  indentLines() {
    return this.editActiveTab(tab => indentLines(tab, this.settings.values));
  }

  outdentLines() {
    return this.editActiveTab(tab => outdentLines(tab, this.settings.values));
  }

  editActiveTab(computeChange) {
    const tab = this.workspace.activeTab;
    return this.editor.requestEdit(tab, computeChange);
  }

  handleUserEdit({tab, before, edit, isComposition}) {
    const {autoClose, insertSpaces, tabWidth} = this.settings.values;
    const options = {language: tab.language, autoClose, insertSpaces, tabWidth};
    const followUp = advanceFollowUp(this.followUps.get(tab), {
      before,
      edit,
      selection: tab.selection,
      getAid: (state, stateEdit) =>
        isComposition ? null : getTypingAid(state, stateEdit, options),
    });
    this.setFollowUp(tab, followUp);
    if (edit.text.includes('\r')) {
      this.editor.requestEdit(tab, getLineEndingChange);
    }
  }

  /** A tab stays in `followUps`, with null if need be, while its request waits. */
  setFollowUp(tab, followUp) {
    const isRequested = this.followUps.has(tab);
    if (followUp || isRequested) {
      this.followUps.set(tab, followUp);
    }
    if (followUp && !isRequested) {
      this.editor.requestFollowUp(
        tab,
        state => {
          const latest = this.followUps.get(tab);
          return latest && getFollowUpChange(latest, state);
        },
        () => this.followUps.delete(tab),
      );
    }
  }

  cancelFollowUps() {
    this.followUps.forEach((_, tab) => this.followUps.set(tab, null));
  }
}
