import {TOOL_SECTIONS} from '../text/tools/catalog';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from '../theme/fonts';

const MODIFIERS = {'⌘': 'command', '⇧': 'shift', '⌥': 'option', '⌃': 'control'};
const NUMBERED_TAB_COUNT = 9;

/** Turns `⌘⇧s` into `{key: 's', modifiers: ['command', 'shift']}`. */
function parseShortcut(text) {
  const [, symbols, key] = /^([⌘⇧⌥⌃]*)(.+)$/.exec(text);
  return {key, modifiers: [...symbols].map(symbol => MODIFIERS[symbol])};
}

/** `isAvailable(stores)` is observable, and `run(stores, tab, anchor)` gets the active tab. */
function defineCommand(id, title, shortcut, isAvailable, run) {
  return {
    id,
    title,
    shortcut: shortcut && parseShortcut(shortcut),
    isAvailable,
    run,
  };
}

const isAlwaysAvailable = () => true;
const hasTab = ({workspace}) => workspace.activeTab !== null;
const hasText = ({workspace}) => workspace.activeTab?.isLoaded === true;
const canEdit = ({workspace}) => workspace.activeTab?.isEditable === true;
const hasSeveralTabs = ({workspace}) => workspace.tabs.length > 1;

/** ⌘9 is the last tab, as in Safari. */
function defineNumberedTabCommand(index) {
  const isLast = index === NUMBERED_TAB_COUNT - 1;
  const getTab = ({workspace: {tabs}}) =>
    tabs[isLast ? tabs.length - 1 : index];
  return defineCommand(
    `showTab${index + 1}`,
    isLast ? 'Last Tab' : `Tab ${index + 1}`,
    `⌘${index + 1}`,
    stores => getTab(stores) !== undefined,
    stores => stores.workspace.activateTab(getTab(stores)),
  );
}

function defineMoveTabCommand(id, title, distance) {
  const getIndex = ({tabs, activeTab}) => tabs.indexOf(activeTab) + distance;
  return defineCommand(
    id,
    title,
    null,
    stores =>
      hasTab(stores) && getIndex(stores.workspace) in stores.workspace.tabs,
    ({workspace}, tab) => workspace.moveTab(tab, getIndex(workspace)),
  );
}

function defineToolCommand({id, title, hasForm}) {
  return defineCommand(
    `tool:${id}`,
    hasForm ? `${title}…` : title,
    null,
    canEdit,
    ({tools}) => tools.selectTool(id),
  );
}

