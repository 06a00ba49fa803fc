import {isSameSelection} from '../../text/edits';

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
      findFromCursor: search => search.findNext(origin),
    });
  }

  /** `direction` is 1 or -1. Resolves to false if there is no match. */
  selectAdjacentMatch(direction) {
    const {tabs} = this.find;
    const {activeTab} = this.workspace;
    const {selection} = activeTab;
    const activeIndex = tabs.indexOf(activeTab);
    return this.selectFirstFound({
      tabs: tabs.map(
        (_, distance) =>
          tabs[
            (activeIndex + distance * direction + tabs.length) % tabs.length
          ],
      ),
      direction,
      findFromCursor: search =>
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

  /** Searches `tabs[0]` from its cursor, each other tab, and then the whole of `tabs[0]`. */
  *findAround(pattern, {tabs, direction, findFromCursor}) {
    const findFromEdge = search =>
      direction > 0 ? search.findNext(0) : search.findPrevious(Infinity);
    for (const [index, tab] of [...tabs, tabs[0]].entries()) {
      if (tab.isLoaded) {
        const findMatch = index === 0 ? findFromCursor : findFromEdge;
        const match = yield* findMatch(
          this.find.searcher.getSearch(pattern, tab),
        );
        if (match) {
          return {tab, match};
        }
      }
    }
    return {match: null};
  }
}
