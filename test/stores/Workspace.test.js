import {launchWithFile, openFile} from '../support/stores';

async function launchWithClosedTab() {
  const app = await launchWithFile('');
  const closedTab = await openFile(app, 'b.txt', '');
  await app.closer.closeTab(closedTab);
  return {...app, closedTab};
}

test('does not activate a closed tab', async () => {
  const {closedTab, workspace} = await launchWithClosedTab();
  workspace.activateTab(closedTab);
  expect(workspace.activeTab.displayName).toBe('a.txt');
});

test('does not bring back a tab that closed during its drag', async () => {
  const {closedTab, workspace} = await launchWithClosedTab();
  workspace.moveTab(closedTab, 0);
  expect(workspace.tabs.map(tab => tab.displayName)).toEqual(['a.txt']);
});
