import {TOOLS} from '../../../src/text/tools/catalog';
import {applyTool} from '../../support/tools';

const LINE_COUNT = 200_000;
const LINES = '    b%20,\t&amp;  C\n\n'.repeat(LINE_COUNT / 2);
const TEXTS = {decodeBase64: 'YWJj\n'.repeat(LINE_COUNT)};

test.each(Object.keys(TOOLS))('%s changes 200,000 lines', id => {
  const {message} = applyTool(id, TEXTS[id] ?? LINES, {prefix: '>'});
  expect(message).not.toBe(
    TOOLS[id].describeNoChange({mode: 'add', tabWidth: 4}),
  );
});
