import {applyTool, getPreview} from '../../support/tools';

test.each([
  ['after a quoted delimiter', '"Lima, PE",7', ',', '2', '7'],
  ['without its quotes', '"Lima, PE",7', ',', '1', 'Lima, PE'],
  ['with escaped quotes', 'a,"b ""c"", d",e', ',', '2', 'b "c", d'],
  ['quoted after a space', 'a, "b, c",d', ',', '3', 'd'],
  ['with an unclosed quote', '"a,b', ',', '2', 'b'],
  ['with an inner quote', '5" nail,b', ',', '1', '5" nail'],
  ['with text after its quotes', '"a,b"c,d', ',', '1', '"a,b"c'],
  ['that is empty', 'a,,c', ',', '2', ''],
  ['that a short row lacks', 'a,b\nc\nd,e\n', ',', '2', 'b\n\ne\n'],
  ['between spaces', 'a  "b c"', ' ', '3', 'b c'],
  ['between long delimiters', 'a::b::c', '::', '2', 'b'],
  ['between quotes as delimiters', '"a"b', '"', '2', 'a'],
])('extracts a column %s', (_, text, delimiter, column, expectedText) => {
  expect(applyTool('extractColumn', text, {delimiter, column}).text).toBe(
    expectedText,
  );
});

test('previews the other columns as removed', () => {
  expect(getPreview('extractColumn', 'a,b,c', {column: '2'}).rows).toEqual([
    '1 {-a,}b{-,c}',
  ]);
});

test.each([
  [{column: '0'}, 'Type a column number from 1'],
  [{delimiter: ''}, 'Type or choose a delimiter'],
  [{delimiter: ';'}, 'No line has this delimiter'],
])('gives the reason why %j changes nothing', (values, reason) => {
  expect(getPreview('extractColumn', 'a,b', values).reason).toBe(reason);
});
