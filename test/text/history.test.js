import {TextDocument} from '../../src/text/document';
import {createCursor} from '../../src/text/edits';
import {History} from '../../src/text/history';

/** Records `stepCount` replacements of a whole document of `length` code units. */
function recordReplacements(stepCount, length) {
  const history = new History();
  const text = 'a'.repeat(length);
  const state = {
    document: TextDocument.fromText(text),
    selection: createCursor(0),
  };
  for (let index = 0; index < stepCount; index++) {
    const edit = {start: 0, end: length, text};
    history.record({
      before: state,
      after: state,
      edit,
      kind: 'command',
      time: 0,
    });
  }
  return history;
}

test('keeps the latest 1,000 small steps', () => {
  expect(recordReplacements(1200, 1).undoSteps).toHaveLength(1000);
});

test('keeps fewer steps when they are large', () => {
  expect(recordReplacements(20, 5000000).undoSteps).toHaveLength(5);
});

test('keeps the latest step whatever its size', () => {
  expect(recordReplacements(2, 40000000).undoSteps).toHaveLength(1);
});