/** The menu bar. */
// prettier-ignore
export const MENUS = [
  {id: 'app', title: 'Sheaf', sections: [[
    defineCommand('settings', 'Settings…', '⌘,', isAlwaysAvailable, ({panels}) => panels.open('settings')),
  ]]},
  {id: 'file', title: 'File', sections: [[
    defineCommand('newFile', 'New', '⌘n', isAlwaysAvailable, ({opener}) => opener.createFile()),
    defineCommand('newTab', 'New Tab', '⌘t', isAlwaysAvailable, ({opener}) => opener.createFile()),
    defineCommand('open', 'Open…', '⌘o', isAlwaysAvailable, ({opener}) => opener.pickFiles()),
  ], [
    defineCommand('save', 'Save', '⌘s', hasText, ({saver}, tab) => saver.saveTab(tab)),
    defineCommand('saveAs', 'Save As…', '⌘⇧s', hasText, ({saver}, tab) => saver.saveTabAs(tab)),
  ], [
    defineCommand('closeTab', 'Close Tab', '⌘w', hasTab, ({closer}, tab) => closer.closeTab(tab)),
    defineCommand('reopenClosedTab', 'Reopen Closed Tab', '⌘⇧t', stores => stores.closer.closedTabs.length > 0, ({closer}) => closer.reopenClosedTab()),
  ], [
    defineCommand('share', 'Share…', null, hasText, ({sharer}, tab, anchor) => sharer.shareTab(tab, anchor)),
    defineCommand('print', 'Print…', '⌘p', hasText, ({panels}) => panels.open('print')),
  ]]},
  {id: 'edit', title: 'Edit', sections: [[
    defineCommand('find', 'Find…', '⌘f', canEdit, ({find}) => find.open({allTabs: false})),
    defineCommand('findInAllTabs', 'Find in All Tabs…', '⌘⇧f', canEdit, ({find}) => find.open({allTabs: true})),
    defineCommand('findNext', 'Find Next', '⌘g', canEdit, ({find}) => find.selectNextMatch()),
    defineCommand('findPrevious', 'Find Previous', '⌘⇧g', canEdit, ({find}) => find.selectPreviousMatch()),
  ], [
    defineCommand('goToLine', 'Go to Line…', '⌘l', canEdit, ({navigation}, tab) => navigation.promptForPosition(tab)),
  ], [
    defineCommand('indent', 'Indent', '⌘]', canEdit, ({typing}) => typing.indentLines()),
    defineCommand('outdent', 'Outdent', '⌘[', canEdit, ({typing}) => typing.outdentLines()),
  ]]},
  {id: 'view', title: 'View', sections: [[
    defineCommand('togglePreview', 'Preview', '⌘⇧p', stores => canEdit(stores) && stores.workspace.activeTab.language === 'markdown', (_, tab) => tab.update({previewOpen: !tab.previewOpen})),
    defineCommand('toggleInspector', 'Inspector', '⌘i', hasText, ({panels}) => panels.toggle('inspector')),
    defineCommand('minimalMode', 'Minimal Mode', '⌘⇧m', hasTab, ({minimalMode}) => minimalMode.advance()),
    defineCommand('closePanel', 'Close Panel', 'escape', ({panels}) => panels.hasOpenPanel, ({panels}) => panels.closeTopmost()),
  ], [
    defineCommand('increaseFontSize', 'Bigger Text', '⌘=', ({settings}) => settings.values.fontSize < MAX_FONT_SIZE, ({settings}) => settings.changeFontSize(1)),
    defineCommand('decreaseFontSize', 'Smaller Text', '⌘-', ({settings}) => settings.values.fontSize > MIN_FONT_SIZE, ({settings}) => settings.changeFontSize(-1)),
  ]]},
  {id: 'tools', title: 'Tools', sections: [[
    defineCommand('tools', 'Text Tools…', '⌘k', canEdit, ({tools}) => tools.open()),
  ], ...TOOL_SECTIONS.map(section => section.tools.map(defineToolCommand))]},
  {id: 'window', title: 'Window', sections: [[
    defineCommand('nextTab', 'Next Tab', '⌃tab', hasSeveralTabs, ({workspace}) => workspace.activateAdjacentTab(1)),
    defineCommand('previousTab', 'Previous Tab', '⌃⇧tab', hasSeveralTabs, ({workspace}) => workspace.activateAdjacentTab(-1)),
    defineMoveTabCommand('moveTabLeft', 'Move Tab Left', -1),
    defineMoveTabCommand('moveTabRight', 'Move Tab Right', 1),
  ], Array.from({length: NUMBERED_TAB_COUNT}, (_, index) => defineNumberedTabCommand(index))]},
];

/** The system's Edit menu has its own Undo and Redo, which follow the focus. */
const HISTORY_COMMANDS = [
  defineCommand(
    'undo',
    'Undo',
    null,
    stores => canEdit(stores) && stores.workspace.activeTab.canUndo,
    ({typing}) => typing.undo(),
  ),
  defineCommand(
    'redo',
    'Redo',
    null,
    stores => canEdit(stores) && stores.workspace.activeTab.canRedo,
    ({typing}) => typing.redo(),
  ),
];

export const COMMANDS = Object.fromEntries(
  [...MENUS.flatMap(menu => menu.sections.flat()), ...HISTORY_COMMANDS].map(
    command => [command.id, command],
  ),
);
