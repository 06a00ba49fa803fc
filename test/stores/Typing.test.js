import fc from 'fast-check';
import {createTextArbitrary} from '../support/arbitraries';
import {advanceTime, launchWithFile, selectText} from '../support/stores';

/** `|` marks the cursor, and two of them a selection. */
async function launchWithMarkedText(markedText, path) {
  const [head, ...rest] = markedText.split('|');
  const app = await launchWithFile([head, ...rest].join(''), path);
  await selectText(
    app,
    head.length,
    head.length + (rest.length > 1 ? rest[0].length : 0),
  );
  return app;
}

function getMarkedText({text, selection: {start, end}}) {
  const selected = start < end ? `${text.slice(start, end)}|` : '';
  return `${text.slice(0, start)}|${selected}${text.slice(end)}`;
}

/** `\b` is Backspace. With `isDelayed`, the app sees no key until all are typed. */
function pressKeys(view, keys, isDelayed) {
  for (const key of keys) {
    if (key === '\b') {
      view.deleteBackward();
    } else {
      view.type(key);
    }
    if (!isDelayed) {
      view.deliverAll();
    }
  }
  view.deliverAll();
  return getMarkedText(view);
}

describe.each([
  ['at once', false],
  ['late', true],
])('with keystrokes delivered %s', (_, isDelayed) => {
  test.each([
    ['closes a bracket', '|', '(', '(|)'],
    ['types inside the pair', '|', '[ab', '[ab|]'],
    ['skips over the closer', '|', '(a)', '(a)|'],
    ['closes nested pairs', '|', '({"', '({"|"})'],
    ['skips over the closing quote', '|', '""', '""|'],
    ['leaves an apostrophe alone', '|', "don't", "don't|"],
    ['leaves the closing quote of an open string alone', '"a.|', '"', '"a."|'],
    ['types a code fence as three backticks', '|', '```', '```|'],
    ['adds no closer before a word', '|word', '(', '(|word'],
    ['deletes an empty pair together', '|', '(\b', '|'],
    ['wraps a selection', '|ab|', '(', '(|ab|)'],
    ['keeps the indent', '  a|', '\nb', '  a\n  b|'],
    ['indents after an opening bracket', 'a {|', '\n', 'a {\n    |'],
    ['puts the closer on its own line', '  |', '{\n', '  {\n      |\n  }'],
    ['does not indent after a colon in plain text', 'a:|', '\n', 'a:\n|'],
    ['fills to the next tab stop', 'a|', '\tb', 'a   b|'],
  ])('%s', async (__, before, keys, expected) => {
    const {view} = await launchWithMarkedText(before);
    expect(pressKeys(view, keys, isDelayed)).toBe(expected);
  });

  test('indents after a trailing colon in YAML', async () => {
    const {view} = await launchWithMarkedText('a:|', 'a.yml');
    expect(pressKeys(view, '\n', isDelayed)).toBe('a:\n    |');
  });

  test('keeps Korean replacements inside the pair', async () => {
    const {view} = await launchWithMarkedText('|');
    const deliver = () => isDelayed || view.deliverAll();
    view.type('(');
    deliver();
    view.type('ㅎ');
    deliver();
    view.replaceBeforeCursor(1, '하');
    deliver();
    view.replaceBeforeCursor(1, '한');
    view.deliverAll();
    expect(getMarkedText(view)).toBe('(한|)');
  });
});

test('gives the same result for any delivery delay', async () => {
  const keysArbitrary = createTextArbitrary([...'a ()[]{}"\n\t'], 12);
  await fc.assert(
    fc.asyncProperty(keysArbitrary, async keys => {
      const prompt = await launchWithMarkedText('  x|ab| y');
      const late = await launchWithMarkedText('  x|ab| y');
      expect(pressKeys(late.view, keys, true)).toBe(
        pressKeys(prompt.view, keys, false),
      );
    }),
  );
});

test('restores wrapped text although the cursor has moved on', async () => {
  const {view} = await launchWithMarkedText('|ab| cd');
  view.type('(');
  view.select(4);
  expect(pressKeys(view, 'e', true)).toBe('(ab) cde|');
});

test('closes a bracket that the view reports with its whole line', async () => {
  const {view} = await launchWithMarkedText('a | z');
  view.replaceText(
    {start: 2, end: 2, text: '('},
    {start: 3, end: 3},
    {edits: [{start: 0, end: 4, text: 'a ( z'}]},
  );
  await advanceTime();
  expect(getMarkedText(view)).toBe('a (|) z');
});

test('adds nothing to a paste', async () => {
  const {view} = await launchWithMarkedText('|');
  view.paste('a(');
  await advanceTime();
  expect(view.text).toBe('a(');
});

test('adds nothing during composition', async () => {
  const {view} = await launchWithMarkedText('|');
  view.replaceBeforeCursor(0, '(', true);
  view.endComposition();
  await advanceTime();
  expect(view.text).toBe('(');
});

test('holds a follow-up until the composition ends', async () => {
  const {view} = await launchWithMarkedText('|');
  view.type('(');
  view.replaceBeforeCursor(0, 'に', true);
  await advanceTime();
  expect([view.text, view.isComposing]).toEqual(['(に', true]);
  view.endComposition();
  await advanceTime();
  expect(getMarkedText(view)).toBe('(に|)');
});

test('turns pasted CRLF and CR into newlines', async () => {
  const {view} = await launchWithMarkedText('|z');
  view.paste('a\r\nb\r');
  await advanceTime();
  expect(getMarkedText(view)).toBe('a\nb\n|z');
});

test.each([
  ['autoClose', false, '(', '(|'],
  ['insertSpaces', false, '\t', '\t|'],
  ['tabWidth', 2, '\t', '  |'],
])('follows the setting %s = %s', async (name, value, keys, expected) => {
  const {settings, view} = await launchWithMarkedText('|');
  settings.setValue(name, value);
  expect(pressKeys(view, keys, false)).toBe(expected);
});

test.each([
  ['indentLines', '|a\n\nb\n|c', '|    a\n\n    b\n|c'],
  ['indentLines', 'a|b\nc|d', '    a|b\n    c|d'],
  ['outdentLines', '|      a\n\tb\n c|', '|  a\nb\nc|'],
  ['outdentLines', '  |  a', '|a'],
  ['outdentLines', 'a|', 'a|'],
])('%s changes %j to %j', async (method, before, expected) => {
  const {typing, view} = await launchWithMarkedText(before);
  await typing[method]();
  expect(getMarkedText(view)).toBe(expected);
});
