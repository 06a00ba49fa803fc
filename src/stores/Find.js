import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';
import {compilePattern, escapeRegex} from '../text/find/pattern';
import {TaskQueue} from '../utils/task_queue';
import {MatchNavigator} from './find/match_navigator';
import {PatternRunner} from './find/pattern_runner';
import {Replacer} from './find/replacer';
import {Searcher} from './find/searcher';

const MAX_SEED_LENGTH = 200;
const NO_VISIBLE_MATCHES = {ranges: [], current: null};

/** The find bar's query and commands. */
export class Find {
  query = {
    text: '',
    replacement: '',
    caseSensitive: false,
    wholeWord: false,
    regex: false,
    allTabs: false,
  };
  /** True while the all-tabs list has made way for the editor. */
  isListHidden = false;
  /** Increases whenever the query field should take the focus. */
  focusRequestCount = 0;
  hasFieldFocus = false;
  /** Each command starts from the selection that the one before it left. */
  commandQueue = new TaskQueue();

  constructor(stores) {
    this.workspace = stores.workspace;
    this.panels = stores.panels;
    this.editor = stores.editor;
    this.toast = stores.toast;
    makeObservable(this, {
      query: observableRef,
      isListHidden: observableRef,
      focusRequestCount: observableRef,
      isOpen: computed,
      isShowingResults: computed,
      tabs: computed({equals: compareShallow}),
      loadingTabs: computed({equals: compareShallow}),
      unreadableTabs: computed({equals: compareShallow}),
      criteria: computed({equals: compareShallow}),
      // A pattern holds its cache, and is compared by identity.
      compilation: computed({keepAlive: true}),
      failure: computed,
      currentIndex: computed,
      hasMatches: computed,
      open: action,
      focusField: action,
      updateQuery: action,
      setListHidden: action,
    });
    this.runner = new PatternRunner(stores);
    this.searcher = new Searcher(stores, this);
    this.navigator = new MatchNavigator(stores, this);
    this.replacer = new Replacer(stores, this.runner);
    reaction(
      () => this.isOpen,
      isOpen => isOpen || this.handleClose(),
    );
  }

  get isOpen() {
    return this.panels.isOpen('find');
  }

  get isShowingResults() {
    return this.isOpen && this.query.allTabs && !this.isListHidden;
  }

  /** The tabs that the query covers. With the bar closed, that is the active one. */
  get tabs() {
    const {tabs, activeTab} = this.workspace;
    return this.isOpen && this.query.allTabs
      ? tabs
      : tabs.filter(tab => tab === activeTab);
  }

  get loadingTabs() {
    return this.tabs.filter(tab => !tab.isLoaded && !tab.fileError);
  }

  get unreadableTabs() {
    return this.tabs.filter(tab => !tab.isLoaded && tab.fileError);
  }

  get criteria() {
    const {text, caseSensitive, wholeWord, regex} = this.query;
    return {text, caseSensitive, wholeWord, regex};
  }

  get compilation() {
    const {criteria} = this;
    try {
      return {pattern: criteria.text ? compilePattern(criteria) : null};
    } catch (syntaxError) {
      return {pattern: null, syntaxError};
    }
  }

  /** Null for an empty or invalid query. */
  get pattern() {
    return this.compilation.pattern;
  }

  /** Why the query does not run: `invalid`, `slow`, `complex` or null. */
  get failure() {
    const {pattern, syntaxError} = this.compilation;
    return syntaxError ? 'invalid' : pattern && this.runner.getFailure(pattern);
  }

  /** See `Searcher`. They stay while a newer search is in progress. */
  get results() {
    return this.searcher.results;
  }

  /** True until the results cover the latest query and text of every readable tab. */
  get isSearching() {
    return (
      this.searcher.isSearching ||
      (this.results !== null && this.loadingTabs.length > 0)
    );
  }

  get hasMatches() {
    return this.results !== null && this.results.count > 0;
  }

  /** The index among the results of the selected match, or -1. It can exceed their count. */
  get currentIndex() {
    const matches = this.searcher.getTabMatches(this.workspace.activeTab);
    return matches ? matches.getSelectedIndex() : -1;
  }

