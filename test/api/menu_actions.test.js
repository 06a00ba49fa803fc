import {createMenuActions} from '../../src/api/menu_actions';

test('converts the state of an item', () => {
  const item = {id: 'a', systemImage: 'doc', isChecked: true, isDisabled: true};
  expect(createMenuActions([item])).toMatchObject([
    {image: 'doc', state: 'on', attributes: {disabled: true}},
  ]);
});

test('shows a section inline', () => {
  const section = {id: 'section', isInline: true, items: [{id: 'a'}]};
  expect(createMenuActions([section])).toMatchObject([
    {displayInline: true, subactions: [{id: 'a'}]},
  ]);
});

test('moves a submenu out of its section, in order', () => {
  const items = [{id: 'a'}, {id: 'submenu', items: [{id: 'b'}]}, {id: 'c'}];
  expect(createMenuActions([{isInline: true, items}])).toMatchObject([
    {displayInline: true, subactions: [{id: 'a'}]},
    {id: 'submenu', subactions: [{id: 'b'}]},
    {displayInline: true, subactions: [{id: 'c'}]},
  ]);
});

test('flattens the sections of a submenu', () => {
  const items = [{isInline: true, items: [{id: 'a'}]}, {id: 'b'}];
  expect(createMenuActions([{id: 'submenu', items}])).toMatchObject([
    {subactions: [{id: 'a'}, {id: 'b'}]},
  ]);
});

test('disables an empty submenu', () => {
  expect(createMenuActions([{id: 'submenu', items: []}])).toMatchObject([
    {attributes: {disabled: true}},
  ]);
});

test('omits an empty section', () => {
  expect(createMenuActions([{isInline: true, items: []}])).toEqual([]);
});
