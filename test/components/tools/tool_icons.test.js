import {TOOL_ICONS} from '../../../src/components/tools/tool_icons';
import {TOOLS} from '../../../src/text/tools/catalog';

test('has an icon for each tool', () => {
  expect(Object.keys(TOOL_ICONS)).toEqual(Object.keys(TOOLS));
});
