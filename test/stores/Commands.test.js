import {COMMANDS} from '../../src/stores/command_table';
import {
  advanceTime,
  launchApp,
  launchWithFile,
  openFile,
} from '../support/stores';

test('gives no two commands one shortcut', () => {
  const shortcuts = Object.values(COMMANDS)
    .filter(command => command.shortcut)
    .map(command => JSON.stringify(command.shortcut));
  expect(new Set(shortcuts).size).toBe(shortcuts.length);
});

test('runs a command from the menu bar', async () => {
  const {platform, workspace} = await launchApp();
  platform.menuBar.emit('newTab');
  expect(workspace.activeTab.displayName).toBe('Untitled');
});

test('enables Save in the menu bar only with a tab', async () => {
  const app = await launchApp();
  expect(app.platform.menuBar.enabledIds).not.toContain('save');
  await openFile(app, 'a.txt', '');
  expect(app.platform.menuBar.enabledIds).toContain('save');
});

test.each([
  ['showTab1', 'a.txt'],
  ['showTab9', 'c.txt'],
  ['nextTab', 'c.txt'],
  ['previousTab', 'a.txt'],
])('%s goes from the middle tab to %s', async (id, expected) => {
  const app = await launchWithFile('');
  const middle = await openFile(app, 'b.txt', '');
  await openFile(app, 'c.txt', '');
  app.workspace.activateTab(middle);
  app.commands.run(id);
  expect(app.workspace.activeTab.displayName).toBe(expected);
});

test('moves a tab without dragging', async () => {
  const app = await launchWithFile('');
  const tab = await openFile(app, 'b.txt', '');
  app.commands.run('moveTabLeft');
  expect(app.workspace.tabs[0]).toBe(tab);
});

test('closes only the topmost panel', async () => {
  const {commands, panels} = await launchWithFile('');
  ['toggleInspector', 'settings', 'closePanel'].forEach(id => commands.run(id));
  expect([...panels.openPanels]).toEqual(['inspector']);
});

test('does not close a tab under a modal panel', async () => {
  const {commands, workspace} = await launchWithFile('');
  commands.run('settings');
  commands.run('closeTab');
  await advanceTime();
  expect(workspace.tabs).toHaveLength(1);
});

test('defers the top edge only in minimal mode', async () => {
  const {commands, minimalMode, platform} = await launchWithFile('');
  commands.run('minimalMode');
  minimalMode.exit();
  expect(platform.calls.setTopEdgeDeferred).toEqual([[true], [false]]);
});

test('does not open the find bar under the inspector sheet', async () => {
  const {commands, panels} = await launchWithFile('');
  panels.setInspectorModal(true);
  commands.run('toggleInspector');
  commands.run('find');
  expect([...panels.openPanels]).toEqual(['inspector']);
});
