import {MAX_MATCH_COUNT} from '../../text/find/search';
import {formatCount, formatNumber} from '../../utils/numbers';

const FAILURE_MESSAGES = {
  slow: 'This regular expression is too slow for this text',
  complex: 'This regular expression is too complex for this text',
};

export const MORE_RESULTS_MESSAGE = `More results: only the first ${formatNumber(MAX_MATCH_COUNT)} are counted`;

/** Each engine words its own prefix, and ends with the reason after a colon. */
function getSyntaxMessage({message}) {
  const reason = message.split(': ').pop();
  return `Invalid regular expression: ${reason[0].toLowerCase()}${reason.slice(1)}`;
}

export function getFailureMessage({failure, compilation}) {
  return failure === 'invalid'
    ? getSyntaxMessage(compilation.syntaxError)
    : FAILURE_MESSAGES[failure];
}

/** Returns `17 of 48`, `48 matches`, `6 in 3 tabs`, `No results` or ''. */
export function getCounterText(find) {
  const {results} = find;
  if (results === null) {
    return '';
  }
  const {count, hasMore, tabMatches} = results;
  const total = `${formatNumber(count)}${hasMore ? '+' : ''}`;
  if (count === 0) {
    return find.loadingTabs.length > 0 ? '' : 'No results';
  }
  if (find.isShowingResults) {
    const tabCount = tabMatches.filter(matches => matches.count > 0).length;
    return `${total} in ${formatCount(tabCount, 'tab')}`;
  }
  const {currentIndex} = find;
  return currentIndex >= 0 && currentIndex < count
    ? `${formatNumber(currentIndex + 1)} of ${total}`
    : `${total} ${count === 1 ? 'match' : 'matches'}`;
}
