import {getIndentation, getTabStopDistance} from '../indent';

export function createTrimRule() {
  return {
    matches: line => line.trim().length < line.length,
    getEdits: line => {
      const start = line.length - line.trimStart().length;
      const end = start + line.trim().length;
      return [
        {start: 0, end: start, text: ''},
        {start: end, end: line.length, text: ''},
      ];
    },
  };
}

export function createCollapseRule() {
  return {
    matches: line => line.includes('  ', getIndentation(line).length),
    getEdits: line => {
      const edits = [];
      let start = line.indexOf('  ', getIndentation(line).length);
      while (start !== -1) {
        let end = start + 2;
        while (line[end] === ' ') {
          end++;
        }
        edits.push({start: start + 1, end, text: ''});
        start = line.indexOf('  ', end);
      }
      return edits;
    },
  };
}

function getTabEdits(line, tabWidth, maxEditCount) {
  const edits = [];
  let offset = 0;
  let start = line.indexOf('\t');
  while (start !== -1 && edits.length < maxEditCount) {
    const spaceCount = getTabStopDistance(line.slice(offset, start), tabWidth);
    offset = start + 1;
    edits.push({start, end: offset, text: ' '.repeat(spaceCount)});
    start = line.indexOf('\t', offset);
  }
  return edits;
}

export function createTabsToSpacesRule({tabWidth}) {
  return {
    matches: line => line.includes('\t'),
    getEdits: (line, {maxEditCount}) =>
      getTabEdits(line, tabWidth, maxEditCount),
  };
}

/** Spaces that do not reach a tab stop stay. */
export function createSpacesToTabsRule({tabWidth}) {
  const tabStopPattern = new RegExp(
    ` {${tabWidth}}| {0,${tabWidth - 1}}\t`,
    'g',
  );
  const convertiblePattern = new RegExp(`^\t*(?: {${tabWidth}}| +\t)`);
  return {
    matches: line => convertiblePattern.test(line),
    getEdits: line => {
      const indentation = getIndentation(line);
      const text = indentation.replace(tabStopPattern, '\t');
      return [{start: 0, end: indentation.length, text}];
    },
  };
}
