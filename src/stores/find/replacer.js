import {createCursor} from '../../text/edits';
import {replaceAllMatches, replaceMatch} from '../../text/find/replace';
import {transferOffset} from '../../text/position';
import {formatCount} from '../../utils/numbers';
import {yieldToEventLoop} from '../batches';

export function formatMatchCount(count) {
  return formatCount(count, 'match', 'matches');
}

function describeCounts(counts) {
  const total = counts.reduce((sum, count) => sum + count, 0);
  const tabCount = counts.filter(count => count > 0).length;
  return `${formatMatchCount(total)} in ${formatCount(tabCount, 'tab')}`;
}

/** The cursor keeps its line and column, and the text stays where it is on screen. */
function computeReplaceAll({document, selection}, pattern, replacement) {
  const {count, edit} = replaceAllMatches(document, pattern, replacement);
  if (edit === null) {
    return {count};
  }
  const result = document.replace(edit);
  return {
    count,
    edit,
    document: result,
    selection: createCursor(transferOffset(document, result, selection.start)),
    keepsScrollPosition: true,
  };
}

/** Applies the find bar's replacement. Each tab's change is one undo step. */
export class Replacer {
  allTabsTask = null;

  constructor({platform, workspace, editor, loader, toast}, runner) {
    this.dialogs = platform.dialogs;
    this.workspace = workspace;
    this.editor = editor;
    this.loader = loader;
    this.toast = toast;
    this.runner = runner;
  }

  /** Does nothing unless the tab's selection is a match. */
  replaceSelection(tab, pattern, replacement) {
    return this.runner.run(pattern, () =>
      this.editor.requestEdit(tab, ({document, selection}) => {
        const edit =
          document && replaceMatch(document, pattern, replacement, selection);
        return (
          edit && {edit, selection: createCursor(edit.start + edit.text.length)}
        );
      }),
    );
  }

  /** Resolves to the number of replacements, or to null if the pattern failed. */
  async replaceMatches(tab, pattern, replacement) {
    const change = await this.runner.run(pattern, () =>
      this.editor.requestEdit(tab, state =>
        computeReplaceAll(state, pattern, replacement),
      ),
    );
    return change && change.count;
  }

  async replaceInTab(tab, pattern, replacement) {
    const count = tab.isLoaded
      ? await this.replaceMatches(tab, pattern, replacement)
      : null;
    if (count !== null) {
      this.toast.show({message: `Replaced ${formatMatchCount(count)}`});
    }
  }

  /** Counting takes a moment, in which a second tap must not ask again. */
  replaceInAllTabs(pattern, replacement) {
    this.allTabsTask ??= this.confirmAndReplace(pattern, replacement).finally(
      () => {
        this.allTabsTask = null;
      },
    );
    return this.allTabsTask;
  }

  async confirmAndReplace(pattern, replacement) {
    const allTabs = this.workspace.tabs;
    await Promise.all(allTabs.map(tab => this.loader.ensureLoaded(tab)));
    const tabs = allTabs.filter(tab => tab.isLoaded);
    const skippedTabs = allTabs.filter(tab => !tab.isLoaded);
    const expectedCounts = await this.runner.run(pattern, () =>
      this.countMatches(tabs, pattern),
    );
    if (!expectedCounts || !(await this.confirm(expectedCounts, skippedTabs))) {
      return;
    }
    const counts = [];
    for (const tab of tabs.filter((_, index) => expectedCounts[index] > 0)) {
      if (this.workspace.hasTab(tab)) {
        counts.push(
          (await this.replaceMatches(tab, pattern, replacement)) ?? 0,
        );
        await yieldToEventLoop();
      }
    }
    this.toast.show({message: `Replaced ${describeCounts(counts)}`});
  }

  /** The results stop at a limit, so the true total needs a pass of its own. */
  async countMatches(tabs, pattern) {
    const counts = [];
    for (const {document} of tabs) {
      counts.push(replaceAllMatches(document, pattern, '').count);
      await yieldToEventLoop();
    }
    return counts;
  }

  async confirm(counts, skippedTabs) {
    const names = skippedTabs.map(tab => `“${tab.displayName}”`).join(', ');
    const warning = names && ` ${names} couldn't be read and won't change.`;
    const choice = await this.dialogs.choose({
      title: `Replace ${describeCounts(counts)}?`,
      message: `You can undo this in each tab.${warning}`,
      buttons: [
        {id: 'cancel', title: 'Cancel', style: 'cancel'},
        {id: 'replace', title: 'Replace All', style: 'default'},
      ],
    });
    return choice === 'replace';
  }
}
