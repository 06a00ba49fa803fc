import {applyTool} from '../../support/tools';

test.each([
  ['upperCase', 'straße é', 'STRASSE É'],
  ['lowerCase', 'ÉLAN', 'élan'],
  ['titleCase', "it's élan, NASA", "It's Élan, NASA"],
  ['titleCase', '(one)\n"two" 3rd iPad', '(One)\n"Two" 3rd IPad'],
])('%s converts %j', (id, text, expectedText) => {
  expect(applyTool(id, text).text).toBe(expectedText);
});
