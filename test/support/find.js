import {TextDocument} from '../../src/text/document';
import {compilePattern} from '../../src/text/find/pattern';
import {DocumentSearch} from '../../src/text/find/search';
import {advanceTime, launchWithFile} from './stores';

/** Longer than the pause after which an edit is searched. */
export const SEARCH_DELAY_MS = 200;

/** Runs a generator to its end, and returns its result. */
export function runToEnd(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Returns a document that has one chunk per line, so that a tiny text has many boundaries. */
export function createLineChunkedDocument(text) {
  const lines = text.match(/[^\n]*\n|[^\n]+/g) ?? [];
  return TextDocument.fromChunks(
    lines.map(line => TextDocument.fromText(line).chunks[0]),
  );
}

/** Returns a search of `text` in which every match has been counted. */
export function searchText(text, query) {
  const document = createLineChunkedDocument(text);
  const search = new DocumentSearch(compilePattern(query), document);
  runToEnd(search.countMatches(Infinity));
  return search;
}

export async function setQuery({find}, fields) {
  find.updateQuery(fields);
  await advanceTime(SEARCH_DELAY_MS);
}

/** Opens the find bar of `app` and enters `query`. */
export async function openFind(app, query) {
  app.find.open({allTabs: query.allTabs ?? false});
  await setQuery(app, query);
}

/** Resolves to an app with one file, in which the find bar has searched for `query`. */
export async function launchWithQuery(content, query) {
  const app = await launchWithFile(content);
  await openFind(app, query);
  return app;
}

/** Lets the timers run that the promise `command` waits for. */
export function finishCommand(command) {
  return Promise.all([command, advanceTime(SEARCH_DELAY_MS)]);
}
