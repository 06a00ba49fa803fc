import {
  action,
  compareShallow,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';
import {DocumentSearch, MAX_MATCH_COUNT} from '../../text/find/search';
import {TabMatches} from '../models/TabMatches';

const REFRESH_DELAY_MS = 100;

/** Keeps the results of the find bar's query in step with the tabs. */
export class Searcher {
  /** `{pattern, tabMatches, count, hasMore}`, or null. */
  results = null;
  isSearching = false;
  /** Maps a tab to its latest `DocumentSearch`. */
  searches = new WeakMap();
  /** Increases to cancel the search in progress. */
  searchId = 0;
  timer = null;

  constructor({editor, loader}, find) {
    this.editor = editor;
    this.find = find;
    makeObservable(this, {
      results: observableRef,
      isSearching: observableRef,
      cancel: action,
      publish: action,
    });
    reaction(
      () => this.getInputs(),
      (inputs, previous) => this.handleInputs(inputs, previous),
    );
    // Each tab joins the search as it arrives, so a slow file delays no other.
    reaction(
      () => (this.getPattern() ? find.loadingTabs : []),
      (tabs, previousTabs) =>
        tabs
          .filter(tab => !previousTabs.includes(tab))
          .forEach(tab => loader.ensureLoaded(tab)),
    );
    // Past the limit, only the text in view is searched.
    reaction(
      () => this.results?.hasMore && editor.viewport,
      viewport => viewport && !this.isSearching && this.scheduleSearch(),
    );
  }

  getPattern() {
    const {find} = this;
    return find.isOpen && !find.failure ? find.pattern : null;
  }

  getTabMatches(tab) {
    return this.results?.tabMatches.find(matches => matches.tab === tab);
  }

  /** The results and the commands share one search of a tab's current text. */
  getSearch(pattern, tab) {
    const search = this.searches.get(tab);
    if (search?.pattern !== pattern || search.document !== tab.document) {
      this.searches.set(tab, new DocumentSearch(pattern, tab.document));
    }
    return this.searches.get(tab);
  }

  cancel() {
    clearTimeout(this.timer);
    this.searchId++;
    this.isSearching = this.getPattern() !== null;
  }

  /** Returns null while there is nothing to search for. */
  getInputs() {
    const pattern = this.getPattern();
    const tabs = this.find.tabs.filter(tab => tab.isLoaded);
    return pattern && {pattern, tabs, documents: tabs.map(tab => tab.document)};
  }

  /** A new query or set of tabs is searched at once, and an edit after a pause. */
  handleInputs(inputs, previous) {
    if (inputs === null) {
      this.cancel();
      this.publish(null);
      this.searches = new WeakMap();
    } else if (
      inputs.pattern !== previous?.pattern ||
      !compareShallow(inputs.tabs, previous.tabs)
    ) {
      this.search();
    } else if (!compareShallow(inputs.documents, previous.documents)) {
      this.find.runner.revokePermission();
      this.scheduleSearch();
    }
  }

  scheduleSearch() {
    this.cancel();
    this.timer = setTimeout(() => this.search(), REFRESH_DELAY_MS);
  }

  async search() {
    this.cancel();
    const {searchId} = this;
    const pattern = this.getPattern();
    const isCancelled = () => searchId !== this.searchId;
    const steps = this.searchTabs(pattern);
    const results = await this.find.runner.runSteps(
      pattern,
      steps,
      isCancelled,
    );
    if (!isCancelled()) {
      this.publish(results);
    }
  }

  *searchTabs(pattern) {
    const entries = [];
    let count = 0;
    let hasMore = false;
    for (const tab of this.find.tabs.filter(({isLoaded}) => isLoaded)) {
      const search = this.getSearch(pattern, tab);
      const limit = MAX_MATCH_COUNT - count;
      const tabCount = hasMore ? 0 : yield* search.countMatches(limit);
      const listedCount = Math.min(tabCount, limit);
      entries.push({tab, search, firstIndex: count, count: listedCount});
      count += listedCount;
      hasMore ||= tabCount > limit;
      const {viewTab, viewport} = this.editor;
      if (hasMore && tab === viewTab && viewport) {
        yield* search.searchRange(viewport.startOffset, viewport.endOffset);
      }
    }
    return {pattern, entries, count, hasMore};
  }

  publish(results) {
    this.results?.tabMatches.forEach(({snapshot}) => snapshot.release());
    this.isSearching = false;
    this.results = results && {
      pattern: results.pattern,
      tabMatches: results.entries.map(entry => new TabMatches(entry)),
      count: results.count,
      hasMore: results.hasMore,
    };
  }
}
