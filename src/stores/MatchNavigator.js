import {isSameSelection} from '../text/edits';

/** An empty match at the cursor is the current one, not the next. */
function* findAfterSelection(search, selection) {
  const match = yield* search.findNext(selection.end);
  return match && isSameSelection(match, selection)
    ? yield* search.findNext(selection.end + 1)
    : match;
}

/** Moves the selection from match to match, across the tabs that the query covers. */
export class MatchNavigator {
  /** `{tabId, match, origin}`: the match selected last, and where its search began. */
  latest = null;

  constructor({workspace, editor}, find) {
    this.workspace = workspace;
    this.editor = editor;
    this.find = find;
  }

  /** True while the tab's selection is the one that was made here. */
  ownsSelection(tab) {
    const {latest} = this;
    return (
      latest?.tabId === tab.id && isSameSelection(latest.match, tab.selection)
    );
  }

  selectMatch(tab, match, origin = match.start) {
    this.latest = {tabId: tab.id, match, origin};
    this.workspace.activateTab(tab);
    return this.editor.select(tab, match, 'center');
  }

  /** Selects the active tab's first match from where the cursor was before the query changed. */
  selectNearestMatch() {
    const tab = this.workspace.activeTab;
    const origin = this.ownsSelection(tab)
      ? this.latest.origin
      : tab.selection.start;
    return this.selectFirstFound({
      tabs: [tab],
      direction: 1,
      origin,
      findFirst: search => search.findNext(origin),
    });
  }

  /** `direction` is 1 or -1. Resolves to false if there is no match. */
  selectAdjacentMatch(direction) {
    const {activeTab} = this.workspace;
    const {selection} = activeTab;
    const tabs = this.find.tabs.filter(tab => tab.isLoaded);
    const activeIndex = tabs.indexOf(activeTab);
    const orderedTabs = tabs.map(
      (_, distance) =>
        tabs[(activeIndex + distance * direction + tabs.length) % tabs.length],
    );
    return this.selectFirstFound({
      tabs: orderedTabs,
      direction,
      findFirst: search =>
        direction > 0
          ? findAfterSelection(search, selection)
          : search.findPrevious(selection.start),
    });
  }

  /** Any change of the query, the text or the active tab abandons the move. */
  async selectFirstFound(request) {
    const {find, workspace} = this;
    const {pattern} = find;
    const {tabs, origin} = request;
    const documents = tabs.map(tab => tab.document);
    const isCancelled = () =>
      find.pattern !== pattern ||
      workspace.activeTab !== tabs[0] ||
      tabs.some(
        (tab, index) =>
          tab.document !== documents[index] || !workspace.hasTab(tab),
      );
    const steps = this.findAround(pattern, request);
    const found = await find.runner.runSteps(pattern, steps, isCancelled);
    if (found?.match && !isCancelled()) {
      await this.selectMatch(found.tab, found.match, origin);
    }
    return found?.match !== null;
  }

  /** Tries `findFirst` in `tabs[0]`, then each other tab, then `tabs[0]` from its other end. */
  *findAround(pattern, {tabs, direction, findFirst}) {
    const {searcher} = this.find;
    let tab = tabs[0];
    let match = yield* findFirst(searcher.getSearch(pattern, tab));
    for (let index = 1; match === null && index <= tabs.length; index++) {
      tab = tabs[index % tabs.length];
      const search = searcher.getSearch(pattern, tab);
      match = yield* direction > 0
        ? search.findNext(0)
        : search.findPrevious(Infinity);
    }
    return {tab, match};
  }
}
