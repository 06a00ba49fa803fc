import {createNativeMenus} from '../../src/api/menu_bar';
import {MENUS} from '../../src/stores/command_table';

function listItems(menus) {
  return menus.flatMap(menu => menu.sections.flat());
}

function convertShortcuts(...shortcuts) {
  const items = shortcuts.map(shortcut => ({id: 'a', title: 'A', shortcut}));
  return listItems(createNativeMenus([{sections: [items]}]));
}

test('sends a shortcut with its key in lower case', () => {
  expect(convertShortcuts({key: 'S', modifiers: ['command']})).toEqual([
    {id: 'a', title: 'A', key: 's', modifiers: ['command']},
  ]);
});

test('gives a repeated shortcut to its first item only', () => {
  const items = convertShortcuts(
    {key: 's', modifiers: ['command', 'shift']},
    {key: 's', modifiers: ['shift', 'command']},
  );
  expect(items.map(item => item.key)).toEqual(['s', undefined]);
});

test.each([...'zxcv'])('leaves ⌘%s to the system', key => {
  expect(convertShortcuts({key, modifiers: ['command']})).toEqual([
    {id: 'a', title: 'A'},
  ]);
});

test('keeps every shortcut of the command table', () => {
  const nativeKeys = listItems(createNativeMenus(MENUS)).map(item => item.key);
  expect(nativeKeys).toEqual(listItems(MENUS).map(item => item.shortcut?.key));
});