  getVisibleMatches(tab, startOffset, endOffset) {
    const matches = this.searcher.getTabMatches(tab);
    if (!matches) {
      return NO_VISIBLE_MATCHES;
    }
    return {
      ranges: matches.getRanges(startOffset, endOffset),
      current: matches.getSelectedIndex() === -1 ? null : tab.selection,
    };
  }

  open({allTabs}) {
    const text = this.getSeed(this.workspace.activeTab) ?? this.query.text;
    this.query = {...this.query, text, allTabs};
    this.isListHidden = false;
    this.focusField();
    this.panels.open('find');
  }

  focusField() {
    this.focusRequestCount++;
  }

  /** Returns the query text for a short selection within one line, or null. */
  getSeed(tab) {
    const {start, end} = tab.selection;
    if (
      start === end ||
      end - start > MAX_SEED_LENGTH ||
      (this.pattern && this.navigator.ownsSelection(tab))
    ) {
      return null;
    }
    const text = tab.document.slice(start, end);
    if (text.includes('\n')) {
      return null;
    }
    return this.query.regex ? escapeRegex(text) : text;
  }

  handleClose() {
    if (this.hasFieldFocus && this.workspace.activeTab) {
      this.editor.focus();
    }
    this.hasFieldFocus = false;
  }

  setFieldFocus(hasFieldFocus) {
    this.hasFieldFocus = hasFieldFocus;
  }

  setListHidden(isListHidden) {
    this.isListHidden = isListHidden;
  }

  /** Sets fields of `query`. New criteria select the match nearest to the cursor. */
  updateQuery(fields) {
    const previousPattern = this.pattern;
    this.query = {...this.query, ...fields};
    const isNewPattern = this.pattern !== previousPattern;
    if (isNewPattern || fields.allTabs) {
      this.isListHidden = false;
    }
    if (isNewPattern) {
      this.runner.revokePermission();
      this.runCommand(() => this.navigator.selectNearestMatch());
    }
  }

  /** Runs a regex that was stopped, until the query or the text changes. */
  searchAnyway() {
    this.runner.permit(this.pattern);
  }

  /** Skips `command(tab, pattern, replacement)` if the query has changed by its turn. */
  runCommand(command) {
    const {pattern, query} = this;
    return this.commandQueue.run(() => {
      const tab = this.workspace.activeTab;
      const canRun = pattern && pattern === this.pattern && tab;
      return canRun ? command(tab, pattern, query.replacement) : undefined;
    });
  }

  selectNextMatch() {
    return this.selectAdjacentMatch(1);
  }

  selectPreviousMatch() {
    return this.selectAdjacentMatch(-1);
  }

  /** With the bar closed, a query that cannot run opens it. */
  async selectAdjacentMatch(direction) {
    const isFound = await this.runCommand(() =>
      this.navigator.selectAdjacentMatch(direction),
    );
    if (this.isOpen || !this.workspace.activeTab) {
      return;
    }
    if (!this.pattern || this.failure) {
      this.open({allTabs: false});
    } else if (isFound === false) {
      this.toast.show({message: `No results for “${this.query.text}”`});
    }
  }

  /** Focuses the tab of `tabMatches`, and selects its match `index`. */
  async selectResult(tabMatches, index) {
    const {tab} = tabMatches;
    if (this.workspace.hasTab(tab)) {
      await this.navigator.selectMatch(tab, tabMatches.getSelection(index));
    }
  }

  /** Replaces the selection if it is a match, and selects the next match. */
  replace() {
    return this.runCommand(async (tab, pattern, replacement) => {
      await this.replacer.replaceSelection(tab, pattern, replacement);
      await this.navigator.selectAdjacentMatch(1);
    });
  }

  /** Replaces every match in the tabs that the query covers. */
  replaceAll() {
    if (this.query.allTabs) {
      return this.replacer.replaceInAllTabs(
        this.pattern,
        this.query.replacement,
      );
    }
    return this.runCommand((tab, pattern, replacement) =>
      this.replacer.replaceInTab(tab, pattern, replacement),
    );
  }
}
